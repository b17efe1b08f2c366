import { createEmail, signIn } from '../support/account.js';
import { getButton, getText, openTab, sendApiRequest } from '../support/app.js';
import { expect, test } from '../support/fixtures.js';

test('Pro follows the account to a second phone', async ({ page, secondPage }) => {
  const email = createEmail();
  await page.goto(`/sign-in?next=${encodeURIComponent('/paywall?benefit=voice')}`);
  await signIn(page, email);
  await expect(getText(page, 'Ask out loud')).toBeVisible();
  await getButton(page, /Subscribe/).click();
  await expect(getText(page, 'Welcome to Pro')).toBeVisible();

  await signIn(secondPage, email);
  await openTab(secondPage, 'Profile');

  await expect(getButton(secondPage, /Quibble Pro Active until/)).toBeVisible();
});

test('deleting the account signs out its other phone', async ({ page, secondPage }) => {
  const email = createEmail();
  await signIn(secondPage, email);
  await signIn(page, email);
  await openTab(page, 'Profile');
  await getButton(page, /Your account/).click();

  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete everything').click();

  await expect(getButton(page, /^Sign in/)).toBeVisible();
  expect((await (await sendApiRequest(page, 'GET', '/me')).json()).isAnonymous).toBe(true);
  await secondPage.reload();
  await expect(secondPage.getByRole('heading', { name: 'You’ve been signed out' })).toBeVisible();
});

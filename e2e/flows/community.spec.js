import { createEmail, signIn } from '../support/account.js';
import { getButton, getText, openTab } from '../support/app.js';
import { submitLinkForm } from '../support/community.js';
import { expect, test } from '../support/fixtures.js';

test('linking BoardGameGeek brings its games and plays, and linking again adds none', async ({
  page,
}) => {
  await page.goto('/profile');
  await getButton(page, /^BoardGameGeek/).click();
  await getButton(page, 'Sign in').click();
  await page.waitForURL(/sign-in/);
  await signIn(page, createEmail());
  await submitLinkForm(page);
  await getButton(page, 'Start sending').click();
  await expect(getText(page, 'Synced just now')).toBeVisible();

  await getButton(page, 'Unlink').click();
  await getButton(page, 'Unlink account').click();
  await submitLinkForm(page, '');
  await expect(getText(page, 'Synced just now')).toBeVisible();

  await getButton(page, 'Back').click();
  await expect(getText(page, '13 games')).toBeVisible();
  await expect(getText(page, 'Birthday list')).toBeVisible();
  // 49 single plays and one with a quantity of 6. The expansion's play has a quantity of 0.
  await expect(getText(page, /^55$/)).toBeVisible();
  await openTab(page, 'Log');
  await expect(getText(page, /^Lantern Harbor$/).first()).toBeVisible();
});

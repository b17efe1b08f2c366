import { createEmail, getCodeInput, requestCode } from '../support/account.js';
import { getButton, getText, openTab } from '../support/app.js';
import { test } from '../support/screenshots.js';

test('account', async ({ page, context, captureScreen }) => {
  await page.goto('/profile?demo');
  await getButton(page, /^Sign in/).click();
  await getButton(page, 'Email me a code').waitFor();
  await captureScreen('account-sign-in');

  const code = await requestCode(page, createEmail());
  await getCodeInput(page).fill(code.slice(0, 4));
  await captureScreen('account-code');
  await getCodeInput(page).fill(code === '000000' ? '111111' : '000000');
  await getText(page, /That code isn’t right/).waitFor();
  await captureScreen('account-code-wrong');

  await context.route('**/sync', (route) => route.abort());
  await getCodeInput(page).fill(code);
  await getButton(page, /Your account/).click();
  await getText(page, 'You’re signed in').waitFor({ state: 'hidden' });
  await captureScreen('account');
  await getButton(page, 'Sign out').click();
  await getButton(page, 'Discard and sign out').waitFor();
  await captureScreen('account-sign-out');
  await getButton(page, 'Cancel').click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete everything').waitFor();
  await captureScreen('account-delete');
});

test('pro', async ({ page, captureScreen }) => {
  await page.goto('/discover');
  await getText(page, 'New for your next game night').waitFor();
  await captureScreen('pro-ad');
  await openTab(page, 'Profile');
  await getButton(page, 'Settings').click();
  await getText(page, 'Split into teams').scrollIntoViewIfNeeded();
  await captureScreen('pro-early-access');
  await getButton(page, 'Back').click();
  await page.getByRole('radio', { name: 'Gold' }).scrollIntoViewIfNeeded();
  await captureScreen('pro-icons-locked');

  await getButton(page, /^Quibble Pro/).click();
  await getButton(page, /Subscribe/).waitFor();
  await captureScreen('pro-paywall');
  await getButton(page, 'Restore purchases').click();
  await getText(page, /Nothing to restore/).waitFor();
  await captureScreen('pro-paywall-nothing-to-restore');
  await page.route('**/dev/pro', (route) => route.abort(), { times: 1 });
  await getButton(page, /Subscribe/).click();
  await getText(page, /didn’t go through/).waitFor();
  await captureScreen('pro-paywall-failed');
  await getButton(page, /Subscribe/).click();
  await getText(page, 'Welcome to Pro').waitFor();
  await captureScreen('pro-paywall-success');

  await getButton(page, 'Done').click();
  await page.getByRole('radio', { name: 'Gold' }).click();
  await captureScreen('pro-icons');
});

test('pro without a completed sale', async ({ page, captureScreen }) => {
  const headers = { 'Access-Control-Allow-Origin': '*' };
  await page.route('**/dev/pro', (route) => route.fulfill({ status: 204, headers }));
  await page.goto('/paywall?benefit=voice');
  await getButton(page, /Subscribe/).click();
  await getButton(page, 'Confirming your payment').waitFor();
  await captureScreen('pro-paywall-pending');

  const json = { plans: [], earlyAccessFeatures: [] };
  await page.route('**/pro/offer', (route) => route.fulfill({ json, headers }));
  await page.goto('/paywall?benefit=backgroundMusic');
  await getText(page, 'Pro isn’t on sale here.').waitFor();
  await captureScreen('pro-paywall-not-on-sale');
});

import { randomUUID } from 'node:crypto';
import { getButton } from './app.js';
import { API_URL } from './environment.js';

/** Returns an address that has no account, although the database outlasts a test run. */
export const createEmail = (name = 'robin') => `${name}.${randomUUID().slice(0, 6)}@example.com`;

/** Submits `email` on the open Sign In screen, and returns the code that is mailed to it. */
export async function requestCode(page, email) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await getButton(page, 'Email me a code').click();
  await getCodeInput(page).waitFor();
  const response = await page.request.get(`${API_URL}/dev/mail`, { params: { to: email } });
  return (await response.json()).code;
}

export const getCodeInput = (page) => page.getByRole('textbox', { name: 'Six-digit code' });

/** Signs in as `email` through the Sign In screen, which it opens unless `page` shows it. */
export async function signIn(page, email) {
  if (!page.url().includes('/sign-in')) await page.goto('/sign-in');
  await getCodeInput(page).fill(await requestCode(page, email));
  await page.waitForURL((url) => url.pathname !== '/sign-in');
}

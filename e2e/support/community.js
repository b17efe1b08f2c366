import { getButton } from './app.js';

/** Submits the open link form for the stand-in site's account. */
export async function submitLinkForm(page, password = 'meeple-password') {
  await page.getByLabel('BoardGameGeek username').fill('meeple');
  await page.getByLabel('Password (optional)').fill(password);
  await getButton(page, /^Link and/).click();
}

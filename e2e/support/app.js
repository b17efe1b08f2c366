import { API_URL } from './environment.js';

/** Finds a button by its whole accessible name, or by a RegExp. */
export const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });

/** Finds text on the visible screen. Screens beneath it stay in the document. */
export const getText = (scope, text) => scope.getByText(text).filter({ visible: true });

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

/** Chooses a catalogue game in the open game picker. */
export async function pickGame(page, name) {
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('searchbox').fill(name);
  await sheet.getByText(name, { exact: true }).first().click();
}

/** Calls the server as the user of `page`, and returns the response. */
export async function sendApiRequest(page, method, path, data) {
  const storedSession = await page.waitForFunction(() => localStorage.getItem('session'));
  const { token } = JSON.parse(await storedSession.jsonValue());
  return page.request.fetch(`${API_URL}${path}`, {
    method,
    data,
    headers: { Authorization: `Bearer ${token}` },
    failOnStatusCode: true,
  });
}

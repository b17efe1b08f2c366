import { openTab } from './app.js';

export const getSearchField = (page) => page.getByRole('searchbox');

/** Finds the row or card whose accessible name contains `name`. */
export const getGameRow = (scope, name) => scope.getByRole('button', { name }).first();

/** Searches Discover for `name` and opens the game's page. */
export async function openGamePage(page, name) {
  await openTab(page, 'Discover');
  await getSearchField(page).fill(name);
  await page
    .getByRole('button')
    .filter({ has: page.getByText(name, { exact: true }) })
    .click();
  await page.getByRole('heading', { name }).waitFor();
}

/** Fills in the open wishlist sheet. */
export async function fillWishlistForm(page, { level, note = '' }) {
  await page.getByRole('radio', { name: level }).click();
  await page.getByRole('textbox', { name: 'Note (optional)' }).fill(note);
}

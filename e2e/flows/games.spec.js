import { getButton, getText, openTab } from '../support/app.js';
import { API_URL } from '../support/environment.js';
import { expect, test } from '../support/fixtures.js';
import { fillWishlistForm, getGameRow, getSearchField, openGamePage } from '../support/library.js';

/** Relaunches the app without its server. Routing also disables the browser's HTTP cache. */
async function relaunchWithoutServer(page) {
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.reload();
}

const countSavedArtFiles = (page) =>
  page.evaluate(async () => {
    const requests = await (await caches.open('quibble-files')).keys();
    return requests.filter(({ url }) => url.includes('/art/')).length;
  });

test('acceptance 9: a wished game appears in its group on Profile, with its note', async ({
  page,
}) => {
  await page.goto('/');
  await openGamePage(page, 'Mancala');

  await getButton(page, 'Wishlist').click();
  await fillWishlistForm(page, { level: 'Thinking about it', note: 'Try it at the café first' });
  await getButton(page, 'Save').click();
  await getButton(page, 'Back').click();
  await openTab(page, 'Profile');

  const group = page
    .getByRole('group', { name: 'Wishlist' })
    .getByRole('group', { name: 'Thinking about it' });
  await expect(getGameRow(group, 'Mancala')).toContainText('Try it at the café first');
});

test("a visited game's page and box art need no server after a relaunch", async ({ page }) => {
  await page.goto('/');
  await openGamePage(page, 'Lantern Harbor');
  await expect.poll(() => countSavedArtFiles(page)).toBe(2);

  await relaunchWithoutServer(page);

  await expect(getText(page, 'The night festival begins')).toBeVisible();
  await expect(page.locator('img[src^="blob:"]')).toBeVisible();
});

test('the ranking needs no server after a relaunch', async ({ page }) => {
  await page.goto('/discover');
  await getGameRow(page, 'Lantern Harbor').click();
  await getButton(page, 'Back').click();

  await relaunchWithoutServer(page);

  await expect(getGameRow(page, 'Lantern Harbor')).toBeVisible();
});

test('a game added by name while offline stays owned when it is matched', async ({
  page,
  context,
}) => {
  await page.goto('/discover');
  await getText(page, 'Popular today').waitFor();
  await context.setOffline(true);
  await getSearchField(page).fill('Bakgammon');
  await getButton(page, 'Add “Bakgammon”').click();
  await page.getByRole('checkbox', { name: 'Collection' }).click();
  await context.setOffline(false);

  await getButton(page, 'Find in the catalogue').click();
  await getGameRow(page.getByRole('dialog'), 'Backgammon').click();
  await getButton(page, 'Yes, match them').click();

  await expect(page.getByRole('heading', { name: 'Backgammon' })).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Owned' })).toBeChecked();
});

test('a swipe in the photo viewer shows the next photo', async ({ page }) => {
  await page.goto('/');
  await openGamePage(page, 'Lantern Harbor');
  await getButton(page, /^Photo 1 of/).click();
  // The gallery cannot scroll until it has been laid out.
  const viewer = page.getByRole('dialog');
  await expect(viewer.locator('img').first()).toBeVisible();
  await expect(viewer.getByRole('progressbar', { includeHidden: true })).toHaveCount(0);
  await expect(viewer).toHaveCSS('opacity', '1');

  await page.mouse.move(350, 420);
  await page.mouse.down();
  await page.mouse.move(30, 420, { steps: 12 });
  await page.mouse.up();

  await expect(page.getByRole('heading', { name: /^Photo 2 of/ })).toBeVisible();
});

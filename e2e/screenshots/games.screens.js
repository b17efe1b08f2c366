import { getButton, getText } from '../support/app.js';
import { API_URL } from '../support/environment.js';
import { fillWishlistForm, getGameRow, getSearchField, openGamePage } from '../support/library.js';
import { test } from '../support/screenshots.js';

const LONG_NAME = "The Extraordinary Voyage of the Last Lighthouse Keeper's Cat";

/** Holds requests for `path` and returns a function that fails them and all later ones. */
async function holdRequests(page, path) {
  let failRequests;
  const failure = new Promise((resolve) => {
    failRequests = resolve;
  });
  await page.route(`${API_URL}${path}`, (route) => failure.then(() => route.abort()));
  return failRequests;
}

test('Discover', async ({ page, context, captureScreen }) => {
  await page.goto('/discover');
  await getText(page, 'No. 1').waitFor();
  await captureScreen('discover');

  await getSearchField(page).fill('c');
  await getButton(page, /^Add “c” /).waitFor();
  await captureScreen('discover-search');
  for (const text of ['orbital', 'lantern', 'Zzyzx Rally']) {
    await getSearchField(page).fill(text);
    await getSearchField(page).press('Enter');
  }
  await getText(page, 'No games match').waitFor();
  await captureScreen('discover-no-matches');

  await context.setOffline(true);
  await getText(page, 'You’re offline').waitFor();
  await captureScreen('discover-search-offline');
  await getButton(page, 'Clear search').click();
  await getText(page, 'This is the ranking from').waitFor();
  await captureScreen('discover-offline');
  await getGameRow(page, 'No. 1').click();
  await getText(page, 'The description and photos load').waitFor();
  await captureScreen('game-offline');
});

for (const [name, url, path] of [
  ['discover', '/discover', '/ranking'],
  ['game', '/game/171', '/games/171?*'],
]) {
  test(`${name} while loading and after a failure`, async ({ page, captureScreen }) => {
    const failRequests = await holdRequests(page, path);
    await page.goto(url);
    await page.getByRole('progressbar').waitFor();
    await captureScreen(`${name}-loading`, { isLoading: true });
    failRequests();
    await getButton(page, 'Retry').waitFor();
    await captureScreen(`${name}-error`);
  });
}

test('Game Page', async ({ page, captureScreen }) => {
  await page.goto('/game/2397?demo');
  await getText(page, 'Owned').waitFor();
  await getButton(page, /^Photo 1 of/).waitFor();
  await captureScreen('game');
  await getButton(page, 'Wishlist').click();
  await fillWishlistForm(page, { level: 'Love to have', note: 'A full-size board this time' });
  await captureScreen('game-wishlist-sheet');
  await getButton(page, 'Save').click();
  await page.getByRole('link', { name: 'Powered by BoardGameGeek' }).hover();
  await captureScreen('game-scrolled');
  await getButton(page, 'Back').click();

  await openGamePage(page, 'Lantern Harbor');
  await getButton(page, /^Photo 2 of/).waitFor();
  await page.getByRole('heading', { name: 'About' }).waitFor();
  await captureScreen('game-catalogue');
  await getButton(page, /^Photo 2 of/).click();
  await getButton(page, 'Next photo').hover();
  await captureScreen('game-photo-viewer');
  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();

  await openGamePage(page, LONG_NAME);
  await captureScreen('game-long-name');
});

test('a game outside the catalogue', async ({ page, captureScreen }) => {
  await page.goto('/game/custom-unknown');
  await getText(page, 'This game isn’t here').waitFor();
  await captureScreen('game-unknown');

  await getButton(page, 'Search games').click();
  await getSearchField(page).fill('Lantern Harbour');
  await getButton(page, /^Add “Lantern Harbour” /).click();
  await getButton(page, 'Find in the catalogue').waitFor();
  await captureScreen('game-custom');
  await getButton(page, 'Rename').click();
  await getButton(page, 'Save').hover();
  await captureScreen('game-rename');
  await getButton(page, 'Close').click();
  await getButton(page, 'Find in the catalogue').click();
  await getGameRow(page.getByRole('dialog'), 'Lantern Harbor').hover();
  await captureScreen('game-match-search');
  await getGameRow(page.getByRole('dialog'), 'Lantern Harbor').click();
  await getButton(page, 'Yes, match them').hover();
  await captureScreen('game-match-confirm');
});

import { getButton, getText } from '../support/app.js';
import { getSearchField } from '../support/library.js';
import { test } from '../support/screenshots.js';

test('Profile, its lists and Settings on a fresh install', async ({ page, captureScreen }) => {
  await page.goto('/profile');
  await getButton(page, 'Add to wishlist').waitFor();
  await captureScreen('profile-empty');

  await getButton(page, 'Collection').click();
  await getText(page, 'Your shelf is empty').waitFor();
  await captureScreen('collection-empty');
  await getButton(page, 'Back').click();

  await getButton(page, 'Wishlist').click();
  await getText(page, 'No wishes yet').waitFor();
  await captureScreen('wishlist-empty');
  await getButton(page, 'Back').click();

  await getButton(page, 'Settings').click();
  await getButton(page, /^Language/).waitFor();
  await captureScreen('settings');
  await getButton(page, /^Language/).click();
  await page.getByRole('radio', { name: 'Deutsch' }).hover();
  await captureScreen('settings-language');
});

test('Profile and Collection', async ({ page, captureScreen }) => {
  await page.goto('/profile?demo');
  await getButton(page, 'Backgammon').waitFor();
  await captureScreen('profile');

  await getButton(page, /^Collection/).click();
  await getButton(page, 'Sort: Name').hover();
  await captureScreen('collection');
  await page.getByRole('checkbox', { name: '4 players' }).click();
  await page.getByRole('checkbox', { name: 'Up to 1 h' }).click();
  await captureScreen('collection-filtered');
  await getButton(page, 'Sort: Name').click();
  await page.getByRole('radio', { name: 'Top rated' }).hover();
  await captureScreen('collection-sort');
  await getButton(page, 'Close').click();
  await getSearchField(page).fill('chess');
  await getButton(page, 'Clear filters').hover();
  await captureScreen('collection-no-matches');
});

test('Wishlist', async ({ page, captureScreen }) => {
  await page.goto('/wishlist?demo');
  await getButton(page, 'Edit Mancala').hover();
  await captureScreen('wishlist');
  await getButton(page, 'Edit Mancala').click();
  await getButton(page, 'Remove from wishlist').hover();
  await captureScreen('wishlist-edit');
  await getButton(page, 'Remove from wishlist').click();
  await getButton(page, 'Undo').hover();
  await captureScreen('wishlist-undo');
});

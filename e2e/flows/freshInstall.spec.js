import { getButton, getText } from '../support/app.js';
import { expect, test } from '../support/fixtures.js';

const EMPTY_STATES = [
  { path: '/log', title: 'No plays yet', action: 'Log play' },
  { path: '/collection', title: 'Your shelf is empty', action: 'Add a game' },
  { path: '/wishlist', title: 'No wishes yet', action: 'Add a game' },
  { path: '/history', title: 'No questions yet', action: 'Ask a question' },
];

test('acceptance 12: a fresh install shows empty states with a create action', async ({ page }) => {
  for (const { path, title, action } of EMPTY_STATES) {
    await page.goto(path);

    await expect(getText(page, title)).toBeVisible();
    await expect(getButton(page, action).last()).toBeEnabled();
  }
});

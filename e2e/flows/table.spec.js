import { getButton, getText, pickGame } from '../support/app.js';
import { expect, test } from '../support/fixtures.js';
import {
  chooseMenuAction,
  FOUR_FINGERS,
  getPanel,
  holdFingers,
  seatPlayers,
  tapLife,
} from '../support/table.js';

async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

test('acceptance 4: End game opens Log Play with life as scores', async ({ page }) => {
  await seatPlayers(page, ['Ada', 'Ben', 'Cleo']);
  await getButton(page, 'Start game').click();
  await tapLife(page, 2, -8);

  await chooseMenuAction(page, 'End game');

  await expect(page.getByRole('textbox', { name: 'Score for Ada' })).toHaveValue('20');
  await expect(page.getByRole('textbox', { name: 'Score for Ben' })).toHaveValue('20');
  await expect(page.getByRole('textbox', { name: 'Score for Cleo' })).toHaveValue('12');
  await expect(page.getByRole('checkbox', { name: 'Ada won' })).toBeChecked();

  await page.getByRole('checkbox', { name: 'Ada won' }).click();
  await page.getByRole('checkbox', { name: 'Ben won' }).click();
  await getButton(page, 'Choose a game').click();
  await pickGame(page, 'Hearts');
  await getButton(page, 'Save play').click();
  await expect(getButton(page, 'Play again')).toBeVisible();
  await expect(getText(page, 'Ben won')).toBeVisible();

  await getButton(page, 'Back').click();
  await getButton(page, 'Rematch').click();
  await expect(getPanel(page, 'Cleo')).toHaveAttribute('aria-valuenow', '20');
});

test('acceptance 6: one of four held fingers is highlighted', async ({ page }) => {
  await page.goto('/first-player');
  await expect(getText(page, 'Everyone, put a finger here')).toBeVisible();

  await holdFingers(page, FOUR_FINGERS);

  await expect(page.getByTestId('touch')).toHaveCount(4);
  await expect(page.getByTestId('chosen-touch')).toHaveCount(1);
  await expect(page.getByTestId('touch')).toHaveCount(0);
});

test('two players change their life at the same time', async ({ page }) => {
  await page.goto('/table');
  await getButton(page, 'Start game').click();
  const zones = [page.getByTestId('minus-0'), page.getByTestId('plus-1')];

  await holdFingers(page, await Promise.all(zones.map(getCenter)));

  await expect(getPanel(page, 'Player 1')).toHaveAttribute('aria-valuetext', /[05] life, out/);
  await expect(getPanel(page, 'Player 2')).toHaveAttribute('aria-valuenow', /^([4-9]|\d\d)[05]$/);
});

import { getButton, getText, pickGame, sendApiRequest } from '../support/app.js';
import { savePlay } from '../support/backup.js';
import { test } from '../support/screenshots.js';
import {
  chooseMenuAction,
  FOUR_FINGERS,
  holdFingers,
  seatPlayers,
  tapLife,
} from '../support/table.js';

test('counter', async ({ page, captureScreen }) => {
  await seatPlayers(page, ['Ada', 'Ben', 'Cleo', 'Dev']);
  await getButton(page, /Choose a game/).click();
  await pickGame(page, 'Hearts');
  await getButton(page, 'Edit Ben').click({ trial: true });
  await captureScreen('table-setup');
  await getButton(page, 'Edit Ben').click();
  await getButton(page, 'Done').click({ trial: true });
  await captureScreen('table-player');
  await getButton(page, 'Done').click();

  await getButton(page, 'Start game').click();
  await tapLife(page, 3, -20);
  await tapLife(page, 2, 4);
  await getText(page, /^\+\d/).waitFor({ state: 'hidden' });
  await tapLife(page, 0, -3);
  await captureScreen('table-counter');
  await getButton(page, 'Game menu').click();
  await getButton(page, 'Life history').click({ trial: true });
  await captureScreen('table-menu');
  await getButton(page, 'Life history').click();
  await getText(page, /to 17/).waitFor();
  await captureScreen('table-history');
  await getButton(page, 'Close').click();
  await chooseMenuAction(page, 'Minimise');
  await getButton(page, /Resume/).click({ trial: true });
  await captureScreen('table-resume');
  await getButton(page, 'Start game').click();
  await getButton(page, 'Start new game').hover();
  await captureScreen('table-replace');
  await getButton(page, 'Cancel').click();

  await getButton(page, /Resume/).click();
  await chooseMenuAction(page, 'Ask a rule');
  await getButton(page, 'Who goes first?').waitFor();
  await captureScreen('table-ask');
  await getButton(page, 'Back').click();
  await chooseMenuAction(page, 'End game');
  await savePlay(page);
  await getButton(page, 'Rematch').waitFor();
  await captureScreen('table-logged');
});

test('recent games', async ({ page, captureScreen }) => {
  await page.goto('/table?demo');
  await getButton(page, 'Hearts').waitFor();
  await captureScreen('table-recent-games');
  await getButton(page, 'Hearts').click();
  await getText(page, 'Change game').waitFor();
});

test('seat layouts', async ({ page, captureScreen }) => {
  await page.goto('/table');
  await getButton(page, 'Remove the last player').click();
  for (let playerCount = 1; playerCount <= 8; playerCount += 1) {
    if (playerCount > 1) await getButton(page, 'Add a player').click();
    await getButton(page, 'Start game').click();
    await getButton(page, 'Game menu').waitFor();
    await captureScreen(`table-seats-${playerCount}`);
    await chooseMenuAction(page, 'Minimise');
  }
  await page.getByRole('switch', { name: 'All numbers upright' }).click();
  await page.getByRole('radio', { name: 'Other' }).click();
  await page.getByRole('textbox').fill('999');
  await captureScreen('table-custom-life');
  await getButton(page, 'Save').click();
  await getButton(page, 'Start game').click();
  await tapLife(page, 4, 2);
  await captureScreen('table-seats-upright');
});

test('first player', async ({ page, captureScreen }) => {
  await page.goto('/first-player');
  await getText(page, 'Everyone, put a finger here').waitFor();
  await captureScreen('first-player-empty');
  const cancelFingers = await holdFingers(page, [...FOUR_FINGERS, { x: 200, y: 550 }]);
  await cancelFingers('touchCancel');
  await getButton(page, 'Draw by names').waitFor();
  await captureScreen('first-player-limit');

  const liftFingers = await holdFingers(page, FOUR_FINGERS);
  await captureScreen('first-player-countdown');
  await page.getByTestId('chosen-touch').waitFor();
  await liftFingers();
  await captureScreen('first-player-chosen');

  await page.getByRole('radio', { name: 'Names' }).click();
  await getButton(page, 'Draw').click();
  await captureScreen('first-player-names');

  await sendApiRequest(page, 'PUT', '/dev/pro', { isPro: true });
  await page.reload();
  await page.getByRole('radio', { name: '2 teams' }).click();
  await holdFingers(page, FOUR_FINGERS);
  await getText(page, 'Here are your teams').waitFor();
  await captureScreen('first-player-teams');
});

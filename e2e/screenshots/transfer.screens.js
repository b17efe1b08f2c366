import {
  buildBgStatsExport,
  buildBgStatsGame,
  buildBgStatsPlay,
} from '../../mobile/tests/support/bgStatsBuilders.js';
import { getButton, getText } from '../support/app.js';
import { pickFiles } from '../support/plays.js';
import { test } from '../support/screenshots.js';

const EXPORT_TEXT = JSON.stringify(
  buildBgStatsExport({
    games: [buildBgStatsGame(1, { copies: [{ statusOwned: true }] })],
    plays: [
      buildBgStatsPlay(0, { playDate: '2026-02-30 20:00:00' }),
      buildBgStatsPlay(1, { gameRefId: 9 }),
      ...Array.from({ length: 412 }, (_, index) => buildBgStatsPlay(index + 2)),
    ],
  }),
);

const pickText = (page, text) =>
  pickFiles(page, 'Choose a file', {
    name: 'BGStatsExport.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  });

test('importing a BG Stats export', async ({ page, captureScreen }) => {
  await page.goto('/import-export');
  await getButton(page, 'Choose a file').waitFor();
  await captureScreen('transfer');
  await pickText(page, EXPORT_TEXT.slice(0, 500));
  await getText(page, 'Nothing was imported').waitFor();
  await captureScreen('transfer-error');
  await pickText(page, EXPORT_TEXT);
  await getText(page, 'Ready to import').waitFor();
  await captureScreen('transfer-preview');
  await getButton(page, 'Import').click();
  await getText(page, 'Import complete').waitFor();
  await captureScreen('transfer-done');
  await getButton(page, /See why/).click();
  await getText(page, /isn’t a real day/).click({ trial: true });
  await captureScreen('transfer-skipped');
});

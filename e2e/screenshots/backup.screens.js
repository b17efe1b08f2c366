import { createEmail, signIn } from '../support/account.js';
import { getButton, getText, openTab } from '../support/app.js';
import { backUpNow, editChessPlay, fillPlay, openBackup, savePlay } from '../support/backup.js';
import { test } from '../support/screenshots.js';

test('backup', async ({ page, secondPage, captureScreen }) => {
  async function captureWithText(name, text) {
    await getText(page, text).first().waitFor();
    await captureScreen(`backup-${name}`);
  }
  const email = createEmail();
  await page.goto('/backup');
  await captureWithText('no-account', 'Only on this phone');

  await signIn(page, email);
  await fillPlay(page, 'Chess', ['Ada', 'Ben']);
  await savePlay(page);
  await backUpNow(page);
  await openBackup(page);
  await captureWithText('synced', /are safe/);
  await getButton(page, 'Back').click();

  await fillPlay(page, 'Hearts', ['Cleo']);
  await page.context().setOffline(true);
  await savePlay(page);
  await editChessPlay(page, { Place: 'Home', Note: 'Ada found a knight fork on move 19.' });
  await getButton(page, /^Chess · .*Backs up when you’re online$/).waitFor();
  await captureScreen('backup-log-offline');
  await openTab(page, 'Profile');
  await captureWithText('profile', /changes waiting/);
  await openBackup(page);
  await captureWithText('offline', 'Not backed up yet');

  await signIn(secondPage, email);
  await editChessPlay(secondPage, { Place: 'Corner café', 'Duration in minutes': '70' });
  await backUpNow(secondPage);

  await page.route('**/sync', (route) => route.abort());
  await page.context().setOffline(false);
  await captureWithText('failed', /keeps trying/);

  await page.unroute('**/sync');
  await getButton(page, 'Back up now').click();
  await getText(page, 'Not backed up yet').waitFor({ state: 'hidden' });
  await captureWithText('conflict', 'Corner café');
  await getButton(page, 'Use this one: This phone').click();
  await captureWithText('conflict-confirmation', 'Use this version');
  await getButton(page, 'Cancel').click();

  await getButton(page, 'Back').click();
  await openTab(page, 'Log');
  await getButton(page, /^Chess · /).click();
  await captureWithText('play-conflict', 'Play again');
});

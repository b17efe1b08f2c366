import { createEmail, signIn } from '../support/account.js';
import { getButton, getText, openTab } from '../support/app.js';
import {
  backUpNow,
  editChessPlay,
  fillPlay,
  openBackup,
  PHOTO_FILE,
  savePlay,
} from '../support/backup.js';
import { expect, test } from '../support/fixtures.js';
import { pickFiles } from '../support/plays.js';

test('acceptance 10: a play logged offline is pending, and uploads after reconnecting', async ({
  page,
  secondPage,
}) => {
  const email = createEmail();
  await signIn(page, email);
  await fillPlay(page, 'Chess', ['Ada']);

  await page.context().setOffline(true);
  await pickFiles(page, 'Add photos', [PHOTO_FILE]);
  await expect(getText(page, '1 of 4')).toBeVisible();
  await savePlay(page);
  await expect(getButton(page, /^Chess · .*Backs up when you’re online$/)).toBeVisible();

  await page.context().setOffline(false);
  await expect(getButton(page, /^Chess · .*1 photo$/)).toBeVisible();

  await signIn(secondPage, email);
  await openTab(secondPage, 'Log');
  await getButton(secondPage, /^Chess · /).click();
  const image = getButton(secondPage, 'Photo 1 of 1').locator('img');
  await expect(image).toHaveJSProperty('naturalWidth', 8);
});

test('a play edited on two phones keeps the version that the user chooses', async ({
  page,
  secondPage,
}) => {
  const email = createEmail();
  await page.goto('/log');
  await fillPlay(page, 'Chess', ['Ada']);
  await savePlay(page);
  await signIn(page, email);
  await backUpNow(page);
  await page.context().setOffline(true);
  await editChessPlay(page, { Place: 'Home' });
  await signIn(secondPage, email);
  await editChessPlay(secondPage, { Place: 'Club' });
  await backUpNow(secondPage);

  await page.context().setOffline(false);
  await openBackup(page);
  await expect(page.getByLabel(/This phone: Home · Your backup: Club/)).toBeVisible();
  await getButton(page, 'Use this one: Your backup').click();
  await getButton(page, 'Use this version').click();

  await getButton(page, 'Back').click();
  await openTab(page, 'Log');
  await expect(getButton(page, /^Chess · .*Club$/)).toBeVisible();
});

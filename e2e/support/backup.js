import { expect } from '@playwright/test';
import { getButton, getText, openTab } from './app.js';
import { addNewPlayers, enterDuration, startPlay } from './plays.js';

export const PHOTO_FILE = require.resolve('./simulation/photo.jpg');

/** Opens the play form from any tab, and fills it in without saving. */
export async function fillPlay(page, gameName, playerNames) {
  await openTab(page, 'Log');
  await startPlay(page, gameName);
  await addNewPlayers(page, playerNames);
  await enterDuration(page, '45');
}

/** Saves the open play form and returns to the Log. */
export async function savePlay(page) {
  await getButton(page, 'Save play').click();
  await expect(getButton(page, 'Play again')).toBeVisible();
  await getButton(page, 'Back').click();
}

/** Replaces the text of the fields in `textsByLabel` in the one play of Chess. */
export async function editChessPlay(page, textsByLabel) {
  await openTab(page, 'Log');
  await getButton(page, /^Chess · /).click();
  await getButton(page, 'Edit').click();
  for (const [name, text] of Object.entries(textsByLabel)) {
    await page.getByRole('textbox', { name }).fill(text);
  }
  await savePlay(page);
}

export async function openBackup(page) {
  await openTab(page, 'Profile');
  await getButton(page, /Last backup/).click();
}

/** Sends the waiting changes from the Backup screen, and returns to Profile. */
export async function backUpNow(page) {
  await openBackup(page);
  await getButton(page, 'Back up now').click();
  await expect(getText(page, /are safe, and reach your other devices/)).toBeVisible();
  await getButton(page, 'Back').click();
}

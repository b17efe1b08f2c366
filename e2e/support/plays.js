import { expect } from '@playwright/test';
import { getButton, pickGame } from './app.js';

/** Adds new players to the open play form. */
export async function addNewPlayers(page, names) {
  await getButton(page, 'Add player').click();
  for (const name of names) {
    await page.getByRole('searchbox', { name: 'Name' }).fill(name);
    await getButton(page, `Add “${name}”`).click();
  }
  await getButton(page, 'Done').click();
}

/** Opens the play form from the Log tab and chooses a game. */
export async function startPlay(page, gameName) {
  await getButton(page, 'Log play').click();
  await getButton(page, 'Choose a game').click();
  await pickGame(page, gameName);
}

/** Replaces the suggested duration, which the form loads after its game is chosen. */
export async function enterDuration(page, minutes) {
  const input = page.getByRole('textbox', { name: 'Duration in minutes' });
  await expect(input).not.toHaveValue('');
  await input.fill(minutes);
}

/** Presses the button that opens a file picker, and picks `files`. */
export async function pickFiles(page, buttonName, files) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await fileChooser).setFiles(files);
}

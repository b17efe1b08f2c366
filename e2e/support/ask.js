import { expect } from '@playwright/test';
import { getButton, pickGame } from './app.js';

export async function openAskForGame(page, gameName) {
  await page.goto('/');
  await getButton(page, 'Choose a game').click();
  await pickGame(page, gameName);
  await expect(getQuestionField(page)).toBeVisible();
}

export const getQuestionField = (page) => page.getByRole('textbox', { name: 'Ask about a rule' });

export const getSourceChip = (page) => getButton(page, / · p\. \d+$/).first();

export async function submitQuestion(page, text) {
  await getQuestionField(page).fill(text);
  await getButton(page, 'Send').click();
}

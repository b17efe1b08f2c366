import { getButton, getText } from '../support/app.js';
import { openAskForGame, submitQuestion } from '../support/ask.js';
import { expect, test } from '../support/fixtures.js';

// The stand-in publisher offers this game's rules beside a product catalogue.
const GAME_NAME = 'Lantern Harbor';

test('a question about a game without a rulebook is answered from the one found', async ({
  page,
}) => {
  await openAskForGame(page, GAME_NAME);

  await submitQuestion(page, 'How many lanterns can my boat carry?');

  await expect(page.getByTestId('answerText')).toContainText('at most four lanterns');
  await getButton(page, '1 rulebook').click();
  await expect(getText(page, /From 127\.0\.0\.1/)).toHaveCount(1);
});

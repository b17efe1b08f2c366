import { buildQuestion } from '../../tests/support/askBuilders.js';
import { buildGame, buildUuid } from '../../tests/support/builders.js';
import { openMigratedConnection } from '../../tests/support/testDatabase.js';
import { saveGameSummaries } from './games.js';
import { listQuestions, saveQuestions } from './questions.js';

async function openHistory(questions) {
  const connection = await openMigratedConnection();
  await saveGameSummaries(connection, [buildGame()]);
  await saveQuestions(connection, questions);
  return connection;
}

test('pages list each question once, newest first, across equal times', async () => {
  const questions = Array.from({ length: 50 }, (_, index) =>
    buildQuestion({
      id: buildUuid(index),
      createdAt: new Date(Math.floor(index / 7)).toISOString(),
    }),
  );
  const connection = await openHistory(questions);

  const firstPage = await listQuestions(connection, { query: '' });
  const secondPage = await listQuestions(connection, { query: '', cursor: firstPage.nextCursor });

  const listedIds = [...firstPage.items, ...secondPage.items].map(({ id }) => id);
  expect(listedIds).toEqual(questions.map(({ id }) => id).reverse());
});

test.each([
  ['CAFE', 1],
  ['no limit', 1],
  ['backgammon café', 1],
  ['backgammon dragons', 0],
  ['%', 0],
])('searching for %p matches %i question', async (query, expectedCount) => {
  const connection = await openHistory([buildQuestion({ text: 'Can I stack at the café?' })]);

  expect((await listQuestions(connection, { query })).items).toHaveLength(expectedCount);
});

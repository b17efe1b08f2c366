import { buildGame } from '../../tests/support/builders.js';
import { openMigratedConnection } from '../../tests/support/testDatabase.js';
import { buildMinimalGame } from '../lib/games.js';
import { findGame, saveGameDetails, saveGameSummaries } from './games.js';

const DETAILED_GAME = buildGame({
  imageUrl: '/games/2397/art',
  rating: 6.6,
  description: 'A race.',
  descriptionLang: 'en',
  isExpansion: true,
});

let connection;
beforeEach(async () => {
  connection = await openMigratedConnection();
  await saveGameDetails(connection, DETAILED_GAME);
});

test('a sparse list result erases no stored detail', async () => {
  await saveGameSummaries(connection, [buildMinimalGame(DETAILED_GAME)]);

  expect(await findGame(connection, DETAILED_GAME.id)).toMatchObject(DETAILED_GAME);
});

test('a list result updates the values that it has', async () => {
  await saveGameSummaries(connection, [buildGame({ rating: 7.1 })]);

  expect(await findGame(connection, DETAILED_GAME.id)).toMatchObject({ rating: 7.1 });
});

import {
  buildQuestion,
  buildRulebook,
  buildRulebookList,
  RULEBOOK_ID,
} from '../../tests/support/askBuilders.js';
import { dropConnection } from '../../tests/support/fakeServer.js';
import {
  CUSTOM_GAME,
  storeOwnedGames,
  storeWishedGame,
} from '../../tests/support/libraryBuilders.js';
import { BACKGAMMON, CHESS, storePlays } from '../../tests/support/playBuilders.js';
import { buildTable } from '../../tests/support/tableBuilders.js';
import { createTestRuntime } from '../../tests/support/testRuntime.js';
import { listCollectionItems } from '../db/collection.js';
import { findGame, saveGameSummaries } from '../db/games.js';
import { readPlayCounts } from '../db/plays/counts.js';
import { saveQuestions } from '../db/questions.js';
import { listWishlistItems } from '../db/wishlist.js';
import { matchGame } from './matchGame.js';
import { getPlayFilterStore } from './plays/plays.js';
import { getRulebookPreferencesStore } from './rulebooks/preferences.js';
import { getLocalCounter } from './table/counter.js';

const OWN_RULEBOOK = buildRulebook({ gameId: CUSTOM_GAME.id, origin: 'player' });
const UPDATE_ROUTE = `PATCH /rulebooks/${RULEBOOK_ID}`;

let runtime, database, server;
beforeEach(async () => {
  ({ runtime, database, server } = await createTestRuntime({
    routes: {
      [`GET /games/${CUSTOM_GAME.id}/rulebooks`]: buildRulebookList([OWN_RULEBOOK]),
      [UPDATE_ROUTE]: ({ body }) => ({ ...OWN_RULEBOOK, ...body }),
    },
  }));
  await database.write((connection) => saveGameSummaries(connection, [CUSTOM_GAME]));
});

const matchCustomGame = () =>
  matchGame(runtime, { sourceId: CUSTOM_GAME.id, targetGame: BACKGAMMON });
const findCustomGame = () => database.read((connection) => findGame(connection, CUSTOM_GAME.id));

const wishForBothGames = (sourceItem, targetItem) =>
  database.write(async (connection) => {
    await storeWishedGame(connection, CUSTOM_GAME, sourceItem);
    await storeWishedGame(connection, BACKGAMMON, targetItem);
  });

test('deletes the game that was added by name', async () => {
  await matchCustomGame();

  expect(await findCustomGame()).toBeNull();
});

test('moves its plays, also those with it as an expansion', async () => {
  const plays = [{ gameId: CUSTOM_GAME.id }, { gameId: CHESS.id, expansionIds: [CUSTOM_GAME.id] }];
  await database.write((connection) => storePlays(connection, plays));

  await matchCustomGame();

  expect((await database.read(readPlayCounts)).get(BACKGAMMON.id)).toBe(2);
});

test('moves its questions', async () => {
  const question = buildQuestion({ gameId: CUSTOM_GAME.id });
  await database.write((connection) => saveQuestions(connection, [question]));

  await matchCustomGame();

  const rows = await database.read((connection) =>
    connection.getAllAsync('SELECT gameId FROM questions'),
  );
  expect(rows).toEqual([{ gameId: BACKGAMMON.id }]);
});

test.each([
  ['the source game', [CUSTOM_GAME]],
  ['both games', [CUSTOM_GAME, BACKGAMMON]],
])('leaves one collection item when the player owns %s', async (_name, games) => {
  await database.write((connection) => storeOwnedGames(connection, games));

  await matchCustomGame();

  expect(await database.read(listCollectionItems)).toMatchObject([{ gameId: BACKGAMMON.id }]);
});

test('merges two wishlist items into the higher level and both notes', async () => {
  await wishForBothGames({ level: 1, note: 'Inlaid board' }, { level: 4, note: 'Travel size' });

  await matchCustomGame();

  expect(await database.read(listWishlistItems)).toMatchObject([
    { gameId: BACKGAMMON.id, level: 1, note: 'Travel size\nInlaid board' },
  ]);
});

test('refuses, before moving a rulebook, notes that together exceed the limit', async () => {
  await wishForBothGames({ note: 'a'.repeat(250) }, { note: 'b'.repeat(250) });

  await expect(matchCustomGame()).rejects.toMatchObject({ code: 'wishlistNotesTooLong' });

  expect(server.listRequests(UPDATE_ROUTE)).toEqual([]);
});

test("moves the player's rulebook on the server", async () => {
  await matchCustomGame();

  expect(server.listRequests(UPDATE_ROUTE)).toMatchObject([{ body: { gameId: BACKGAMMON.id } }]);
});

test('moves the preferences of its rulebooks', async () => {
  const store = getRulebookPreferencesStore(runtime);
  store.setState({
    excludedIdsByGame: { [CUSTOM_GAME.id]: [RULEBOOK_ID] },
    savedRulebooks: [OWN_RULEBOOK],
  });

  await matchCustomGame();

  expect(store.getState()).toEqual({
    excludedIdsByGame: { [BACKGAMMON.id]: [RULEBOOK_ID] },
    savedRulebooks: [{ ...OWN_RULEBOOK, gameId: BACKGAMMON.id }],
  });
});

test('keeps the source game when a rulebook cannot be moved', async () => {
  server.routes[UPDATE_ROUTE] = dropConnection;

  await expect(matchCustomGame()).rejects.toMatchObject({ code: 'unreachable' });

  expect(await findCustomGame()).toMatchObject({ name: CUSTOM_GAME.name });
});

test('moves a running life counter to the catalogue game', async () => {
  const counter = getLocalCounter(runtime);
  counter.startGame({ ...buildTable(), gameId: CUSTOM_GAME.id });

  await matchCustomGame();

  expect(counter.store.getState().session.gameId).toBe(BACKGAMMON.id);
});

test("moves the Log's game filter to the catalogue game", async () => {
  getPlayFilterStore(runtime).setState({ gameId: CUSTOM_GAME.id });

  await matchCustomGame();

  expect(getPlayFilterStore(runtime).getState().gameId).toBe(BACKGAMMON.id);
});

import { addDays } from 'date-fns/addDays';
import { buildGame, TEST_TIME } from '../../tests/support/builders.js';
import { buildErrorReply, dropConnection } from '../../tests/support/fakeServer.js';
import { CUSTOM_GAME } from '../../tests/support/libraryBuilders.js';
import { createTestRuntime } from '../../tests/support/testRuntime.js';
import { findGame, saveGameSummaries } from '../db/games.js';
import { buildMinimalGame, getArtFilePath } from '../lib/games.js';
import { completeStoredGames } from './offlineGames.js';

const ROUTE = 'GET /games/2397';

const buildGameWithArt = (version) =>
  buildGame({
    description: 'A race.',
    imageUrl: `/games/2397/art?size=header&version=${version}`,
    thumbnailUrl: `/games/2397/art?size=thumbnail&version=${version}`,
  });
const GAME = buildGameWithArt(1);

let runtime, database, server, services;
const storeGames = (games) => database.write((connection) => saveGameSummaries(connection, games));
const listArtFiles = async () => (await services.files.listFiles('art')).map(({ path }) => path);
const getArtPaths = ({ id, thumbnailUrl, imageUrl }) =>
  [thumbnailUrl, imageUrl].map((url) => getArtFilePath(id, url));

beforeEach(async () => {
  ({ runtime, database, server, services } = await createTestRuntime({
    routes: { [ROUTE]: GAME },
  }));
  await storeGames([buildMinimalGame(GAME)]);
});

test('stores the details of a game that came from a list', async () => {
  await completeStoredGames(runtime);

  expect(await database.read((connection) => findGame(connection, GAME.id))).toMatchObject(GAME);
});

test('saves both sizes of the box art', async () => {
  await completeStoredGames(runtime);

  expect(await listArtFiles()).toEqual(getArtPaths(GAME));
});

test('replaces the files of outdated box art', async () => {
  await completeStoredGames(runtime);
  await storeGames([buildGameWithArt(2)]);

  await completeStoredGames(runtime);

  expect(await listArtFiles()).toEqual(getArtPaths(buildGameWithArt(2)));
});

test('downloads box art again after a failure', async () => {
  services.files.downloadFile.mockRejectedValueOnce(new Error('Connection lost'));
  await completeStoredGames(runtime);

  await completeStoredGames(runtime);

  expect(await listArtFiles()).toEqual(getArtPaths(GAME));
});

test.each([
  ['complete', 1, GAME],
  ['unknown', 1, buildErrorReply(404, 'notFound')],
  ['still being fetched', 2, { ...GAME, isRefreshing: true }],
  ['failing', 2, buildErrorReply(500, 'internal')],
])('two calls request a game that is %s %d time(s)', async (_name, expectedCount, reply) => {
  server.routes[ROUTE] = reply;

  await completeStoredGames(runtime);
  await completeStoredGames(runtime);

  expect(server.listRequests(ROUTE)).toHaveLength(expectedCount);
});

test('fetches details again for another language', async () => {
  await completeStoredGames(runtime);
  await runtime.i18n.changeLanguage('de-AT');

  await completeStoredGames(runtime);

  expect(server.listRequests(ROUTE).map(({ query }) => query.language)).toEqual(['en', 'de']);
});

test('fetches details again after 30 days', async () => {
  await completeStoredGames(runtime);
  services.clock.now = () => addDays(TEST_TIME, 31);

  await completeStoredGames(runtime);

  expect(server.listRequests(ROUTE)).toHaveLength(2);
});

test('does not ask the catalogue about a game that was added by name', async () => {
  await storeGames([CUSTOM_GAME]);

  await completeStoredGames(runtime);

  expect(server.listRequests(`GET /games/${CUSTOM_GAME.id}`)).toEqual([]);
});

test('stops at the first batch when the server is unreachable', async () => {
  server.routes[ROUTE] = dropConnection;
  await storeGames(Array.from({ length: 20 }, (_, index) => buildGame({ id: `${index + 1}` })));

  await expect(completeStoredGames(runtime)).rejects.toMatchObject({ code: 'unreachable' });

  expect(server.listRequests('GET /games/20')).toEqual([]);
});

test('refreshes the screens once for several batches of games', async () => {
  jest.useFakeTimers();
  const games = Array.from({ length: 24 }, (_, index) => buildGame({ id: String(index + 1) }));
  games.forEach((game) => (server.routes[`GET /games/${game.id}`] = game));
  await storeGames(games);
  const listener = jest.fn();
  database.subscribe(listener);

  await completeStoredGames(runtime);

  expect(listener).toHaveBeenCalledTimes(1);
});

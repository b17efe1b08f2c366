import { TEST_TIME } from '../../../tests/support/builders.js';
import { buildPlayPlayer, getPlayerId, storePlays } from '../../../tests/support/playBuilders.js';
import { openMigratedConnection } from '../../../tests/support/testDatabase.js';
import { listPlayIds } from './list.js';
import { listPlayers, mergePlayers, savePlayers, setOwnPlayer } from './players.js';
import { readPlays } from './records.js';

const BOB_INTO_ROBERT = { sourceId: getPlayerId('Bob'), targetId: getPlayerId('Robert') };

let connection;
let playIds;
beforeEach(async () => {
  connection = await openMigratedConnection();
  const plays = await storePlays(connection, [
    { players: [buildPlayPlayer('Bob', { score: '12' })] },
    { players: [buildPlayPlayer('Robert')] },
  ]);
  playIds = plays.map((play) => play.id);
});

test('finds the plays of a renamed player by the new name only', async () => {
  const [bob] = await listPlayers(connection);

  await savePlayers(connection, [{ ...bob, name: 'Émile' }]);

  expect(await listPlayIds(connection, { text: 'emile' })).toEqual([playIds[0]]);
  expect(await listPlayIds(connection, { text: 'bob' })).toEqual([]);
});

test('marks one player at a time as "me"', async () => {
  await setOwnPlayer(connection, getPlayerId('Bob'), TEST_TIME);
  await setOwnPlayer(connection, getPlayerId('Robert'), TEST_TIME);

  expect(await listPlayers(connection)).toMatchObject([
    { name: 'Robert', isMe: true },
    { name: 'Bob', isMe: false },
  ]);
});

test('moves the plays to the merge target', async () => {
  await mergePlayers(connection, BOB_INTO_ROBERT, TEST_TIME);

  expect(await listPlayers(connection)).toMatchObject([{ name: 'Robert', playCount: 2 }]);
  expect(await listPlayIds(connection, { text: 'robert', sort: 'oldest' })).toEqual(playIds);
});

test('moves the "me" mark to the merge target', async () => {
  await setOwnPlayer(connection, getPlayerId('Bob'), TEST_TIME);

  await mergePlayers(connection, BOB_INTO_ROBERT, TEST_TIME);

  expect(await listPlayers(connection)).toMatchObject([{ name: 'Robert', isMe: true }]);
});

test('sets updatedAt on the plays that a merge changes, and on no other', async () => {
  await mergePlayers(connection, BOB_INTO_ROBERT, TEST_TIME);

  const plays = await readPlays(connection, playIds);

  expect(plays.map((play) => play.updatedAt === TEST_TIME.toISOString())).toEqual([true, false]);
});

import { buildUuid, TEST_TIME } from '../../../tests/support/builders.js';
import { getPlayerId, storePlays } from '../../../tests/support/playBuilders.js';
import { openMigratedConnection } from '../../../tests/support/testDatabase.js';
import { setOwnPlayer } from '../../db/plays/players.js';
import { chooseNewPlayId, readNewPlayValues } from './formValues.js';

const services = { clock: { now: () => new Date(2027, 0, 9) }, createUuid: () => 'generated' };

let connection;
beforeEach(async () => {
  connection = await openMigratedConnection();
});

test.each([
  ['a free', buildUuid(5), buildUuid(5)],
  ['a stored', buildUuid(0), 'generated'],
  ['a malformed', '../5', 'generated'],
])('given %s id %s, gives the new play the id %s', async (_, requestedId, expectedId) => {
  await storePlays(connection, [{}]);

  expect(await chooseNewPlayId(connection, requestedId, services)).toBe(expectedId);
});

test.each([
  ['2027-01-09', 'Home'],
  ['2027-01-08', ''],
])('after a play at Home on %s, suggests the place %j', async (playedAt, expectedPlace) => {
  await storePlays(connection, [{ playedAt, place: 'Home' }]);

  expect((await readNewPlayValues(connection, {}, services)).place).toBe(expectedPlace);
});

test('seats "me" in a new play', async () => {
  await storePlays(connection, [{}]);
  await setOwnPlayer(connection, getPlayerId('Ben'), TEST_TIME);

  const { lineup } = await readNewPlayValues(connection, {}, services);

  expect(lineup.players).toMatchObject([{ name: 'Ben' }]);
});

import { buildUuid } from '../../../tests/support/builders.js';
import {
  buildPlayPlayer,
  CHESS,
  ECARTE,
  getPlayerId,
  storePlays,
} from '../../../tests/support/playBuilders.js';
import { openMigratedConnection } from '../../../tests/support/testDatabase.js';
import { listPlaces, listPlayIds, listPlayPage } from './list.js';

const zoe = buildPlayPlayer('Zoë');
const otherZoe = buildPlayPlayer('Zoë', { playerId: buildUuid(500) });
const PLAYS = [
  { gameId: CHESS.id, playedAt: '2027-01-02', durationMin: 90, place: 'Corner Café' },
  { gameId: ECARTE.id, playedAt: '2027-01-05', durationMin: 15, place: 'Home', players: [zoe] },
  { playedAt: null, durationMin: null, players: [otherZoe] },
  { gameId: CHESS.id, playedAt: '2027-01-05', durationMin: 45, place: 'corner cafe' },
];

let connection;
beforeEach(async () => {
  connection = await openMigratedConnection();
});

test.each([
  [{ sort: 'newest' }, [3, 1, 0, 2]],
  [{ sort: 'oldest' }, [0, 1, 3, 2]],
  [{ sort: 'longest' }, [0, 3, 1, 2]],
  [{ sort: 'shortest' }, [1, 3, 0, 2]],
  [{ sort: 'game' }, [2, 3, 0, 1]],
  [{ text: 'ECARTE' }, [1]],
  [{ text: 'zoe' }, [1, 2]],
  [{ text: 'café' }, [3, 0]],
  [{ text: 'home zoe', sort: 'game' }, [1]],
  [{ text: '%' }, []],
  [{ gameId: CHESS.id }, [3, 0]],
  [{ playerId: getPlayerId('Zoë') }, [1]],
  [{ place: 'Corner Café', sort: 'longest' }, [0, 3]],
  [{ minDurationMin: 15, maxDurationMin: 45 }, [3, 1]],
])('lists the plays for %j', async (filters, expectedIndexes) => {
  await storePlays(connection, PLAYS);

  expect(await listPlayIds(connection, filters)).toEqual(expectedIndexes.map(buildUuid));
});

test('returns each play on exactly one page', async () => {
  const plays = await storePlays(connection, Array(45).fill({}));

  const firstPage = await listPlayPage(connection, { sort: 'oldest' }, null);
  const lastPage = await listPlayPage(connection, { sort: 'oldest' }, firstPage.nextCursor);

  expect([...firstPage.items, ...lastPage.items]).toMatchObject(plays);
  expect(lastPage.nextCursor).toBeUndefined();
});

test('totals a day that continues on the next page', async () => {
  await storePlays(connection, Array(45).fill({ durationMin: 10 }));

  const { items } = await listPlayPage(connection, {}, null);

  expect(items[0].dayTotals).toEqual({ playCount: 45, durationMin: 450 });
});

test('lists a place once, in its latest spelling', async () => {
  await storePlays(connection, PLAYS);

  expect(await listPlaces(connection)).toMatchObject([
    { name: 'corner cafe', playCount: 2 },
    { name: 'Home', playCount: 1 },
  ]);
});

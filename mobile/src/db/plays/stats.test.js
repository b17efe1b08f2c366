import { TEST_TIME } from '../../../tests/support/builders.js';
import {
  buildPlayPlayer,
  CHESS,
  getPlayerId,
  storePlays,
} from '../../../tests/support/playBuilders.js';
import { openMigratedConnection } from '../../../tests/support/testDatabase.js';
import { setOwnPlayer } from './players.js';
import { listGameStats, listPlayCountsByDate, listPlayerStats, readPlayTotals } from './stats.js';

const buildScoredPlayers = (...scores) => scores.map((score) => buildPlayPlayer(score, { score }));

let connection;
beforeEach(async () => {
  connection = await openMigratedConnection();
});

test('counts plays and wins by quantity', async () => {
  await storePlays(connection, [{ quantity: 3 }, { quantity: 0 }, { isIgnoredInStats: true }]);

  expect(await listGameStats(connection, {})).toMatchObject([{ playCount: 3, durationMin: 30 }]);
  expect(await listPlayerStats(connection, {})).toMatchObject([
    { name: 'Ada', playCount: 3, winCount: 3 },
    { name: 'Ben', playCount: 3, winCount: 0 },
  ]);
});

test('counts a range from its first day to its last', async () => {
  const dates = ['2026-11-30', '2026-12-01', '2026-12-31', '2027-01-01', null];
  await storePlays(
    connection,
    dates.map((playedAt) => ({ playedAt })),
  );
  const range = { startDate: '2026-12-01', endDate: '2026-12-31' };

  expect(await listGameStats(connection, { range })).toMatchObject([{ playCount: 2 }]);
});

test('counts an undated play in all time', async () => {
  await storePlays(connection, [{ playedAt: null }]);

  expect(await listGameStats(connection, {})).toMatchObject([{ playCount: 1 }]);
});

test('leaves text scores out of the best and the average score', async () => {
  await storePlays(connection, [{ players: buildScoredPlayers('10+5', '2.5', 'second') }]);

  expect(await listGameStats(connection, {})).toMatchObject([
    { bestScore: 15, averageScore: 8.75 },
  ]);
});

test('takes the lowest score as the best where the lowest wins', async () => {
  await storePlays(connection, [
    { isLowestScoreBest: true, players: buildScoredPlayers('40', '12') },
    { isLowestScoreBest: true, players: buildScoredPlayers('26', '90') },
  ]);

  expect(await listGameStats(connection, {})).toMatchObject([{ bestScore: 12 }]);
});

test('counts dated plays by month', async () => {
  const dates = ['2026-12-01', '2026-12-31', '2027-01-01', null];
  await storePlays(
    connection,
    dates.map((playedAt) => ({ playedAt })),
  );

  expect(await listPlayCountsByDate(connection, {}, 'YYYY-MM'.length)).toEqual([
    { dateKey: '2026-12', playCount: 2 },
    { dateKey: '2027-01', playCount: 1 },
  ]);
});

test('totals one game, with the plays and wins of "me"', async () => {
  await storePlays(connection, [{}, { gameId: CHESS.id }, { gameId: CHESS.id, players: [] }]);
  await setOwnPlayer(connection, getPlayerId('Ada'), TEST_TIME);

  expect(await readPlayTotals(connection, CHESS.id)).toEqual({
    playCount: 2,
    durationMin: 60,
    ownPlayCount: 1,
    ownWinCount: 1,
  });
});

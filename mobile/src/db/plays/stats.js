import { DATE_UNITS } from '../../lib/plays/stats.js';
import { OWN_PLAYER_ID } from './players.js';

/**
 * @typedef {object} StatsScope
 * @property {{ startDate: string, endDate: string, unit: string } | null} [range] Inclusive.
 *   Without a range, undated plays count too.
 * @property {string | null} [gameId]
 */

/** The condition holds for `plays` and for `playPlayers`, which share these columns. */
function buildScopeCondition({ range, gameId }) {
  const conditions = ['statsWeight > 0'];
  const parameters = [];
  if (range) {
    conditions.push('playedAt BETWEEN ? AND ?');
    parameters.push(range.startDate, range.endDate);
  }
  if (gameId) {
    conditions.push('gameId = ?');
    parameters.push(gameId);
  }
  return { sql: conditions.join(' AND '), parameters };
}

/**
 * Lists each game's totals, most played first. Its best score is the lowest one when most of its
 * scored plays say so.
 * @param {StatsScope} scope
 */
export function listGameStats(connection, scope) {
  const { sql, parameters } = buildScopeCondition(scope);
  return connection.getAllAsync(
    `SELECT id, name, thumbnailUrl, themeColor, playCount, durationMin, averageScore, bestScore
     FROM (
       SELECT gameId, sum(statsWeight) AS playCount, total(durationMin) AS durationMin,
         sum(scoreSum) / sum(scoreCount) AS averageScore,
         iif(avg(isLowestScoreBest) FILTER (WHERE scoreCount > 0) > 0.5,
           min(bestScore) FILTER (WHERE isLowestScoreBest),
           max(bestScore) FILTER (WHERE NOT isLowestScoreBest)) AS bestScore
       FROM plays INDEXED BY playsByGame WHERE ${sql} GROUP BY gameId
     ) JOIN games ON id = gameId ORDER BY playCount DESC, searchName`,
    parameters,
  );
}

/**
 * Lists each player's play and win counts, most plays first.
 * @param {StatsScope} scope
 */
export function listPlayerStats(connection, scope) {
  const { sql, parameters } = buildScopeCondition(scope);
  return connection.getAllAsync(
    `SELECT id, name, players.color,
       sum(statsWeight) AS playCount, total(statsWeight) FILTER (WHERE isWinner) AS winCount
     FROM players CROSS JOIN playPlayers ON playerId = id WHERE ${sql}
     GROUP BY players.rowid ORDER BY playCount DESC, searchName`,
    parameters,
  );
}

/**
 * Counts dated plays by the first `keyLength` characters of their date: a year, month or day.
 * @param {StatsScope} scope
 */
export function listPlayCountsByDate(connection, scope, keyLength) {
  const { sql, parameters } = buildScopeCondition(scope);
  return connection.getAllAsync(
    `SELECT substr(playedAt, 1, ?) AS dateKey, sum(playCount) AS playCount
     FROM (
       SELECT playedAt, sum(statsWeight) AS playCount FROM plays
       WHERE playedAt IS NOT NULL AND ${sql} GROUP BY playedAt
     ) GROUP BY dateKey ORDER BY dateKey`,
    [keyLength, ...parameters],
  );
}

/** Returns the all-time totals of one game or of all, and the plays and wins of "me" among them. */
export function readPlayTotals(connection, gameId) {
  const { sql, parameters } = buildScopeCondition({ gameId });
  return connection.getFirstAsync(
    `SELECT * FROM
       (SELECT total(statsWeight) AS playCount, total(durationMin) AS durationMin
        FROM plays WHERE ${sql}),
       (SELECT total(statsWeight) AS ownPlayCount, total(statsWeight * isWinner) AS ownWinCount
        FROM playPlayers WHERE playerId = ${OWN_PLAYER_ID} AND ${sql})`,
    [...parameters, ...parameters],
  );
}

/**
 * Reads everything that the stats screen draws.
 * @param {StatsScope} scope
 */
export async function readStats(connection, scope) {
  const { keyLength } = DATE_UNITS[scope.range?.unit ?? 'month'];
  return {
    games: await listGameStats(connection, scope),
    players: await listPlayerStats(connection, scope),
    playCounts: await listPlayCountsByDate(connection, scope, keyLength),
  };
}

import { GAME_SUMMARY_SELECTION, parseGameRow, readGamesById } from '../games.js';
import { IN_JSON_ARRAY } from '../sql.js';
import { buildFilterCondition } from './filterCondition.js';
import { readPlays } from './records.js';

const PAGE_SIZE = 30;

// Each sort scans an index that also holds every filtered column, and stops at the page's end.
const SORTS = {
  newest: { source: 'plays INDEXED BY playsByDate', order: 'playedAt DESC, createdAt DESC' },
  oldest: { source: 'plays INDEXED BY playsByDate', order: 'playedAt NULLS LAST, createdAt' },
  longest: { source: 'plays INDEXED BY playsByDuration', order: 'durationMin DESC, playedAt DESC' },
  shortest: {
    source: 'plays INDEXED BY playsByDuration',
    order: 'durationMin NULLS LAST, playedAt',
  },
  game: {
    source: `games INDEXED BY gamesByName
      CROSS JOIN plays INDEXED BY playsByGame ON gameId = games.id`,
    order: 'games.searchName, games.id, games.rowid, playedAt DESC, createdAt DESC',
  },
};

/** Reads whole plays, each with its `game` and `expansions`. */
export async function readPlaysWithGames(connection, playIds) {
  const plays = await readPlays(connection, playIds);
  const gameIds = plays.flatMap((play) => [play.gameId, ...play.expansionIds]);
  const gamesById = await readGamesById(connection, gameIds);
  return plays.map((play) => ({
    ...play,
    game: gamesById.get(play.gameId),
    expansions: play.expansionIds.map((gameId) => gamesById.get(gameId)),
  }));
}

/** Returns the play with its `game` and `expansions`, or null. */
export async function findPlay(connection, playId) {
  const [play = null] = await readPlaysWithGames(connection, [playId]);
  return play;
}

async function selectPlayIds(connection, { sql, parameters }, { sort, offset = 0, limit }) {
  const { source, order } = SORTS[sort ?? 'newest'];
  const rows = await connection.getAllAsync(
    `SELECT plays.id FROM ${source} WHERE ${sql} ORDER BY ${order} LIMIT ? OFFSET ?`,
    [...parameters, limit, offset],
  );
  return rows.map((row) => row.id);
}

/** Lists the ids of the plays that match `filters`. A negative `limit` lists all. */
export async function listPlayIds(connection, filters, limit = -1) {
  const condition = await buildFilterCondition(connection, filters);
  return selectPlayIds(connection, condition, { sort: filters.sort, limit });
}

/** Lists the latest `limit` plays that match `filters`, each with its games. */
export async function listLatestPlays(connection, filters, limit) {
  return readPlaysWithGames(connection, await listPlayIds(connection, filters, limit));
}

async function readTotalsByDay(connection, { sql, parameters }, dates) {
  const rows = await connection.getAllAsync(
    `SELECT playedAt, sum(quantity) AS playCount,
       total(durationMin) FILTER (WHERE quantity > 0) AS durationMin
     FROM plays INDEXED BY playsByDate WHERE playedAt ${IN_JSON_ARRAY} AND ${sql} GROUP BY playedAt`,
    [JSON.stringify(dates), ...parameters],
  );
  return new Map(rows.map(({ playedAt, ...totals }) => [playedAt, totals]));
}

/**
 * Reads one page of the log. Each item is a play with its games and `dayTotals`, which cover all
 * matching plays of its day, on other pages too.
 * @param {import('../../lib/plays/playList.js').PlayFilters} filters
 * @param {number | null} [cursor] The previous page's `nextCursor`.
 */
export async function listPlayPage(connection, filters, cursor) {
  const offset = cursor ?? 0;
  const condition = await buildFilterCondition(connection, filters);
  const range = { sort: filters.sort, offset, limit: PAGE_SIZE + 1 };
  const playIds = await selectPlayIds(connection, condition, range);
  const plays = await readPlaysWithGames(connection, playIds.slice(0, PAGE_SIZE));
  const dates = plays.map((play) => play.playedAt);
  const totalsByDay = await readTotalsByDay(connection, condition, dates);
  return {
    items: plays.map((play) => ({ ...play, dayTotals: totalsByDay.get(play.playedAt) })),
    nextCursor: playIds.length > PAGE_SIZE ? offset + PAGE_SIZE : undefined,
  };
}

/** Lists the places, most recent first. Spellings that differ in case or accents are one place. */
export function listPlaces(connection) {
  return connection.getAllAsync(
    `SELECT searchPlace AS id, place AS name, max(playedAt) AS lastPlayedAt, count(*) AS playCount
     FROM plays WHERE searchPlace > '' GROUP BY searchPlace
     ORDER BY lastPlayedAt DESC, playCount DESC`,
  );
}

/** Lists the games that have a play, most played first. */
export async function listPlayedGames(connection) {
  const rows = await connection.getAllAsync(
    `SELECT ${GAME_SUMMARY_SELECTION}, playCount
     FROM (SELECT gameId, sum(statsWeight) AS playCount FROM plays GROUP BY gameId)
     JOIN games ON games.id = gameId ORDER BY playCount DESC, searchName`,
  );
  return rows.map(parseGameRow);
}

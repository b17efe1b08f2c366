import { mergeGameFields } from '../lib/games.js';
import { normalizeSearchText } from '../lib/text.js';
import { buildUnreferencedCondition } from './references.js';
import { IN_JSON_ARRAY } from './sql.js';
import { upsertRows } from './upsertRows.js';

/** @typedef {import('../api/generated/types.gen.js').Game} Game */

const SUMMARY_COLUMNS = [
  'id',
  'name',
  'searchName',
  'year',
  'imageUrl',
  'thumbnailUrl',
  'themeColor',
  'complexity',
  'rating',
  'minPlayers',
  'maxPlayers',
  'playingTimeMin',
  'minAge',
  'isExpansion',
];
const DETAIL_COLUMNS = [...SUMMARY_COLUMNS, 'description', 'descriptionLang'];

/** @returns {Game} */
export const parseGameRow = (row) => ({ ...row, isExpansion: Boolean(row.isExpansion) });

/** The select list of a game without its description, for a query that joins `games`. */
export const GAME_SUMMARY_SELECTION = SUMMARY_COLUMNS.map((column) => `games.${column}`).join();

async function upsertGames(connection, columns, games) {
  const storedRows = await connection.getAllAsync(
    `SELECT ${columns.join()} FROM games WHERE id ${IN_JSON_ARRAY}`,
    [JSON.stringify(games.map((game) => game.id))],
  );
  const storedRowsById = new Map(storedRows.map((row) => [row.id, row]));
  const rows = games.map((game) => ({
    ...mergeGameFields(storedRowsById.get(game.id), game),
    searchName: normalizeSearchText(game.name),
  }));
  await upsertRows(connection, { table: 'games', columns }, rows);
}

/** Stores games from a list. A stored value is kept wherever the list has none. */
export const saveGameSummaries = (connection, games) =>
  upsertGames(connection, SUMMARY_COLUMNS, games);

/** Stores `game` with its description. A stored value is kept wherever `game` has none. */
export const saveGameDetails = (connection, game) =>
  upsertGames(connection, DETAIL_COLUMNS, [game]);

/** Stores `game` and moves it to the front of the recent games. */
export async function saveRecentGame(connection, game, usedAt) {
  await saveGameSummaries(connection, [game]);
  await connection.runAsync('UPDATE games SET lastUsedAt = ? WHERE id = ?', [
    usedAt.toISOString(),
    game.id,
  ]);
}

/** @returns {Promise<Game | null>} */
export async function findGame(connection, gameId) {
  const row = await connection.getFirstAsync('SELECT * FROM games WHERE id = ?', [gameId]);
  return row && parseGameRow(row);
}

/** Returns the stored games among `gameIds`, by id. */
export async function readGamesById(connection, gameIds) {
  const rows = await connection.getAllAsync(
    `SELECT ${GAME_SUMMARY_SELECTION} FROM games WHERE id ${IN_JSON_ARRAY}`,
    [JSON.stringify(gameIds)],
  );
  return new Map(rows.map((row) => [row.id, parseGameRow(row)]));
}

export async function listRecentGames(connection, limit) {
  const rows = await connection.getAllAsync(
    'SELECT * FROM games WHERE lastUsedAt IS NOT NULL ORDER BY lastUsedAt DESC LIMIT ?',
    [limit],
  );
  return rows.map(parseGameRow);
}

/** Lists stored games whose name contains `query`, most recently used first. */
export async function searchStoredGames(connection, query, limit) {
  const rows = await connection.getAllAsync(
    `SELECT * FROM games WHERE instr(searchName, ?) > 0
     ORDER BY lastUsedAt DESC, searchName LIMIT ?`,
    [normalizeSearchText(query), limit],
  );
  return rows.map(parseGameRow);
}

/** Reports whether a game is stored and no play, question or list refers to it. */
export async function isGameUnused(connection, gameId) {
  const condition = await buildUnreferencedCondition(connection, 'games');
  return Boolean(
    await connection.getFirstAsync(`SELECT 1 FROM games WHERE id = ? AND ${condition}`, [gameId]),
  );
}

/** Deletes a game. The foreign keys refuse one that is in use. */
export const deleteGame = (connection, gameId) =>
  connection.runAsync('DELETE FROM games WHERE id = ?', [gameId]);

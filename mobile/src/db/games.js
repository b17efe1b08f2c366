import { normalizeSearchText } from '../lib/text.js';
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

const buildGameRow = (game) => ({ ...game, searchName: normalizeSearchText(game.name) });

/** Stores games from a list, which carry no description. A stored description is kept. */
export function saveGameSummaries(connection, games) {
  const target = { table: 'games', columns: SUMMARY_COLUMNS };
  return upsertRows(connection, target, games.map(buildGameRow));
}

export function saveGameDetails(connection, game) {
  return upsertRows(connection, { table: 'games', columns: DETAIL_COLUMNS }, [buildGameRow(game)]);
}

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

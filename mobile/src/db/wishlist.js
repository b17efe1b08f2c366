import { GAME_SUMMARY_SELECTION, parseGameRow } from './games.js';
import { upsertRows } from './upsertRows.js';

/** @typedef {{ gameId: string, level: number, note: string, updatedAt: string }} WishlistItem */

const WISHLIST_ITEMS = {
  table: 'wishlistItems',
  columns: ['gameId', 'level', 'note', 'updatedAt'],
  keyColumns: ['gameId'],
};

/** @param {WishlistItem[]} items Their games must be stored. */
export const saveWishlistItems = (connection, items) =>
  upsertRows(connection, WISHLIST_ITEMS, items);

export const deleteWishlistItem = (connection, gameId) =>
  connection.runAsync('DELETE FROM wishlistItems WHERE gameId = ?', [gameId]);

/** @returns {Promise<WishlistItem | null>} */
export const findWishlistItem = (connection, gameId) =>
  connection.getFirstAsync(
    'SELECT gameId, level, note, updatedAt FROM wishlistItems WHERE gameId = ?',
    [gameId],
  );

/** Lists items with their `game`, most recently changed first. */
export async function listWishlistItems(connection) {
  const rows = await connection.getAllAsync(
    `SELECT item.level, item.note, item.updatedAt, ${GAME_SUMMARY_SELECTION}
     FROM wishlistItems AS item JOIN games ON games.id = item.gameId
     ORDER BY item.updatedAt DESC, games.searchName`,
  );
  return rows.map(({ level, note, updatedAt, ...row }) => ({
    gameId: row.id,
    level,
    note,
    updatedAt,
    game: parseGameRow(row),
  }));
}

import { GAME_SUMMARY_SELECTION, parseGameRow } from './games.js';
import { upsertRows } from './upsertRows.js';

/** @typedef {{ gameId: string, addedAt: string }} CollectionItem */

const COLLECTION_ITEMS = {
  table: 'collectionItems',
  columns: ['gameId', 'addedAt'],
  keyColumns: ['gameId'],
};

/** @param {CollectionItem[]} items Their games must be stored. */
export const saveCollectionItems = (connection, items) =>
  upsertRows(connection, COLLECTION_ITEMS, items);

export const deleteCollectionItem = (connection, gameId) =>
  connection.runAsync('DELETE FROM collectionItems WHERE gameId = ?', [gameId]);

/** @returns {Promise<CollectionItem | null>} */
export const findCollectionItem = (connection, gameId) =>
  connection.getFirstAsync('SELECT gameId, addedAt FROM collectionItems WHERE gameId = ?', [
    gameId,
  ]);

export async function countCollectionItems(connection) {
  const row = await connection.getFirstAsync('SELECT count(*) AS itemCount FROM collectionItems');
  return row.itemCount;
}

/** Lists items with their `game`, newest first. A negative `limit` lists all. */
export async function listCollectionItems(connection, limit = -1) {
  const rows = await connection.getAllAsync(
    `SELECT item.addedAt, ${GAME_SUMMARY_SELECTION}
     FROM collectionItems AS item JOIN games ON games.id = item.gameId
     ORDER BY item.addedAt DESC, games.searchName LIMIT ?`,
    [limit],
  );
  return rows.map(({ addedAt, ...row }) => ({ gameId: row.id, addedAt, game: parseGameRow(row) }));
}

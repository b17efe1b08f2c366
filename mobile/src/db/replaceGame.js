import { mergeWishlistItems } from '../lib/wishlist.js';
import { deleteCollectionItem, findCollectionItem, saveCollectionItems } from './collection.js';
import { deleteGame, saveRecentGame } from './games.js';
import { listReferences } from './references.js';
import { deleteWishlistItem, findWishlistItem, saveWishlistItems } from './wishlist.js';

/**
 * Returns the level and note that `targetId` gets from both games' wishlist items, or null when
 * `sourceId` has none. Throws as mergeWishlistItems does.
 */
export async function readMergedWishlistItem(connection, sourceId, targetId) {
  const sourceItem = await findWishlistItem(connection, sourceId);
  if (!sourceItem) return null;
  const targetItem = await findWishlistItem(connection, targetId);
  return targetItem ? mergeWishlistItems([targetItem, sourceItem]) : sourceItem;
}

async function moveWishlistItem(connection, sourceId, targetId, now) {
  const item = await readMergedWishlistItem(connection, sourceId, targetId);
  if (!item) return;
  await saveWishlistItems(connection, [
    { ...item, gameId: targetId, updatedAt: now.toISOString() },
  ]);
  await deleteWishlistItem(connection, sourceId);
}

async function moveCollectionItem(connection, sourceId, targetId) {
  const item = await findCollectionItem(connection, sourceId);
  if (!item) return;
  if (!(await findCollectionItem(connection, targetId))) {
    await saveCollectionItems(connection, [{ ...item, gameId: targetId }]);
  }
  await deleteCollectionItem(connection, sourceId);
}

/**
 * Stores `targetGame`, moves every reference to `sourceId` to it, and deletes the source game.
 * Call it in a transaction.
 */
export async function replaceGame(connection, { sourceId, targetGame, now }) {
  await saveRecentGame(connection, targetGame, now);
  // gameId is the identity of these items, so each is deleted and inserted rather than updated.
  await moveCollectionItem(connection, sourceId, targetGame.id);
  await moveWishlistItem(connection, sourceId, targetGame.id, now);

  for (const { tableName, columnName } of await listReferences(connection, 'games')) {
    await connection.runAsync(
      `UPDATE "${tableName}" SET "${columnName}" = ? WHERE "${columnName}" = ?`,
      [targetGame.id, sourceId],
    );
  }
  await deleteGame(connection, sourceId);
}

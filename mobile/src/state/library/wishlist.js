import { useTranslation } from 'react-i18next';
import { saveGameSummaries } from '../../db/games.js';
import {
  deleteWishlistItem,
  findWishlistItem,
  listWishlistItems,
  saveWishlistItems,
} from '../../db/wishlist.js';
import { preserveConcurrentEdit } from '../../sync/conflicts.js';
import { useLocalMutation, useLocalQuery, useSnapshotQuery } from '../queries.js';
import { useServices } from '../runtime.js';
import { useUndoableRemoval } from './useUndoableRemoval.js';

export const useWishlist = () => useLocalQuery(['wishlist'], listWishlistItems);

export const useWishlistItem = (gameId) =>
  useLocalQuery(['wishlistItem', gameId], (connection) => findWishlistItem(connection, gameId));

/** Queries a game's item as it was when the form opened, or null when there was none. */
export const useOpenedWishlistItem = (gameId) =>
  useSnapshotQuery((connection) => findWishlistItem(connection, gameId));

/**
 * Returns a mutation of `{ game, level, note }` that adds the game's item or replaces it. A synced
 * version that differs from `openedItem` is kept as a conflict.
 */
export function useSaveWishlistItem(openedItem) {
  const { clock } = useServices();
  return useLocalMutation(async (connection, { game, level, note }) => {
    const updatedAt = clock.now().toISOString();
    await preserveConcurrentEdit(connection, { type: 'wishlistItem', id: game.id }, openedItem);
    await saveGameSummaries(connection, [game]);
    await saveWishlistItems(connection, [{ gameId: game.id, level, note, updatedAt }]);
  });
}

/** Returns a mutation of a game id. */
export function useRemoveFromWishlist() {
  const { t } = useTranslation();
  return useUndoableRemoval({
    findItem: findWishlistItem,
    deleteItem: deleteWishlistItem,
    saveItems: saveWishlistItems,
    message: t('collection.wishlist.removed'),
  });
}

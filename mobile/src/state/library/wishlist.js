import { useTranslation } from 'react-i18next';
import { saveGameSummaries } from '../../db/games.js';
import {
  deleteWishlistItem,
  findWishlistItem,
  listWishlistItems,
  saveWishlistItems,
} from '../../db/wishlist.js';
import { useLocalMutation, useLocalQuery } from '../queries.js';
import { useServices } from '../runtime.js';
import { useUndoableRemoval } from './useUndoableRemoval.js';

export const useWishlist = () => useLocalQuery(['wishlist'], listWishlistItems);

export const useWishlistItem = (gameId) =>
  useLocalQuery(['wishlistItem', gameId], (connection) => findWishlistItem(connection, gameId));

/** Returns a mutation of `{ game, level, note }` that adds the game's item or replaces it. */
export function useSaveWishlistItem() {
  const { clock } = useServices();
  return useLocalMutation(async (connection, { game, level, note }) => {
    const updatedAt = clock.now().toISOString();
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

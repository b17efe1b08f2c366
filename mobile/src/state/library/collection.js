import { useTranslation } from 'react-i18next';
import {
  countCollectionItems,
  deleteCollectionItem,
  findCollectionItem,
  listCollectionItems,
  saveCollectionItems,
} from '../../db/collection.js';
import { saveGameSummaries } from '../../db/games.js';
import { useLocalMutation, useLocalQuery } from '../queries.js';
import { prefetchRulebook } from '../rulebooks/rulebookList.js';
import { useRuntime } from '../runtime.js';
import { useUndoableRemoval } from './useUndoableRemoval.js';

export const useCollection = () => useLocalQuery(['collection'], listCollectionItems);

/** Queries the size of the collection and its newest `limit` items. */
export const useCollectionPreview = (limit) =>
  useLocalQuery(['collectionPreview', limit], async (connection) => ({
    itemCount: await countCollectionItems(connection),
    items: await listCollectionItems(connection, limit),
  }));

export const useCollectionItem = (gameId) =>
  useLocalQuery(['collectionItem', gameId], (connection) => findCollectionItem(connection, gameId));

/** Returns a mutation of a game. Its result is false when the game was already owned. */
export function useAddToCollection() {
  const runtime = useRuntime();
  const { clock } = runtime.services;

  async function addGame(connection, game) {
    if (await findCollectionItem(connection, game.id)) return false;
    await saveGameSummaries(connection, [game]);
    await saveCollectionItems(connection, [
      { gameId: game.id, addedAt: clock.now().toISOString() },
    ]);
    return true;
  }

  return useLocalMutation(addGame, {
    onSuccess: (_isAdded, game) => prefetchRulebook(runtime, game.id),
  });
}

/** Returns a mutation of a game id. */
export function useRemoveFromCollection() {
  const { t } = useTranslation();
  return useUndoableRemoval({
    findItem: findCollectionItem,
    deleteItem: deleteCollectionItem,
    saveItems: saveCollectionItems,
    message: t('collection.removed'),
  });
}

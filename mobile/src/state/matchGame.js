import { useMutation } from '@tanstack/react-query';
import { readMergedWishlistItem, replaceGame } from '../db/replaceGame.js';
import { getConversationStore } from './ask/conversation.js';
import { getSelectedGameStore } from './ask/selectedGame.js';
import { getPlayFilterStore } from './plays/plays.js';
import { getRoomStore } from './rooms/roomStore.js';
import { listOwnRulebooks } from './rulebooks/mutations.js';
import { getRulebookPreferencesStore } from './rulebooks/preferences.js';
import { refreshRulebooks } from './rulebooks/rulebookList.js';
import { useRuntime } from './runtime.js';
import { getLocalCounter } from './table/counter.js';
import { getSetupStore } from './table/setup.js';

async function moveRulebooks(runtime, sourceId, targetId) {
  for (const rulebook of await listOwnRulebooks(runtime, sourceId)) {
    await runtime.api.updateRulebook({
      path: { rulebookId: rulebook.id },
      body: { gameId: targetId },
    });
  }
}

/** Moves the references that stores hold, which no foreign key covers. */
function moveStoreReferences(runtime, sourceId, targetId) {
  const moveReference = (item) =>
    item?.gameId === sourceId ? { ...item, gameId: targetId } : item;

  for (const getStore of [getPlayFilterStore, getSelectedGameStore, getSetupStore]) {
    getStore(runtime).setState(moveReference);
  }
  for (const store of [getLocalCounter(runtime).store, getRoomStore(runtime)]) {
    store.setState(({ session }) => ({ session: moveReference(session) }));
  }
  getConversationStore(runtime).setState(({ questions }) => ({
    questions: questions.map(moveReference),
  }));
  getRulebookPreferencesStore(runtime).setState(({ excludedIdsByGame, savedRulebooks }) => {
    const { [sourceId]: sourceIds = [], [targetId]: targetIds = [], ...others } = excludedIdsByGame;
    return {
      excludedIdsByGame: { ...others, [targetId]: [...targetIds, ...sourceIds] },
      savedRulebooks: savedRulebooks.map(moveReference),
    };
  });
}

/**
 * Replaces the game `sourceId`, which was added by name, with the catalogue's `targetGame`. The
 * rulebooks move first: after a failure the source game still exists, and a retry moves the rest.
 */
export async function matchGame(runtime, { sourceId, targetGame }) {
  const { database, services } = runtime;
  // Notes that cannot be merged are refused before anything has moved.
  await database.read((connection) => readMergedWishlistItem(connection, sourceId, targetGame.id));
  await moveRulebooks(runtime, sourceId, targetGame.id);
  await database.write((connection) =>
    replaceGame(connection, { sourceId, targetGame, now: services.clock.now() }),
  );
  moveStoreReferences(runtime, sourceId, targetGame.id);
  refreshRulebooks(runtime, targetGame.id);
}

/** Returns a mutation of the target game. `onMatched(targetGame)` runs even after an unmount. */
export function useMatchGame(sourceId, onMatched) {
  const runtime = useRuntime();
  return useMutation({
    mutationFn: (targetGame) => matchGame(runtime, { sourceId, targetGame }),
    onSuccess: (_result, targetGame) => onMatched(targetGame),
    meta: { isErrorHandled: true },
  });
}

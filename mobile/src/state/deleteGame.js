import { useMutation } from '@tanstack/react-query';
import { deleteGame, isGameUnused } from '../db/games.js';
import { throwIfOffline, useLocalQuery } from './queries.js';
import { listOwnRulebooks, removeRulebook } from './rulebooks/mutations.js';
import { useRuntime } from './runtime.js';

/** Reports whether no play, question or list refers to a game. Undefined while that is read. */
export const useIsGameUnused = (gameId) =>
  useLocalQuery(['isGameUnused', gameId], (connection) => isGameUnused(connection, gameId)).data;

/** The rulebooks go first: without the game's page, the user could not reach them on the server. */
async function deleteCustomGame(runtime, gameId) {
  throwIfOffline();
  for (const rulebook of await listOwnRulebooks(runtime, gameId)) {
    await removeRulebook(runtime, rulebook.id);
  }
  await runtime.database.write((connection) => deleteGame(connection, gameId));
}

/** Returns a mutation that deletes an unused custom game. `onDeleted` runs even after an unmount. */
export function useDeleteCustomGame(gameId, onDeleted) {
  const runtime = useRuntime();
  return useMutation({
    mutationFn: () => deleteCustomGame(runtime, gameId),
    onSuccess: () => onDeleted(),
  });
}

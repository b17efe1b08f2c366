import {
  deletePlayer,
  listPlayers,
  mergePlayers,
  savePlayers,
  setOwnPlayer,
} from '../../db/plays/players.js';
import { useLocalMutation, useLocalQuery } from '../queries.js';
import { useRuntime, useServices } from '../runtime.js';
import { getPlayFilterStore } from './plays.js';

export const usePlayers = (options) => useLocalQuery(['players'], listPlayers, options);

export function useRenamePlayer(player) {
  const { clock } = useServices();
  return useLocalMutation((connection, name) =>
    savePlayers(connection, [{ ...player, name, updatedAt: clock.now().toISOString() }]),
  );
}

export function useSetOwnPlayer() {
  const { clock } = useServices();
  return useLocalMutation((connection, playerId) =>
    setOwnPlayer(connection, playerId, clock.now()),
  );
}

/** Returns a mutation of `{ sourceId, targetId }`. The Log's player filter follows the plays. */
export function useMergePlayers() {
  const { clock } = useServices();
  const filterStore = getPlayFilterStore(useRuntime());
  return useLocalMutation(
    (connection, playerIds) => mergePlayers(connection, playerIds, clock.now()),
    {
      onSuccess(_result, { sourceId, targetId }) {
        if (filterStore.getState().playerId === sourceId)
          filterStore.setState({ playerId: targetId });
      },
    },
  );
}

export const useDeletePlayer = () => useLocalMutation(deletePlayer);

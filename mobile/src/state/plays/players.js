import {
  deletePlayer,
  listPlayers,
  mergePlayers,
  savePlayers,
  setOwnPlayer,
} from '../../db/plays/players.js';
import { useLocalMutation, useLocalQuery } from '../queries.js';
import { useServices } from '../runtime.js';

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

export function useMergePlayers() {
  const { clock } = useServices();
  return useLocalMutation((connection, playerIds) =>
    mergePlayers(connection, playerIds, clock.now()),
  );
}

export const useDeletePlayer = () => useLocalMutation(deletePlayer);

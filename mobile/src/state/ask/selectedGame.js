import { findGame, listRecentGames } from '../../db/games.js';
import { useLocalQuery } from '../queries.js';
import { useRuntime } from '../runtime.js';
import { definePersistentStore, useStoreState } from '../stores.js';

export const getSelectedGameStore = definePersistentStore('askSelection', { gameId: null });

/** Queries the game that the Ask tab is about: the chosen one, or else the most recent one. */
export function useSelectedGame() {
  const gameId = useStoreState(getSelectedGameStore, (selection) => selection.gameId);
  return useLocalQuery(['selectedGame', gameId], async (connection) => {
    const [recentGame = null] = await listRecentGames(connection, 1);
    return (await findGame(connection, gameId)) ?? recentGame;
  });
}

/** Returns `selectGame(game)` for a stored game. */
export function useSelectGame() {
  const store = getSelectedGameStore(useRuntime());
  return (game) => store.setState({ gameId: game.id });
}

import { router } from 'expo-router';
import { useSaveGameSummary } from '../../state/games.js';

export const navigateToGame = (gameId) => router.navigate(`/game/${gameId}`);

/** Returns `openGame(game)`. It stores the game first, so its page opens at once, offline too. */
export function useOpenGame() {
  const { mutate: saveGame } = useSaveGameSummary();
  return (game) => saveGame(game, { onSettled: () => navigateToGame(game.id) });
}

import { router } from 'expo-router';
import { useSaveGameSummary } from '../../state/games.js';
import { useOpenDetail } from '../panes/detailNavigation.js';

export const navigateToGame = (gameId) => router.navigate(`/game/${gameId}`);

/** Returns `openGame(game)`. It stores the game first, so its page opens at once, offline too. */
export function useOpenGame() {
  const { mutate: saveGame, isPending } = useSaveGameSummary();
  const showGame = useOpenDetail('game', navigateToGame);
  return function openGame(game) {
    if (!isPending) saveGame(game, { onSettled: () => showGame(game.id) });
  };
}

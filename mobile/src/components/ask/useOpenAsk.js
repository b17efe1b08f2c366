import { router } from 'expo-router';
import { useSelectGame } from '../../state/ask/selectedGame.js';
import { useSaveRecentGame } from '../../state/games.js';

/** Returns `openAsk(game)`, which opens the conversation above the current screen. */
export function useOpenAsk() {
  const saveRecentGame = useSaveRecentGame();
  const selectGame = useSelectGame();

  function openAskForStoredGame(_result, game) {
    selectGame(game);
    router.navigate('/ask');
  }

  return (game) =>
    game
      ? saveRecentGame.mutate(game, { onSuccess: openAskForStoredGame })
      : router.navigate('/ask');
}

import { useMusicPlayer } from '../../state/music/player.js';
import { getMusicStore } from '../../state/music/stores.js';
import { useRuntime } from '../../state/runtime.js';
import { useSheet } from '../ui/useSheet.js';

/** Controls one MusicSheet, on which `props` is spread. */
export function useMusicSheet() {
  const store = getMusicStore(useRuntime());
  const player = useMusicPlayer();
  const playerSheet = useSheet();
  const gamePicker = useSheet();

  /** Plays the music of `game` and opens the player. */
  function playGame(game) {
    player.playGame(game);
    playerSheet.open();
  }

  /** Opens the player. Starts `defaultGame` unless music is playing, and asks if there is no game. */
  function open(defaultGame) {
    const { game, isPlaying } = store.getState();
    if (defaultGame && !isPlaying) playGame(defaultGame);
    else if (game) playerSheet.open();
    else gamePicker.open();
  }

  return { open, playGame, props: { playerSheet, gamePicker, onSelectGame: playGame } };
}

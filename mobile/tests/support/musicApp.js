import { getMusicPlayer } from '../../src/state/music/player.js';
import { getMusicStore } from '../../src/state/music/stores.js';
import { buildGame } from './builders.js';
import { handleSoundtrackRequest, SOUNDTRACK_ROUTE } from './musicBuilders.js';
import { createTestRuntime } from './testRuntime.js';

/** Starts Backgammon's music on fake timers. Takes the options of createTestRuntime. */
export async function startMusic({ soundtrack = handleSoundtrackRequest, ...options } = {}) {
  const app = await createTestRuntime({ ...options, routes: { [SOUNDTRACK_ROUTE]: soundtrack } });
  const player = getMusicPlayer(app.runtime);
  player.playGame(buildGame());
  await jest.advanceTimersByTimeAsync(0);
  return {
    ...app,
    player,
    audio: app.services.audio,
    getMusic: getMusicStore(app.runtime).getState,
  };
}

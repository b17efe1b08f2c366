import { DEFAULT_MOOD } from '../../lib/music.js';
import { useRuntime } from '../runtime.js';
import { definePersistentStore, defineStore, useStoreState } from '../stores.js';

/** The player without a game. With a game, it is loading until it has `trackUri` or `error`. */
export const EMPTY_PLAYBACK = {
  game: null,
  mood: DEFAULT_MOOD,
  soundtrack: null,
  ambienceUri: null,
  trackUri: null,
  error: null,
  isPlaying: false,
  wasPausedInBackground: false,
};

/** `gain` scales both layers. `isPro` does not change while the app is in the background. */
export const getMusicStore = defineStore({
  ...EMPTY_PLAYBACK,
  gain: 1,
  isForeground: true,
  isPro: false,
});

export const getMusicSettingsStore = definePersistentStore('music', { ambiencePercent: 60 });

export const useMusic = (selector) => useStoreState(getMusicStore, selector);

/** Returns `[ambiencePercent, setAmbiencePercent]`. */
export function useAmbiencePercent() {
  const store = getMusicSettingsStore(useRuntime());
  const percent = useStoreState(getMusicSettingsStore, (settings) => settings.ambiencePercent);
  return [percent, (ambiencePercent) => store.setState({ ambiencePercent })];
}

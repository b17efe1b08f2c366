import { DEFAULT_MOOD } from '../../lib/music.js';
import { definePersistentStore, defineStore, useStoreField, useStoreState } from '../stores.js';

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
export const useAmbiencePercent = () => useStoreField(getMusicSettingsStore, 'ambiencePercent');

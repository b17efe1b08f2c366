import { shallow } from 'zustand/shallow';
import { createLayer } from './layer.js';
import { getMusicSettingsStore, getMusicStore } from './stores.js';

function buildLockScreenMetadata(api, { game, soundtrack, ambienceUri, isPro }) {
  if (!isPro || !ambienceUri) return null;
  return {
    title: soundtrack.title,
    artist: game.name,
    ...(game.imageUrl && { artworkUrl: api.resolveUrl(game.imageUrl) }),
  };
}

/** Keeps both layers and the lock screen equal to the stores. See createLayer for `listeners`. */
export function startMixer(runtime, listeners) {
  const musicStore = getMusicStore(runtime);
  const settingsStore = getMusicSettingsStore(runtime);
  const ambience = createLayer(runtime.services.audio, listeners);
  const track = createLayer(runtime.services.audio, listeners);
  let shownMetadata = null;

  function applyStores() {
    const music = musicStore.getState();
    const ambienceVolume = (music.gain * settingsStore.getState().ambiencePercent) / 100;
    // Android suspends timers in the background, where a fade would stall.
    const playback = { isPlaying: music.isPlaying, canFade: music.isForeground };
    ambience.applyState({ ...playback, uri: music.ambienceUri, volume: ambienceVolume });
    track.applyState({ ...playback, uri: music.trackUri, volume: music.gain });

    // The controls stay active between two games: iOS duplicates their handlers on reactivation.
    const isChangingGame = music.game && !music.ambienceUri && !music.error;
    if (!isChangingGame) updateLockScreen(music);
  }

  /** The ambience owns the lock screen, because it also plays while a track renders. */
  function updateLockScreen(music) {
    const metadata = buildLockScreenMetadata(runtime.api, music);
    if (!shallow(metadata, shownMetadata)) ambience.setLockScreenMetadata(metadata);
    shownMetadata = metadata;
  }

  musicStore.subscribe(applyStores);
  settingsStore.subscribe(applyStores);
}

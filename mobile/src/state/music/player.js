import { hasActivePro } from '../../lib/entitlement.js';
import { DEFAULT_MOOD, listAudioPaths } from '../../lib/music.js';
import { memoizePerRuntime, useRuntime } from '../runtime.js';
import { getSessionStore, refreshUser } from '../session.js';
import { loadSoundtrack } from './loading.js';
import { startMixer } from './mixer.js';
import { EMPTY_PLAYBACK, getMusicStore } from './stores.js';

/** The commands and tier rules of the music. They change the store, which the mixer follows. */
function createMusicPlayer(runtime) {
  const { appState, audio, clock, files } = runtime.services;
  const store = getMusicStore(runtime);
  const sessionStore = getSessionStore(runtime);
  let loadController;

  async function loadMood(mood) {
    loadController?.abort();
    loadController = new AbortController();
    const { signal } = loadController;
    const { game } = store.getState();
    store.setState({ mood, trackUri: null, error: null });
    try {
      await audio.applyPlaybackMode();
      await loadSoundtrack(runtime, { game, mood, signal }, (layers) => {
        if (!signal.aborted) store.setState(layers);
      });
    } catch (error) {
      if (!signal.aborted) handleLoadError(error);
    }
  }

  function handleLoadError(error) {
    const { mood, isPlaying, ambienceUri } = store.getState();
    if (error.code === 'proRequired' && mood !== DEFAULT_MOOD) {
      runtime.showError(error);
      refreshUser(runtime);
      loadMood(DEFAULT_MOOD);
    } else {
      store.setState({ error, isPlaying: isPlaying && ambienceUri !== null });
    }
  }

  /** Deletes the files that could not be played, so that a retry downloads them again. */
  function handlePlaybackError(error) {
    const { game, mood, soundtrack } = store.getState();
    if (!soundtrack) return;
    loadController.abort();
    store.setState({ ...EMPTY_PLAYBACK, game, mood, error });
    listAudioPaths(soundtrack).forEach((path) => files.deleteFile(path).catch(runtime.showError));
  }

  function applyEntitlement() {
    const isPro = hasActivePro(sessionStore.getState().user, clock.now());
    store.setState({ isPro });
    if (!isPro && store.getState().mood !== DEFAULT_MOOD) loadMood(DEFAULT_MOOD);
  }

  /** Plays or pauses both layers. A free user's music cannot play in the background. */
  function setIsPlaying(shouldPlay) {
    const { isForeground, isPro } = store.getState();
    const isPlaying = shouldPlay && (isForeground || isPro);
    store.setState({ isPlaying, wasPausedInBackground: shouldPlay && !isPlaying });
  }

  /** Resumes the music, and loads it again after a failure. */
  function resumeMusic() {
    applyEntitlement();
    setIsPlaying(true);
    const { error, mood } = store.getState();
    if (error) loadMood(mood);
  }

  function playGame(game) {
    if (game.id !== store.getState().game?.id) {
      store.setState({ ...EMPTY_PLAYBACK, game });
      loadMood(DEFAULT_MOOD);
    }
    resumeMusic();
  }

  function playMood(mood) {
    if (mood !== store.getState().mood) loadMood(mood);
    resumeMusic();
  }

  function stopMusic() {
    loadController?.abort();
    store.setState(EMPTY_PLAYBACK);
  }

  startMixer(runtime, { onSystemChange: setIsPlaying, onError: handlePlaybackError });
  sessionStore.subscribe(() => {
    if (store.getState().isForeground) applyEntitlement();
  });
  appState.subscribe((isForeground) => {
    store.setState({ isForeground });
    applyEntitlement();
    if (store.getState().isPlaying) setIsPlaying(true);
  });

  return { playGame, playMood, resumeMusic, pauseMusic: () => setIsPlaying(false), stopMusic };
}

export const getMusicPlayer = memoizePerRuntime(createMusicPlayer);

export const useMusicPlayer = () => getMusicPlayer(useRuntime());

const FADE_STEP_MS = 40;
const FADE_IN_MS = 1200;
const VOLUME_CHANGE_MS = 240;

function createFader(applyVolume) {
  let volume = 0;
  let timer;

  function setVolume(nextVolume) {
    clearTimeout(timer);
    volume = nextVolume;
    applyVolume(volume);
  }

  function fadeVolume(targetVolume, durationMs) {
    if (durationMs <= FADE_STEP_MS) {
      setVolume(targetVolume);
      return;
    }
    setVolume(volume + ((targetVolume - volume) * FADE_STEP_MS) / durationMs);
    timer = setTimeout(() => fadeVolume(targetVolume, durationMs - FADE_STEP_MS), FADE_STEP_MS);
  }

  return { setVolume, fadeVolume };
}

/**
 * Creates one looping layer of the music. Its native player is created with its first file.
 * @param {object} audio The `audio` service.
 * @param {object} listeners
 * @param {(isPlaying: boolean) => void} listeners.onSystemChange Called when the system starts or
 *   pauses the layer. The next `applyState` confirms or reverts the change.
 * @param {(error: Error) => void} listeners.onError
 */
export function createLayer(audio, { onSystemChange, onError }) {
  let player;
  let state = { uri: null, isPlaying: false, volume: 0 };
  const fader = createFader((volume) => player.setVolume(volume));

  function handleStatus(isPlaying) {
    if (isPlaying === state.isPlaying) return;
    if (state.uri) {
      state = { ...state, isPlaying };
      onSystemChange(isPlaying);
    } else {
      // The player still holds its last file, which the system resumes after an interruption.
      player.pause();
    }
  }

  /** Makes the player match the arguments. A null `uri` silences the layer. */
  function applyState({ uri, isPlaying, volume, canFade }) {
    const previous = state;
    state = { uri, volume, isPlaying: isPlaying && uri !== null };
    const isNewFile = uri !== previous.uri;
    if (previous.isPlaying && (isNewFile || !isPlaying)) player.pause();
    if (uri === null) return;

    player ??= audio.createLoopPlayer({ onStatus: handleStatus, onError });
    if (isNewFile) player.loadFile(uri);

    const isStarting = isPlaying && (isNewFile || !previous.isPlaying);
    if (!isPlaying || !canFade) {
      fader.setVolume(volume);
    } else if (isStarting) {
      fader.setVolume(0);
      fader.fadeVolume(volume, FADE_IN_MS);
    } else if (volume !== previous.volume) {
      fader.fadeVolume(volume, VOLUME_CHANGE_MS);
    }
    if (isStarting) player.play().catch(() => handleStatus(false));
  }

  return {
    applyState,
    setLockScreenMetadata: (metadata) => player.setLockScreenMetadata(metadata),
  };
}

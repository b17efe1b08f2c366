import { requireOptionalNativeModule } from 'expo';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

const STATUS_INTERVAL_MS = 2000;

// In mobile/modules, for Android only. On iOS, expo-audio pauses when headphones disconnect.
const headphones = requireOptionalNativeModule('Headphones');

/**
 * Creates a player that loops one file.
 * @param {object} listeners
 * @param {(isPlaying: boolean) => void} listeners.onStatus Called periodically, and when the lock
 *   screen, a call or disconnected headphones start or pause the player.
 * @param {(error: Error) => void} listeners.onError
 */
function createLoopPlayer({ onStatus, onError }) {
  // Otherwise a pause deactivates the iOS audio session, which cuts off a spoken answer.
  const options = { keepAudioSessionActive: true, updateInterval: STATUS_INTERVAL_MS };
  const player = createAudioPlayer(null, options);
  let isOnLockScreen = false;

  headphones?.addListener('disconnect', () => player.pause());
  // An event can be older than the latest command, so the state is read from the player.
  player.addListener('playbackStatusUpdate', ({ error }) => {
    if (error) onError(new Error(error));
    else if (player.isLoaded && !player.isBuffering) onStatus(!player.paused);
  });

  return {
    loadFile(uri) {
      player.replace({ uri });
      player.loop = true;
    },

    /** Rejects when iOS refuses the audio session, as it does during a call. */
    play: async () => player.play(),
    pause: () => player.pause(),

    setVolume(volume) {
      player.volume = volume;
    },

    /** @param {{ title: string, artist: string, artworkUrl?: string } | null} metadata */
    setLockScreenMetadata(metadata) {
      const isActive = metadata !== null;
      // iOS adds another set of button handlers with each activation. A loop has no timeline.
      if (isActive !== isOnLockScreen) {
        player.setActiveForLockScreen(isActive, metadata ?? undefined, { isLiveStream: true });
      } else if (isActive) {
        player.updateLockScreenMetadata(metadata);
      }
      isOnLockScreen = isActive;
    },
  };
}

export const audio = {
  createLoopPlayer,

  /**
   * Configures the audio session for playback. The app pauses a free user's music itself, because
   * with `shouldPlayInBackground: false` expo-audio resumes it in the foreground.
   */
  applyPlaybackMode: () =>
    setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'doNotMix',
    }),
};

import { useKeepAwake } from 'expo-keep-awake';

export const keepAwake = {
  /** Keeps the screen on while it is mounted. */
  WakeLock() {
    // Android rejects the release when the activity has already been destroyed.
    useKeepAwake(undefined, { suppressDeactivateWarnings: true });
    return null;
  },
};

import { useStoredGameCompletion } from '../../state/offlineGames.js';
import { useLaunchPhotoSweep } from '../../state/plays/photoFiles.js';
import { useUserRefresh } from '../../state/session.js';

/** Runs the work that lasts as long as the app and belongs to no screen. */
export function AppEffects() {
  useUserRefresh();
  useStoredGameCompletion();
  useLaunchPhotoSweep();
  return null;
}

import { useStoredGameCompletion } from '../../state/offlineGames.js';
import { useLaunchPhotoSweep } from '../../state/plays/photoFiles.js';
import { useRoomConnection } from '../../state/rooms/roomConnection.js';
import { useUserRefresh } from '../../state/session.js';
import { useSyncScheduler } from '../../state/sync/scheduler.js';

/** Runs the work that lasts as long as the app and belongs to no screen. */
export function AppEffects() {
  useUserRefresh();
  useStoredGameCompletion();
  useLaunchPhotoSweep();
  useSyncScheduler();
  useRoomConnection();
  return null;
}

import { useCommunityUpdates } from '../../state/community.js';
import { useStoredGameCompletion } from '../../state/offlineGames.js';
import { useLaunchPhotoSweep } from '../../state/plays/photoFiles.js';
import { useAppIconSync } from '../../state/pro/appIcon.js';
import { useEntitlementCheck } from '../../state/pro/entitlement.js';
import { useRoomConnection } from '../../state/rooms/roomConnection.js';
import { useUserRefresh } from '../../state/session.js';
import { useSyncScheduler } from '../../state/sync/scheduler.js';
import { useSignInPrompt } from '../account/useSignInPrompt.js';

/** Runs the work that lasts as long as the app and belongs to no screen. */
export function AppEffects() {
  const isUserRefreshing = useUserRefresh();
  useSignInPrompt();
  useEntitlementCheck();
  useAppIconSync(isUserRefreshing);
  useCommunityUpdates();
  useStoredGameCompletion();
  useLaunchPhotoSweep();
  useSyncScheduler();
  useRoomConnection();
  return null;
}

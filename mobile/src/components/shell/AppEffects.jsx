import { useStoredGameCompletion } from '../../state/offlineGames.js';
import { useUserRefresh } from '../../state/session.js';

/** Runs the work that lasts as long as the app and belongs to no screen. */
export function AppEffects() {
  useUserRefresh();
  useStoredGameCompletion();
  return null;
}

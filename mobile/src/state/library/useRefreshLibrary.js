import { completeStoredGames } from '../offlineGames.js';
import { throwIfOffline } from '../queries.js';
import { useRuntime } from '../runtime.js';
import { refreshRecords } from '../sync/scheduler.js';

async function refreshLibrary(runtime) {
  throwIfOffline();
  await refreshRecords(runtime);
  await completeStoredGames(runtime);
}

/** Returns the pull-to-refresh action of Collection and Wishlist. A failure shows a toast. */
export function useRefreshLibrary() {
  const runtime = useRuntime();
  return () => refreshLibrary(runtime).catch(runtime.showError);
}

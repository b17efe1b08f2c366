import { onlineManager } from '@tanstack/react-query';
import debounce from 'lodash.debounce';
import { useEffect } from 'react';
import { clearFailures } from '../../db/sync/account.js';
import { findNextRetryTime, listDueTransfers } from '../../db/sync/photos.js';
import { listSendableRecords, listStagedRecords } from '../../db/sync/trackedRecords.js';
import { computeRetryDelay } from '../../lib/sync/backoff.js';
import { useRuntime } from '../runtime.js';
import { getSessionStore } from '../session.js';
import { useStoreState } from '../stores.js';
import { runFullSync, runPhotoSync, runRecordSync, selectAccount } from './runs.js';

const EDIT_DELAY_MS = 30_000;
const MAX_EDIT_DELAY_MS = 120_000;

/** The sync store has the error, and the backup status shows it. */
const ignoreReportedError = () => {};

const retryFailures = ({ database }) => database.write(clearFailures, { isSilent: true });

/** Syncs records and photos, including those that have failed. Throws when the run fails. */
export async function syncNow(runtime) {
  await retryFailures(runtime);
  await runFullSync(runtime);
}

/** Does what syncNow does, but returns without waiting for photos. For pull to refresh. */
export async function refreshRecords(runtime) {
  await retryFailures(runtime);
  await runRecordSync(runtime);
  runPhotoSync(runtime).catch(ignoreReportedError);
}

async function hasDueWork(connection, now) {
  const workItems = [
    ...(await listSendableRecords(connection, 1)),
    ...(await listStagedRecords(connection)),
    ...(await listDueTransfers(connection, now)),
  ];
  return workItems.length > 0;
}

/**
 * Syncs at once, on returning to the foreground, on reconnecting and after edits, and retries a
 * failure with backoff. Returns the function that stops it.
 */
export function startSyncScheduler(runtime) {
  const { database, services, showError } = runtime;
  let failureCount = 0;
  let retryTimer;
  let isStopped = false;

  /** Returns the delay until the next attempt, or null when none is needed. */
  async function attemptSync() {
    try {
      await runFullSync(runtime);
      const retryAt = await database.read(findNextRetryTime);
      failureCount = 0;
      return retryAt && retryAt - services.clock.now();
    } catch (error) {
      if (error.code === 'offline') return null;
      failureCount += 1;
      return computeRetryDelay(failureCount, services.random);
    }
  }

  async function requestSync() {
    const delayMs = await attemptSync();
    clearTimeout(retryTimer);
    if (delayMs !== null && !isStopped) retryTimer = setTimeout(requestSync, delayMs);
  }

  const syncEdits = debounce(
    () =>
      database
        .read((connection) => hasDueWork(connection, services.clock.now()))
        .then((isDue) => isDue && requestSync(), showError),
    EDIT_DELAY_MS,
    { maxWait: MAX_EDIT_DELAY_MS },
  );

  const subscriptions = [
    database.subscribe(syncEdits),
    onlineManager.subscribe((isOnline) => isOnline && requestSync()),
    // Timers stop in the background, so waiting edits are sent on leaving the app.
    services.appState.subscribe((isForeground) =>
      isForeground ? requestSync() : syncEdits.flush(),
    ),
  ];
  retryFailures(runtime).then(requestSync, showError);

  return () => {
    isStopped = true;
    subscriptions.forEach((unsubscribe) => unsubscribe());
    syncEdits.cancel();
    clearTimeout(retryTimer);
  };
}

export const useAccountId = () =>
  useStoreState(getSessionStore, (session) => selectAccount(session)?.id ?? null);

/** Runs the scheduler, anew for each account, and the background task while one is signed in. */
export function useSyncScheduler() {
  const runtime = useRuntime();
  const accountId = useAccountId();
  useEffect(() => {
    runtime.services.backgroundTask.setEnabled(accountId !== null).catch(runtime.showError);
    return startSyncScheduler(runtime);
  }, [runtime, accountId]);
}

import { useMutation } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import {
  listConflicts,
  listPendingRecords,
  readBackupSummary,
  readRecordStatuses,
} from '../../db/sync/status.js';
import { getPhotoPath } from '../../lib/plays/playRecord.js';
import { findSyncBlocker } from '../../lib/sync/backupState.js';
import { resolveConflict } from '../../sync/conflicts.js';
import { useIsOnline, useLocalMutation, useLocalQuery } from '../queries.js';
import { useRuntime } from '../runtime.js';
import { useStoreState } from '../stores.js';
import { getSyncStore } from './runs.js';
import { syncNow, useAccountId } from './scheduler.js';

const MAX_LISTED_CONFLICT_COUNT = 20;
const MAX_LISTED_PENDING_COUNT = 50;

export const useSyncError = () => useStoreState(getSyncStore, (state) => state.error);

export const useIsSyncing = () => useStoreState(getSyncStore, (state) => state.activeRunCount > 0);

export const useSyncBlocker = () =>
  findSyncBlocker({
    isSignedIn: useAccountId() !== null,
    isOnline: useIsOnline(),
    error: useSyncError(),
  });

export const useBackupSummary = () => useLocalQuery(['backupSummary'], readBackupSummary);

export const useBackupDetails = () =>
  useLocalQuery(['backupDetails'], async (connection) => ({
    summary: await readBackupSummary(connection),
    conflicts: await listConflicts(connection, MAX_LISTED_CONFLICT_COUNT),
    pendingRecords: await listPendingRecords(connection, MAX_LISTED_PENDING_COUNT),
  }));

/** Returns a record's `{ syncState, errorCode }` once known. Records of a type share one query. */
export const useRecordStatus = (type, id) =>
  useLocalQuery(['recordStatuses', type], (connection) => readRecordStatuses(connection, type), {
    select: ({ statusesById, defaultStatus }) => statusesById[id] ?? defaultStatus,
  }).data;

/** Returns the mutation behind "Back up now". The backup status shows its error. */
export function useSyncNow() {
  const runtime = useRuntime();
  return useMutation({ mutationFn: () => syncNow(runtime), meta: { isErrorHandled: true } });
}

export const useResolveConflict = (conflict) =>
  useLocalMutation((connection, choice) => resolveConflict(connection, conflict, choice));

/** Returns the URI of a photo's file, or null until it has been downloaded. */
export function usePhotoUri(photoId) {
  const { database, services } = useRuntime();
  const path = getPhotoPath(photoId);
  const hasFile = useSyncExternalStore(database.subscribe, () => services.files.hasFile(path));
  return hasFile ? services.files.getUri(path) : null;
}

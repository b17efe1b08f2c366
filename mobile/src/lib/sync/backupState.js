/**
 * Returns what keeps every record from being backed up, or null.
 * @returns {'signedOut' | 'offline' | 'failed' | null}
 */
export function findSyncBlocker({ isSignedIn, isOnline, error }) {
  if (!isSignedIn) return 'signedOut';
  if (!isOnline) return 'offline';
  return error && error.code !== 'offline' ? 'failed' : null;
}

/** Returns the one state that describes the whole backup, the most urgent first. */
export function getBackupState({ conflictCount, failedCount, unsentCount }, blocker) {
  if (blocker) return blocker;
  if (conflictCount > 0) return 'conflict';
  if (failedCount > 0) return 'refused';
  return unsentCount > 0 ? 'pendingUpload' : 'synced';
}

/** Returns a record's syncState or, for a pending record that cannot be sent, the reason. */
export function getRecordState({ syncState, errorCode }, blocker) {
  if (syncState !== 'pendingUpload' && syncState !== 'pendingDelete') return syncState;
  return blocker ?? (errorCode ? 'refused' : syncState);
}

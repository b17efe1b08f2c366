import { haveSameContent } from './differences.js';

/**
 * What the device knows of one record's relation to the server.
 * @typedef {object} TrackedRecord
 * @property {import('../../api/generated/types.gen.js').RecordType} type
 * @property {string} id
 * @property {number} version The last version seen, or 0.
 * @property {boolean} isOnServer False when that version is a tombstone, or there is none.
 * @property {boolean} isDirty The record has an edit that no staged change includes.
 * @property {import('../../api/generated/types.gen.js').SyncChange | null} stagedChange Sent
 *   unaltered until its result arrives.
 * @property {string | null} errorCode Why the server refused the last change.
 * @property {{ data?: object } | null} deviceConflict Another device's different version.
 * @property {{ data?: object } | null} communityConflict BoardGameGeek's different version.
 */

const UNTRACKED_RECORD = { version: 0, isOnServer: false, isDirty: false, stagedChange: null };

/** Returns `tracked` after the server's `result` for its staged change. */
export function applyResult(tracked, { version, error }) {
  if (error) {
    // A later edit may have removed the cause, so it gets an attempt of its own.
    const errorCode = tracked.isDirty ? null : error.code;
    return { ...tracked, stagedChange: null, isDirty: true, errorCode };
  }
  const isOnServer = Boolean(tracked.stagedChange.data);
  return { ...tracked, stagedChange: null, version, isOnServer };
}

function hasLocalChange(tracked, localData) {
  const isStillDeleted = localData === null && !tracked.isOnServer && tracked.version > 0;
  return tracked.isDirty && !isStillDeleted;
}

function hasRemoteChange(tracked, remote) {
  const isStillDeleted = !remote.data && !tracked.isOnServer;
  return remote.editVersion > tracked.version && !isStillDeleted;
}

/**
 * Decides what a newer version from the server does to the local record.
 * @param {import('../../api/generated/types.gen.js').SyncRecord} remote
 * @param {TrackedRecord} [tracked]
 * @param {object | null} [localData] Null for a deleted record. Read only if `tracked.isDirty`.
 * @returns {{ tracked: TrackedRecord, data?: object | null }} `data` is to be stored: null
 *   deletes the local record, and undefined leaves it as it is.
 */
export function reconcileRecord(remote, tracked = UNTRACKED_RECORD, localData = null) {
  const { type, id, version, data = null, communityConflict = null } = remote;
  const rebased = {
    ...tracked,
    type,
    id,
    version,
    communityConflict,
    isOnServer: data !== null,
    errorCode: null,
    deviceConflict: null,
  };

  if (!hasLocalChange(tracked, localData)) return { tracked: { ...rebased, isDirty: false }, data };
  if (haveSameContent(type, [localData, data])) {
    // A play that lost its remoteId would be uploaded to BoardGameGeek a second time.
    const isRemoteIdUnsent = Boolean(localData?.remoteId) && !data.remoteId;
    if (isRemoteIdUnsent) return { tracked: rebased };
    return { tracked: { ...rebased, isDirty: false }, data };
  }

  const isConflict = Boolean(tracked.deviceConflict) || hasRemoteChange(tracked, remote);
  return {
    tracked: isConflict ? { ...rebased, deviceConflict: { data } } : rebased,
    data: localData && data?.remoteId ? { ...localData, remoteId: data.remoteId } : undefined,
  };
}

import { mergePlayers } from '../db/plays/players.js';
import { saveCursor } from '../db/sync/account.js';
import { deleteRemovedPhotos, savePhotoRecords } from '../db/sync/photos.js';
import {
  addLocalData,
  RECORD_TYPES,
  REFERENCED_TYPES,
  storeRecordData,
} from '../db/sync/recordData.js';
import {
  listDuplicatePlayers,
  listUndeletedRecords,
  readTrackedRecords,
  saveTrackedRecords,
} from '../db/sync/trackedRecords.js';
import { applyResult, reconcileRecord } from '../lib/sync/reconcile.js';

/** Applies the server's records of one `type`, and returns the ids that are new to this device. */
async function applyRemoteRecords(connection, type, remoteRecords) {
  const ids = remoteRecords.map((record) => record.id);
  const trackedRecords = await readTrackedRecords(connection, type, ids);
  const dirtyRecords = await addLocalData(
    connection,
    trackedRecords.filter((record) => record.isDirty),
  );
  const trackedById = new Map(trackedRecords.map((record) => [record.id, record]));
  const localDataById = new Map(dirtyRecords.map((record) => [record.id, record.localData]));

  const outcomes = remoteRecords
    .filter(({ id, version }) => version > (trackedById.get(id)?.version ?? 0))
    .map((remote) =>
      reconcileRecord(remote, trackedById.get(remote.id), localDataById.get(remote.id)),
    );
  const replacements = outcomes
    .filter(({ data }) => data !== undefined)
    .map(({ tracked, data }) => ({ id: tracked.id, data }));
  await storeRecordData(connection, type, replacements);
  await saveTrackedRecords(
    connection,
    outcomes.map(({ tracked }) => tracked),
  );
  return ids.filter((id) => !trackedById.has(id));
}

/** A player who was added here and on another device, under one name, is one person. */
async function mergeDuplicatePlayers(connection, newPlayerIds, now) {
  for (const playerIds of await listDuplicatePlayers(connection, newPlayerIds)) {
    await mergePlayers(connection, playerIds, now);
  }
}

/**
 * Deletes the players and games whose tombstone arrived before the edits that released them.
 * One that is still in use is sent to the server again.
 */
async function completeDeletions(connection, type) {
  const records = await listUndeletedRecords(connection, type);
  if (records.length === 0) return;
  await storeRecordData(
    connection,
    type,
    records.map(({ id }) => ({ id, data: null })),
  );
  const usedRecords = await listUndeletedRecords(connection, type);
  await saveTrackedRecords(
    connection,
    usedRecords.map((record) => ({ ...record, isDirty: true })),
  );
}

/**
 * Stores the reply to a request with the changes of `stagedRecords`. Call it in a transaction.
 * @param {import('../api/generated/types.gen.js').SyncReply} reply
 */
export async function applyReply(connection, stagedRecords, reply, now) {
  const selectRecords = (type) => reply.records.filter((record) => record.type === type);

  await saveTrackedRecords(
    connection,
    stagedRecords.map((record, index) => applyResult(record, reply.results[index])),
  );
  for (const type of RECORD_TYPES) {
    const records = selectRecords(type);
    if (records.length === 0) continue;
    const newIds = await applyRemoteRecords(connection, type, records);
    if (type === 'player') await mergeDuplicatePlayers(connection, newIds, now);
  }
  await savePhotoRecords(connection, selectRecords('photo'));
  await deleteRemovedPhotos(connection);
  if (!reply.hasMore) {
    for (const type of REFERENCED_TYPES) await completeDeletions(connection, type);
  }
  await saveCursor(connection, reply, now);
}

import { deleteRemovedPhotos } from '../db/sync/photos.js';
import { addLocalData, storeRecordData } from '../db/sync/recordData.js';
import { readTrackedRecords, saveTrackedRecords } from '../db/sync/trackedRecords.js';
import { CodedError } from '../lib/CodedError.js';
import { haveSameContent } from '../lib/sync/differences.js';

/**
 * Keeps, as a conflict, a version that arrived while a form was open, which saving the form would
 * overwrite unseen. Call it in the form's transaction, before the save.
 * @param {object | null} openedData The record as it was when the form opened.
 */
export async function preserveConcurrentEdit(connection, { type, id }, openedData) {
  const records = await addLocalData(connection, await readTrackedRecords(connection, type, [id]));
  const conflictedRecords = records
    .filter(({ isDirty, stagedChange }) => !isDirty && !stagedChange)
    .filter(({ localData }) => !haveSameContent(type, [openedData, localData]))
    .map(({ localData, ...tracked }) => ({ ...tracked, deviceConflict: { data: localData } }));
  await saveTrackedRecords(connection, conflictedRecords);
}

/**
 * Applies the user's choice between the two versions of a conflict. Call it in a transaction.
 * @param {{ type: string, id: string, version: number }} conflict As the user saw it.
 * @param {'local' | 'other'} choice
 * @throws An error with the code `conflictChanged` when a newer version has arrived since.
 */
export async function resolveConflict(connection, { type, id, version }, choice) {
  const [tracked] = await readTrackedRecords(connection, type, [id]);
  const otherVersion = tracked?.deviceConflict ?? tracked?.communityConflict;
  if (!otherVersion || tracked.version !== version) {
    const message = `${type} ${id} has no conflict at version ${version}`;
    throw new CodedError('conflictChanged', message);
  }

  if (choice === 'other') {
    await storeRecordData(connection, type, [{ id, data: otherVersion.data ?? null }]);
  }
  // The server has another device's version already. It learns of either choice against
  // BoardGameGeek's version only from a change.
  const resolution = tracked.deviceConflict
    ? { deviceConflict: null, isDirty: choice === 'local' }
    : { communityConflict: null, isDirty: true };
  await saveTrackedRecords(connection, [{ ...tracked, ...resolution }]);
  await deleteRemovedPhotos(connection);
}

import { addLocalData } from '../db/sync/recordData.js';
import { listSendableRecords, saveTrackedRecords } from '../db/sync/trackedRecords.js';
import { removeNullCharacters } from '../lib/text.js';

const MAX_CHANGE_COUNT = 500;

// In UTF-16 code units, of at most three bytes each. The server accepts 4 MiB.
const MAX_BATCH_LENGTH = 1_000_000;

/**
 * Copies the next batch of local edits into staged changes. A later edit marks its record as dirty
 * again and leaves the staged change as it is. Returns false when there was no edit to send.
 */
export async function stageChanges(connection, createUuid) {
  const records = await listSendableRecords(connection, MAX_CHANGE_COUNT);
  if (records.length === 0) return false;

  const updatedRecords = [];
  let batchLength = 0;
  for (const { localData, ...record } of await addLocalData(connection, records)) {
    const { type, id, version: baseVersion } = record;
    // The server refuses a whole request for one U+0000.
    const json = JSON.stringify(localData, removeNullCharacters);
    if (json.length > MAX_BATCH_LENGTH) {
      updatedRecords.push({ ...record, errorCode: 'requestTooLarge' });
      continue;
    }
    batchLength += json.length;
    if (batchLength > MAX_BATCH_LENGTH) break;
    const data = JSON.parse(json) ?? undefined;
    const stagedChange = { changeId: createUuid(), type, id, baseVersion, data };
    updatedRecords.push({ ...record, isDirty: false, stagedChange });
  }
  await saveTrackedRecords(connection, updatedRecords);
  return true;
}

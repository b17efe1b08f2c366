import { findGame } from '../games.js';
import { readSyncAccount } from './account.js';
import { IS_PLAY_SYNCED, NEEDS_DOWNLOAD, NEEDS_UPLOAD, PLAY_PHOTO_STATES } from './photos.js';
import { addLocalData, IS_STORED } from './recordData.js';
import { listConflictedRecords } from './trackedRecords.js';

/** `type`, `id`, `syncState` and `errorCode` of each record that isn't wholly on the server. */
const UNSYNCED_RECORDS = `(
  SELECT type, id, errorCode,
    CASE WHEN hasConflict THEN 'conflict' WHEN ${IS_STORED} THEN 'pendingUpload'
      ELSE 'pendingDelete' END AS syncState
  FROM syncRecords WHERE isUnsynced = 1
  UNION ALL
  SELECT 'play', playId, max(errorCode), 'pendingUpload' FROM ${PLAY_PHOTO_STATES}
  WHERE ${NEEDS_UPLOAD} AND ${IS_PLAY_SYNCED} GROUP BY playId
)`;

/** Returns the sync account with its counts. `unsentCount` includes conflicts and failures. */
export async function readBackupSummary(connection) {
  const counts = await connection.getFirstAsync(
    `SELECT count(*) AS unsentCount,
       count(*) FILTER (WHERE syncState = 'conflict') AS conflictCount,
       count(errorCode) AS failedCount,
       (SELECT count(*) FROM ${PLAY_PHOTO_STATES} WHERE ${NEEDS_DOWNLOAD}) AS downloadCount
     FROM ${UNSYNCED_RECORDS}`,
  );
  return { ...(await readSyncAccount(connection)), ...counts };
}

/**
 * Returns the `{ syncState, errorCode }` of the records of `type`: `statusesById` has those that
 * await the server, and all others have `defaultStatus`.
 */
export async function readRecordStatuses(connection, type) {
  const { ownerId } = await readSyncAccount(connection);
  if (!ownerId) return { defaultStatus: { syncState: 'local' }, statusesById: {} };
  const rows = await connection.getAllAsync(
    `SELECT id, syncState, errorCode FROM ${UNSYNCED_RECORDS} WHERE type = ?`,
    [type],
  );
  return {
    defaultStatus: { syncState: 'synced' },
    statusesById: Object.fromEntries(rows.map(({ id, ...status }) => [id, status])),
  };
}

async function addGames(connection, records) {
  const recordsWithGames = [];
  for (const record of records) {
    // The id of a game, a collection item or a wishlist item is a game's id.
    const gameId = record.localData?.gameId ?? record.otherData?.gameId ?? record.id;
    recordsWithGames.push({ ...record, game: await findGame(connection, gameId) });
  }
  return recordsWithGames;
}

/** Lists pending records, failed ones first, with `localData` and `game`. Either may be null. */
export async function listPendingRecords(connection, limit) {
  const records = await connection.getAllAsync(
    `SELECT * FROM ${UNSYNCED_RECORDS} WHERE syncState <> 'conflict'
     ORDER BY errorCode IS NULL, type <> 'play', type, id LIMIT ?`,
    [limit],
  );
  return addGames(connection, await addLocalData(connection, records));
}

/** Lists conflicts with `game`, `localData`, and the `otherData` of their `source`. */
export async function listConflicts(connection, limit) {
  const records = await listConflictedRecords(connection, limit);
  const conflicts = records.map(({ type, id, version, deviceConflict, communityConflict }) => ({
    type,
    id,
    version,
    source: deviceConflict ? 'device' : 'community',
    otherData: (deviceConflict ?? communityConflict).data ?? null,
  }));
  return addGames(connection, await addLocalData(connection, conflicts));
}

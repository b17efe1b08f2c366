import { findGame } from '../games.js';
import { readSyncAccount } from './account.js';
import { IS_PLAY_SYNCED, NEEDS_DOWNLOAD, NEEDS_UPLOAD, PLAY_PHOTO_STATES } from './photos.js';
import { addLocalData, IS_STORED, RECORD_TYPES } from './recordData.js';
import { listConflictedRecords } from './trackedRecords.js';

const PENDING_STATUS = { syncState: 'pendingUpload', errorCode: null };
const SELECT_STATUSES = 'SELECT type, id, errorCode, hasConflict FROM syncRecords';

/** The plays that are on the server, apart from one of their photos. */
const PLAYS_WITH_UNSENT_PHOTOS = `
  SELECT 'play' AS type, playId AS id, max(errorCode) AS errorCode, false AS hasConflict
  FROM ${PLAY_PHOTO_STATES} WHERE ${NEEDS_UPLOAD} AND ${IS_PLAY_SYNCED} GROUP BY playId`;

/** Returns the sync account with its counts. `unsentCount` includes conflicts and failures. */
export async function readBackupSummary(connection) {
  // Each count reads a partial index of its own, and no table row.
  const counts = await connection.getFirstAsync(
    `SELECT
       count(*) + (SELECT count(*) FROM syncRecords WHERE isUnsynced = 1) AS unsentCount,
       count(errorCode) + (SELECT count(*) FROM syncRecords WHERE errorCode IS NOT NULL) AS failedCount,
       (SELECT count(*) FROM syncRecords WHERE hasConflict = 1) AS conflictCount,
       (SELECT count(*) FROM ${PLAY_PHOTO_STATES} WHERE ${NEEDS_DOWNLOAD}) AS downloadCount
     FROM (${PLAYS_WITH_UNSENT_PHOTOS})`,
  );
  return { ...(await readSyncAccount(connection)), ...counts };
}

/**
 * Returns the `{ syncState, errorCode }` of the stored records of `type`: `statusesById` has those
 * that await the server, and all others have `defaultStatus`.
 */
export async function readRecordStatuses(connection, type) {
  const { ownerId } = await readSyncAccount(connection);
  if (!ownerId) return { defaultStatus: { syncState: 'local' }, statusesById: {} };
  // After an import every play is pending, so rows are read only for the few that differ.
  const { pendingIds } = await connection.getFirstAsync(
    'SELECT json_group_array(id) AS pendingIds FROM syncRecords WHERE isUnsynced = 1 AND type = ?',
    [type],
  );
  const rows = await connection.getAllAsync(
    `${SELECT_STATUSES} WHERE hasConflict = 1
     UNION ALL ${SELECT_STATUSES} WHERE errorCode IS NOT NULL
     UNION ALL ${PLAYS_WITH_UNSENT_PHOTOS}`,
  );

  const statusesById = {};
  for (const id of JSON.parse(pendingIds)) statusesById[id] = PENDING_STATUS;
  for (const { id, errorCode, hasConflict } of rows.filter((row) => row.type === type)) {
    statusesById[id] = { syncState: hasConflict ? 'conflict' : 'pendingUpload', errorCode };
  }
  return { defaultStatus: { syncState: 'synced' }, statusesById };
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
  // Each source stops at the limit, so the sort is small even after an import.
  const sources = [
    `${SELECT_STATUSES} WHERE errorCode IS NOT NULL AND NOT hasConflict`,
    ...RECORD_TYPES.map(
      (type) => `${SELECT_STATUSES}
        WHERE isUnsynced = 1 AND type = '${type}' AND errorCode IS NULL AND NOT hasConflict`,
    ),
    `${PLAYS_WITH_UNSENT_PHOTOS} ORDER BY max(errorCode) IS NULL`,
  ].map((source) => `SELECT * FROM (${source} LIMIT ?1)`);
  const records = await connection.getAllAsync(
    `SELECT type, id, errorCode, iif(${IS_STORED}, 'pendingUpload', 'pendingDelete') AS syncState
     FROM (
       SELECT * FROM (${sources.join(' UNION ALL ')})
       ORDER BY errorCode IS NULL, type <> 'play', type, id LIMIT ?1
     ) AS syncRecords`,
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

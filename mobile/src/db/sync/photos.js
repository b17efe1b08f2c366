import { IN_JSON_ARRAY } from '../sql.js';
import { upsertRows } from '../upsertRows.js';

/** The photos of stored plays, with the columns of `syncPhotos`. */
export const PLAY_PHOTO_STATES = 'syncPhotos JOIN playPhotos USING (id, playId)';

export const NEEDS_UPLOAD = 'hasFile AND remoteKey IS NULL';
export const NEEDS_DOWNLOAD = 'NOT hasFile AND remoteKey IS NOT NULL';
export const IS_PLAY_SYNCED = `NOT EXISTS (
  SELECT 1 FROM syncRecords WHERE type = 'play' AND syncRecords.id = playId AND isUnsynced
)`;

// The server accepts a photo only at the order that its copy of the play gives it.
const IS_TRANSFERABLE = `((${NEEDS_UPLOAD} AND ${IS_PLAY_SYNCED}) OR (${NEEDS_DOWNLOAD}))`;

/** Lists the uploads, then the downloads, that are not waiting for a retry. Newest come first. */
export const listDueTransfers = (connection, now) =>
  connection.getAllAsync(
    `SELECT id, playId, "order", hasFile, failureCount FROM ${PLAY_PHOTO_STATES}
     WHERE ${IS_TRANSFERABLE} AND retryAt <= ?
     ORDER BY hasFile DESC, failureCount, syncPhotos.rowid DESC`,
    [now.toISOString()],
  );

/** Returns the earliest time at which a failed transfer is due again, or null. */
export async function findNextRetryTime(connection) {
  const { retryAt } = await connection.getFirstAsync(
    `SELECT min(retryAt) AS retryAt FROM ${PLAY_PHOTO_STATES}
     WHERE ${IS_TRANSFERABLE} AND failureCount > 0`,
  );
  return retryAt && new Date(retryAt);
}

export const saveTransferFailure = (connection, { id, errorCode, retryAt }) =>
  connection.runAsync(
    `UPDATE syncPhotos SET failureCount = failureCount + 1, errorCode = ?, retryAt = ?
     WHERE id = ?`,
    [errorCode, retryAt.toISOString(), id],
  );

export const saveFilePresence = (connection, photoId, hasFile) =>
  connection.runAsync(
    `UPDATE syncPhotos SET hasFile = ?, failureCount = 0, retryAt = '', errorCode = NULL
     WHERE id = ?`,
    [Number(hasFile), photoId],
  );

/** Stores which photos the server has, from its records of the type `photo`. */
export async function savePhotoRecords(connection, records) {
  await upsertRows(
    connection,
    { table: 'syncPhotos', columns: ['id', 'playId', 'remoteKey', 'errorCode'] },
    records.filter(({ data }) => data).map(({ id, data }) => ({ id, ...data, errorCode: null })),
  );
  await connection.runAsync(`UPDATE syncPhotos SET remoteKey = NULL WHERE id ${IN_JSON_ARRAY}`, [
    JSON.stringify(records.filter(({ data }) => !data).map(({ id }) => id)),
  ]);
}

/**
 * Stops tracking the photos whose removal the server has acknowledged. One that awaits its download
 * stays, since its record can arrive a page before its play.
 */
export const deleteRemovedPhotos = (connection) =>
  connection.runAsync(
    `DELETE FROM syncPhotos
     WHERE id NOT IN (SELECT id FROM playPhotos) AND NOT (${NEEDS_DOWNLOAD}) AND ${IS_PLAY_SYNCED}`,
  );

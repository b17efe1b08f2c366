import { CUSTOM_GAME_ID_PREFIX } from '../../lib/games.js';

/**
 * @returns {Promise<{ ownerId: string | null, ownerEmail: string | null, cursor: string | null,
 *   lastSyncAt: string | null }>} `ownerId` is null until an account has adopted the records.
 */
export const readSyncAccount = (connection) =>
  connection.getFirstAsync('SELECT ownerId, ownerEmail, cursor, lastSyncAt FROM syncAccount');

/** Makes `user` the owner of the local records, unless they have one. */
export const adoptRecords = (connection, user) =>
  connection.runAsync('UPDATE syncAccount SET ownerId = ?, ownerEmail = ? WHERE ownerId IS NULL', [
    user.id,
    user.email ?? null,
  ]);

/** Stores the cursor of a reply. The last page also sets `lastSyncAt`. */
export const saveCursor = (connection, { cursor, hasMore }, now) =>
  connection.runAsync('UPDATE syncAccount SET cursor = ?, lastSyncAt = coalesce(?, lastSyncAt)', [
    cursor,
    hasMore ? null : now.toISOString(),
  ]);

/** Runs `task()` without marking its writes as local edits. Call it in a transaction. */
export async function runUntracked(connection, task) {
  await connection.runAsync('UPDATE syncAccount SET isTracking = 0');
  await task();
  await connection.runAsync('UPDATE syncAccount SET isTracking = 1');
}

/**
 * Discards all that is known of the server's versions, so that the next sync compares every record.
 * `isOnServer` stays set wherever it may be true, which makes a tombstone there a conflict.
 */
export const resetVersions = (connection) =>
  connection.execAsync(`
    UPDATE syncAccount SET cursor = NULL;
    UPDATE syncRecords SET
      isOnServer = isOnServer OR stagedChange IS NOT NULL OR hasConflict,
      version = 0, isDirty = 1, errorCode = NULL,
      stagedChange = NULL, deviceConflict = NULL, communityConflict = NULL;
    UPDATE syncPhotos SET remoteKey = NULL;
  `);

/** Makes every refused record and failed photo due for another attempt. */
export const clearFailures = (connection) =>
  connection.execAsync(`
    UPDATE syncRecords SET errorCode = NULL WHERE isUnsynced = 1 AND errorCode IS NOT NULL;
    UPDATE syncPhotos SET failureCount = 0, retryAt = '' WHERE failureCount > 0;
  `);

/** Deletes every synced table's rows and their owner, and leaves no tombstones. */
export const deleteOwnedRecords = (connection) =>
  runUntracked(connection, () =>
    connection.execAsync(`
      DELETE FROM plays;
      DELETE FROM players;
      DELETE FROM collectionItems;
      DELETE FROM wishlistItems;
      DELETE FROM questions;
      DELETE FROM games WHERE id LIKE '${CUSTOM_GAME_ID_PREFIX}%';
      UPDATE games SET lastUsedAt = NULL;
      DELETE FROM syncRecords;
      DELETE FROM syncPhotos;
      UPDATE syncAccount SET ownerId = NULL, ownerEmail = NULL, cursor = NULL, lastSyncAt = NULL;
    `),
  );

import { IN_JSON_ARRAY } from '../sql.js';
import { upsertRows } from '../upsertRows.js';
import { IS_STORED, RECORD_TYPES } from './recordData.js';

/** @typedef {import('../../lib/sync/reconcile.js').TrackedRecord} TrackedRecord */

const COLUMNS = [
  'type',
  'id',
  'version',
  'isOnServer',
  'isDirty',
  'stagedChange',
  'errorCode',
  'deviceConflict',
  'communityConflict',
];

const TYPE_INDEX = `CASE type ${RECORD_TYPES.map((type, index) => `WHEN '${type}' THEN ${index}`).join(' ')} END`;

const IS_SENDABLE = 'isUnsynced = 1 AND isDirty AND errorCode IS NULL AND NOT hasConflict';

/** @returns {Promise<TrackedRecord[]>} */
async function selectRecords(connection, clauses, parameters = []) {
  const rows = await connection.getAllAsync(
    `SELECT ${COLUMNS.join()} FROM syncRecords ${clauses}`,
    parameters,
  );
  return rows.map((row) => ({
    ...row,
    isOnServer: Boolean(row.isOnServer),
    isDirty: Boolean(row.isDirty),
    stagedChange: JSON.parse(row.stagedChange),
    deviceConflict: JSON.parse(row.deviceConflict),
    communityConflict: JSON.parse(row.communityConflict),
  }));
}

/** @param {TrackedRecord[]} records */
export const saveTrackedRecords = (connection, records) =>
  upsertRows(
    connection,
    { table: 'syncRecords', columns: COLUMNS, keyColumns: ['type', 'id'] },
    records,
  );

export const readTrackedRecords = (connection, type, ids) =>
  selectRecords(connection, `WHERE type = ? AND id ${IN_JSON_ARRAY}`, [type, JSON.stringify(ids)]);

/** Lists the records whose change awaits its result. The order is the same in every call. */
export const listStagedRecords = (connection) =>
  selectRecords(connection, `WHERE stagedChange IS NOT NULL ORDER BY ${TYPE_INDEX}, id`);

/**
 * Lists the records that have an edit to send. A player or game comes before the records that refer
 * to it, and its deletion after them.
 */
export async function listSendableRecords(connection, limit) {
  const rows = await connection.getAllAsync(
    'SELECT DISTINCT type FROM syncRecords WHERE isUnsynced = 1',
  );
  const types = RECORD_TYPES.filter((type) => rows.some((row) => row.type === type));
  const edits = types.map((type) => ({ type, condition: IS_STORED }));
  const deletions = types.map((type) => ({ type, condition: `NOT ${IS_STORED}` })).reverse();

  // One query for each group stops at the limit, where a sort would read every pending record.
  const records = [];
  for (const { type, condition } of [...edits, ...deletions]) {
    const clauses = `WHERE ${IS_SENDABLE} AND type = ? AND ${condition} LIMIT ?`;
    records.push(...(await selectRecords(connection, clauses, [type, limit - records.length])));
    if (records.length === limit) break;
  }
  return records;
}

export const listConflictedRecords = (connection, limit) =>
  selectRecords(connection, 'WHERE hasConflict = 1 ORDER BY version LIMIT ?', [limit]);

/** Lists the records of `type` that the server has deleted and that are still stored, unedited. */
export const listUndeletedRecords = (connection, type) =>
  selectRecords(
    connection,
    `WHERE type = ? AND NOT isOnServer AND NOT isUnsynced AND ${IS_STORED}`,
    [type],
  );

export const listDeletedQuestions = (connection) =>
  selectRecords(connection, `WHERE isUnsynced = 1 AND type = 'question' AND NOT ${IS_STORED}`);

/** Stops tracking a record, unless it has been sent to an account. */
export const deleteUnsentRecord = (connection, { type, id }) =>
  connection.runAsync(
    'DELETE FROM syncRecords WHERE type = ? AND id = ? AND version = 0 AND stagedChange IS NULL',
    [type, id],
  );

/** Lists `{ sourceId, targetId }` for each never-sent player with the name of one of `targetIds`. */
export const listDuplicatePlayers = (connection, targetIds) =>
  connection.getAllAsync(
    `SELECT source.id AS sourceId, min(target.id) AS targetId
     FROM syncRecords
     JOIN players AS source ON source.id = syncRecords.id
     JOIN players AS target ON target.searchName = source.searchName
     WHERE isUnsynced = 1 AND type = 'player' AND version = 0 AND NOT isOnServer
       AND target.id ${IN_JSON_ARRAY}
     GROUP BY source.id`,
    [JSON.stringify(targetIds)],
  );

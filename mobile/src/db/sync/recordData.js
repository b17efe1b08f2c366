import { buildMinimalGame, listGameIds } from '../../lib/games.js';
import { resolvePlayerColor } from '../../lib/plays/playRecord.js';
import { saveCollectionItems } from '../collection.js';
import { saveGameSummaries } from '../games.js';
import { savePlayers } from '../plays/players.js';
import { readPlays, savePlays } from '../plays/records.js';
import { parseQuestionRow, saveQuestions } from '../questions.js';
import { buildUnreferencedCondition } from '../references.js';
import { IN_JSON_ARRAY } from '../sql.js';
import { saveWishlistItems } from '../wishlist.js';
import { runUntracked } from './account.js';

const UNFINISHED_STATUSES = ['waiting', 'streaming'];

const resolveColor = (player) => ({
  ...player,
  color: resolvePlayerColor({ playerId: player.id, color: player.color }),
});

/** Another device cannot continue an unfinished answer, so it gets one that it can retry. */
const parseSyncedQuestion = (row) => ({
  ...parseQuestionRow(row),
  status: UNFINISHED_STATUSES.includes(row.status) ? 'failed' : row.status,
});

/** Where each record type is stored. Other tables refer to the rows of an `isReferenced` type. */
const STORAGE_BY_TYPE = {
  game: {
    table: 'games',
    idColumn: 'id',
    isReferenced: true,
    parseRow: ({ id, name }) => ({ id, name }),
    saveItems: (connection, games) => saveGameSummaries(connection, games.map(buildMinimalGame)),
  },
  player: {
    table: 'players',
    idColumn: 'id',
    isReferenced: true,
    parseRow: ({ searchName, ...row }) => ({ ...row, isMe: Boolean(row.isMe) }),
    saveItems: (connection, players) => savePlayers(connection, players.map(resolveColor)),
  },
  play: { table: 'plays', idColumn: 'id', readItems: readPlays, saveItems: savePlays },
  collectionItem: { table: 'collectionItems', idColumn: 'gameId', saveItems: saveCollectionItems },
  wishlistItem: { table: 'wishlistItems', idColumn: 'gameId', saveItems: saveWishlistItems },
  question: {
    table: 'questions',
    idColumn: 'id',
    parseRow: parseSyncedQuestion,
    saveItems: saveQuestions,
  },
};

/** The types that a device writes. Referenced types come first. */
export const RECORD_TYPES = Object.keys(STORAGE_BY_TYPE);

export const REFERENCED_TYPES = RECORD_TYPES.filter((type) => STORAGE_BY_TYPE[type].isReferenced);

const buildStoredCase = ([type, { table, idColumn }]) =>
  `WHEN '${type}' THEN syncRecords.id IN (SELECT ${idColumn} FROM ${table})`;

/** Tests whether the record of a `syncRecords` row exists on this device. */
export const IS_STORED = `(CASE type ${Object.entries(STORAGE_BY_TYPE).map(buildStoredCase).join(' ')} END)`;

async function readStoredItems(connection, type, ids) {
  const { table, idColumn, readItems, parseRow = (row) => row } = STORAGE_BY_TYPE[type];
  if (readItems) return readItems(connection, ids);
  const rows = await connection.getAllAsync(
    `SELECT * FROM ${table} WHERE ${idColumn} ${IN_JSON_ARRAY}`,
    [JSON.stringify(ids)],
  );
  return rows.map(parseRow);
}

async function addGameNames(connection, items) {
  const games = await readStoredItems(connection, 'game', items.flatMap(listGameIds));
  const namesById = new Map(games.map(({ id, name }) => [id, name]));
  const buildGameNames = (item) =>
    Object.fromEntries(listGameIds(item).map((gameId) => [gameId, namesById.get(gameId)]));
  return items.map((item) => (item.gameId ? { ...item, gameNames: buildGameNames(item) } : item));
}

/**
 * Returns each of `records` with `localData`: its data as the server stores it, or null if deleted.
 * @param {{ type: string, id: string }[]} records
 */
export async function addLocalData(connection, records) {
  const dataByType = {};
  for (const type of new Set(records.map((record) => record.type))) {
    const ids = records.filter((record) => record.type === type).map((record) => record.id);
    const items = await addGameNames(connection, await readStoredItems(connection, type, ids));
    dataByType[type] = new Map(items.map((item) => [item[STORAGE_BY_TYPE[type].idColumn], item]));
  }
  return records.map((record) => ({
    ...record,
    localData: dataByType[record.type].get(record.id) ?? null,
  }));
}

/** Stores the games of `items` that the device lacks. completeStoredGames fetches their details. */
async function createMissingGames(connection, items) {
  const namesById = new Map(
    items.flatMap((item) => listGameIds(item).map((gameId) => [gameId, item.gameNames[gameId]])),
  );
  const missingGames = await connection.getAllAsync(
    `SELECT value ->> 0 AS id, value ->> 1 AS name FROM json_each(?)
     WHERE value ->> 0 NOT IN (SELECT id FROM games)`,
    [JSON.stringify([...namesById])],
  );
  await STORAGE_BY_TYPE.game.saveItems(connection, missingGames);
}

async function deleteItems(connection, type, ids) {
  const { table, idColumn, isReferenced } = STORAGE_BY_TYPE[type];
  const condition = isReferenced ? await buildUnreferencedCondition(connection, table) : 'true';
  await connection.runAsync(
    `DELETE FROM ${table} WHERE ${idColumn} ${IN_JSON_ARRAY} AND ${condition}`,
    [JSON.stringify(ids)],
  );
}

/**
 * Stores records of one `type` without marking them as local edits. Null `data` deletes a record,
 * except for a player or game that another record still refers to.
 * @param {{ id: string, data: object | null }[]} records
 */
export function storeRecordData(connection, type, records) {
  const items = records.map((record) => record.data).filter(Boolean);
  const deletedIds = records.filter((record) => !record.data).map((record) => record.id);
  return runUntracked(connection, async () => {
    if (deletedIds.length > 0) await deleteItems(connection, type, deletedIds);
    await createMissingGames(connection, items);
    await STORAGE_BY_TYPE[type].saveItems(connection, items);
  });
}

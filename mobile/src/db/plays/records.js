import { SEAT_FIELDS } from '../../lib/plays/playRecord.js';
import { findBestScore, listScoreValues } from '../../lib/plays/score.js';
import { normalizeSearchText } from '../../lib/text.js';
import { IN_JSON_ARRAY } from '../sql.js';
import { upsertRows } from '../upsertRows.js';
import { createMissingPlayers, SEARCH_NAME_SEPARATOR } from './players.js';

/** @typedef {import('../../lib/plays/playRecord.js').Play} Play */

const RECORD_COLUMNS = [
  'id',
  'gameId',
  'playedAt',
  'durationMin',
  'place',
  'note',
  'mode',
  'isLowestScoreBest',
  'quantity',
  'isIgnoredInStats',
  'remoteId',
  'createdAt',
  'updatedAt',
];
const SCORE_COLUMNS = ['scoreCount', 'scoreSum', 'bestScore'];

const PLAYS = {
  table: 'plays',
  columns: [...RECORD_COLUMNS, ...SCORE_COLUMNS, 'searchPlace', 'searchPlayers', 'statsWeight'],
};
const PLAY_PLAYERS = {
  table: 'playPlayers',
  columns: ['playId', 'seat', ...SEAT_FIELDS, 'gameId', 'playedAt', 'statsWeight'],
  keyColumns: ['playId', 'seat'],
};
const PLAY_EXPANSIONS = {
  table: 'playExpansions',
  columns: ['playId', 'order', 'gameId'],
  keyColumns: ['playId', '"order"'],
};
const PLAY_PHOTOS = { table: 'playPhotos', columns: ['id', 'playId', 'order'] };

const getStatsWeight = (play) => (play.isIgnoredInStats ? 0 : play.quantity);

function buildPlayRow(play, searchNamesById) {
  const scores = listScoreValues(play.players);
  return {
    searchPlace: normalizeSearchText(play.place),
    searchPlayers: play.players
      .map(({ playerId }) => searchNamesById.get(playerId))
      .join(SEARCH_NAME_SEPARATOR),
    statsWeight: getStatsWeight(play),
    scoreCount: scores.length,
    scoreSum: scores.reduce((sum, score) => sum + score, 0),
    bestScore: findBestScore(scores, play.isLowestScoreBest),
    ...play,
  };
}

function buildPlayerRows(play) {
  const { id: playId, gameId, playedAt } = play;
  const statsWeight = getStatsWeight(play);
  return play.players.map((player, seat) => ({
    playId,
    seat,
    gameId,
    playedAt,
    statsWeight,
    ...player,
  }));
}

const buildExpansionRows = (play) =>
  play.expansionIds.map((gameId, order) => ({ playId: play.id, order, gameId }));

const buildPhotoRows = (play) => play.photoIds.map((id, order) => ({ id, playId: play.id, order }));

/**
 * Inserts or replaces whole plays, in a fixed number of statements. Their games and expansions
 * must be stored. An unknown `playerId` creates the player; a stored player keeps its name.
 * The row of a photo that stays in its play is updated, never deleted.
 * @param {Play[]} plays
 */
export async function savePlays(connection, plays) {
  const playIds = JSON.stringify(plays.map((play) => play.id));
  const photoIds = JSON.stringify(plays.flatMap((play) => play.photoIds));
  const searchNamesById = await createMissingPlayers(connection, plays);
  const playRows = plays.map((play) => buildPlayRow(play, searchNamesById));

  await upsertRows(connection, PLAYS, playRows);
  await connection.runAsync(`DELETE FROM playPlayers WHERE playId ${IN_JSON_ARRAY}`, [playIds]);
  await connection.runAsync(`DELETE FROM playExpansions WHERE playId ${IN_JSON_ARRAY}`, [playIds]);
  await connection.runAsync(
    `DELETE FROM playPhotos WHERE playId ${IN_JSON_ARRAY} AND id NOT ${IN_JSON_ARRAY}`,
    [playIds, photoIds],
  );
  await upsertRows(connection, PLAY_PLAYERS, plays.flatMap(buildPlayerRows));
  await upsertRows(connection, PLAY_EXPANSIONS, plays.flatMap(buildExpansionRows));
  await upsertRows(connection, PLAY_PHOTOS, plays.flatMap(buildPhotoRows));
}

function parsePlayRow(row) {
  return {
    ...row,
    isLowestScoreBest: Boolean(row.isLowestScoreBest),
    isIgnoredInStats: Boolean(row.isIgnoredInStats),
    players: JSON.parse(row.players).map((player) => ({
      ...player,
      isWinner: Boolean(player.isWinner),
      isStartPlayer: Boolean(player.isStartPlayer),
    })),
    expansionIds: JSON.parse(row.expansionIds),
    photoIds: JSON.parse(row.photoIds),
  };
}

/**
 * Reads whole plays in the order of `playIds`, and omits ids that are not stored.
 * @returns {Promise<Play[]>}
 */
export async function readPlays(connection, playIds) {
  const seatFields = SEAT_FIELDS.map((column) => `'${column}', playPlayers.${column}`);
  const rows = await connection.getAllAsync(
    `SELECT ${RECORD_COLUMNS.map((column) => `plays.${column}`).join()},
       (SELECT json_group_array(json_object('name', name, ${seatFields.join()}) ORDER BY seat)
        FROM playPlayers JOIN players ON players.id = playerId WHERE playId = plays.id) AS players,
       (SELECT json_group_array(gameId ORDER BY "order")
        FROM playExpansions WHERE playId = plays.id) AS expansionIds,
       (SELECT json_group_array(id ORDER BY "order")
        FROM playPhotos WHERE playId = plays.id) AS photoIds
     FROM json_each(?) AS requested CROSS JOIN plays ON plays.id = requested.value
     ORDER BY requested.key`,
    [JSON.stringify(playIds)],
  );
  return rows.map(parsePlayRow);
}

/** Deletes plays with their child rows. sweepOrphanedPhotos deletes their files. */
export function deletePlays(connection, playIds) {
  return connection.runAsync(`DELETE FROM plays WHERE id ${IN_JSON_ARRAY}`, [
    JSON.stringify(playIds),
  ]);
}

/**
 * Lists the ids of the photos whose files must be kept. A photo removed from a synced play is among
 * them until the server has acknowledged that, since a conflict can bring it back.
 */
export async function listReferencedPhotoIds(connection) {
  const rows = await connection.getAllAsync(
    `SELECT id FROM playPhotos UNION SELECT id FROM syncPhotos WHERE EXISTS (
       SELECT 1 FROM syncRecords
       WHERE type = 'play' AND syncRecords.id = playId AND isUnsynced AND isOnServer
     )`,
  );
  return rows.map((row) => row.id);
}

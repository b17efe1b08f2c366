import { resolvePlayerColor } from '../../lib/plays/playRecord.js';
import { normalizeSearchText } from '../../lib/text.js';
import { IN_JSON_ARRAY } from '../sql.js';
import { upsertRows } from '../upsertRows.js';

/** @typedef {import('../../lib/plays/playRecord.js').Player} Player */

const PLAYERS = {
  table: 'players',
  columns: ['id', 'name', 'searchName', 'color', 'isMe', 'updatedAt'],
};

/** Separates the names in `plays.searchPlayers`. Normalized search text never contains it. */
export const SEARCH_NAME_SEPARATOR = '\n';

/** Two devices can each mark a player as "me"; the later mark counts. */
export const OWN_PLAYER_ID = '(SELECT id FROM players WHERE isMe ORDER BY updatedAt DESC LIMIT 1)';

const buildPlayerRow = (player) => ({ ...player, searchName: normalizeSearchText(player.name) });

/**
 * Inserts or updates players, and refreshes the search text of their plays.
 * @param {Player[]} players
 */
export async function savePlayers(connection, players) {
  await upsertRows(connection, PLAYERS, players.map(buildPlayerRow));
  await refreshSearchPlayers(
    connection,
    players.map((player) => player.id),
  );
}

function refreshSearchPlayers(connection, playerIds) {
  return connection.runAsync(
    `UPDATE plays SET searchPlayers = (
       SELECT group_concat(searchName, ?)
       FROM playPlayers JOIN players ON players.id = playerId WHERE playId = plays.id
     ) WHERE id IN (SELECT playId FROM playPlayers WHERE playerId ${IN_JSON_ARRAY})`,
    [SEARCH_NAME_SEPARATOR, JSON.stringify(playerIds)],
  );
}

/** Creates the players of `plays` that are not stored, and returns each one's search name by id. */
export async function createMissingPlayers(connection, plays) {
  const playersById = new Map();
  for (const { players, updatedAt } of plays) {
    for (const player of players) {
      const { playerId: id, name } = player;
      if (playersById.has(id)) continue;
      playersById.set(id, { id, name, color: resolvePlayerColor(player), isMe: false, updatedAt });
    }
  }
  const storedRows = await connection.getAllAsync(
    `SELECT id, searchName FROM players WHERE id ${IN_JSON_ARRAY}`,
    [JSON.stringify([...playersById.keys()])],
  );
  storedRows.forEach((row) => playersById.delete(row.id));
  const newRows = [...playersById.values()].map(buildPlayerRow);
  await upsertRows(connection, PLAYERS, newRows);
  return new Map([...storedRows, ...newRows].map((row) => [row.id, row.searchName]));
}

/**
 * Lists every player: "me" first, then by their latest play.
 * @returns {Promise<(Player & { playCount: number, lastPlayedAt: string | null })[]>}
 */
export async function listPlayers(connection) {
  const rows = await connection.getAllAsync(
    `SELECT id, name, color, updatedAt, id IS ${OWN_PLAYER_ID} AS isMe,
       (SELECT count(*) FROM playPlayers WHERE playerId = players.id) AS playCount,
       (SELECT max(playedAt) FROM playPlayers WHERE playerId = players.id) AS lastPlayedAt
     FROM players ORDER BY isMe DESC, lastPlayedAt DESC, playCount DESC, searchName`,
  );
  return rows.map((row) => ({ ...row, isMe: Boolean(row.isMe) }));
}

/** Marks `playerId` as "me" and unmarks all others. Null unmarks everyone. */
export function setOwnPlayer(connection, playerId, now) {
  return connection.runAsync(
    'UPDATE players SET isMe = id IS ?1, updatedAt = ?2 WHERE isMe OR id IS ?1',
    [playerId, now.toISOString()],
  );
}

/** Deletes a player. The foreign key refuses one who has plays. */
export const deletePlayer = (connection, playerId) =>
  connection.runAsync('DELETE FROM players WHERE id = ?', [playerId]);

/** Moves the plays and the "me" mark of `sourceId` to `targetId`, then deletes `sourceId`. */
export async function mergePlayers(connection, { sourceId, targetId }, now) {
  if (sourceId === targetId) throw new Error(`sourceId and targetId are both ${sourceId}`);
  const { ownId } = await connection.getFirstAsync(`SELECT ${OWN_PLAYER_ID} AS ownId`);
  if (ownId === sourceId) await setOwnPlayer(connection, targetId, now);
  await connection.runAsync(
    'UPDATE plays SET updatedAt = ? WHERE id IN (SELECT playId FROM playPlayers WHERE playerId = ?)',
    [now.toISOString(), sourceId],
  );
  await connection.runAsync('UPDATE playPlayers SET playerId = ? WHERE playerId = ?', [
    targetId,
    sourceId,
  ]);
  await deletePlayer(connection, sourceId);
  await refreshSearchPlayers(connection, [targetId]);
}

import { normalizeSearchText } from '../text.js';
import { collectGameIds } from './records.js';

/** Keeps the records that share none of their keys with `storedKeys` or with an earlier record. */
function selectNewRecords(records, storedKeys, listKeys) {
  const knownKeys = new Set(storedKeys);
  return records.filter((record) => {
    const keys = listKeys(record).filter(Boolean);
    const isNew = keys.every((key) => !knownKeys.has(key));
    keys.forEach((key) => knownKeys.add(key));
    return isNew;
  });
}

/** Maps the id of each imported player to that of a stored namesake, one to one. */
function matchPlayersByName(players, storedPlayers) {
  const importedIds = new Set(players.map((player) => player.id));
  const storedIds = new Set(storedPlayers.map((player) => player.id));
  const unmatchedIdsByName = new Map(
    storedPlayers
      .filter((player) => !importedIds.has(player.id))
      .map((player) => [normalizeSearchText(player.name), player.id]),
  );
  const storedIdsByImportedId = new Map();
  for (const { id, name } of players) {
    const searchName = normalizeSearchText(name);
    if (storedIds.has(id) || !unmatchedIdsByName.has(searchName)) continue;
    storedIdsByImportedId.set(id, unmatchedIdsByName.get(searchName));
    unmatchedIdsByName.delete(searchName);
  }
  return storedIdsByImportedId;
}

/**
 * Returns the part of `dataset` that is not stored yet. An import never changes a stored record.
 * @param {import('./records.js').Dataset} dataset
 * @param {object} stored The result of readStoredKeys.
 */
export function planImport(dataset, stored) {
  const storedIdsByImportedId = matchPlayersByName(dataset.players, stored.players);
  const resolveSeat = (player) => ({
    ...player,
    playerId: storedIdsByImportedId.get(player.playerId) ?? player.playerId,
  });
  const resolvePlayers = (play) =>
    play.players.some(({ playerId }) => storedIdsByImportedId.has(playerId))
      ? { ...play, players: play.players.map(resolveSeat) }
      : play;
  const listPlayKeys = (play) => [play.id, play.remoteId, ...play.photoIds];
  const records = {
    plays: selectNewRecords(dataset.plays, stored.playKeys, listPlayKeys).map(resolvePlayers),
    collection: selectNewRecords(dataset.collection, stored.ownedIds, (item) => [item.gameId]),
    wishlist: selectNewRecords(dataset.wishlist, stored.wishedIds, (item) => [item.gameId]),
    questions: selectNewRecords(dataset.questions, stored.questionIds, ({ id }) => [id]),
  };

  const gameIds = collectGameIds(records);
  const seatedIds = new Set(
    records.plays.flatMap((play) => play.players.map((seat) => seat.playerId)),
  );
  const storedPlayerIds = stored.players.map((player) => player.id);
  const hasOwnPlayer = stored.players.some((player) => player.isMe);
  const ownId = hasOwnPlayer ? undefined : dataset.players.find((player) => player.isMe)?.id;
  return {
    ...records,
    games: selectNewRecords(dataset.games, stored.gameIds, ({ id }) => [id]).filter(({ id }) =>
      gameIds.has(id),
    ),
    players: selectNewRecords(dataset.players, storedPlayerIds, ({ id }) => [id])
      .filter(({ id }) => seatedIds.has(id))
      .map((player) => ({ ...player, isMe: false })),
    ownPlayerId: storedIdsByImportedId.get(ownId) ?? ownId,
  };
}

/** Counts the records that a user thinks of as their data; games and players follow from them. */
export const countRecords = ({ plays, collection, wishlist, questions }) =>
  plays.length + collection.length + wishlist.length + questions.length;

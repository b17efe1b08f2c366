import { listCollectionItems } from './collection.js';
import { listPlayers } from './plays/players.js';
import { parseQuestionRow } from './questions.js';
import { listWishlistItems } from './wishlist.js';

/** Reads one column as a single JSON value, which costs far less than a row object for each. */
async function listColumn(connection, table, column) {
  const row = await connection.getFirstAsync(
    `SELECT json_group_array(${column}) AS list FROM ${table} WHERE ${column} IS NOT NULL`,
  );
  return JSON.parse(row.list);
}

/** Reads the keys by which an import recognizes the records that are already stored. */
export async function readStoredKeys(connection) {
  return {
    players: await listPlayers(connection),
    playKeys: [
      ...(await listColumn(connection, 'plays', 'id')),
      ...(await listColumn(connection, 'plays', 'remoteId')),
      ...(await listColumn(connection, 'playPhotos', 'id')),
    ],
    gameIds: await listColumn(connection, 'games', 'id'),
    ownedIds: await listColumn(connection, 'collectionItems', 'gameId'),
    wishedIds: await listColumn(connection, 'wishlistItems', 'gameId'),
    questionIds: await listColumn(connection, 'questions', 'id'),
  };
}

const omitGame = ({ game, ...item }) => item;

/** Reads the lists of a dataset other than its plays and games. */
export async function readProfileLists(connection) {
  const players = await listPlayers(connection);
  const questionRows = await connection.getAllAsync('SELECT * FROM questions ORDER BY createdAt');
  return {
    players: players.map(({ playCount, lastPlayedAt, ...player }) => player),
    collection: (await listCollectionItems(connection)).map(omitGame),
    wishlist: (await listWishlistItems(connection)).map(omitGame),
    questions: questionRows.map(parseQuestionRow),
  };
}

/** Returns the player count of the largest play. */
export async function countSeats(connection) {
  const row = await connection.getFirstAsync('SELECT max(seat) + 1 AS seatCount FROM playPlayers');
  return row.seatCount ?? 0;
}

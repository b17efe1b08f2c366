import { CUSTOM_GAME_ID_PREFIX } from '../lib/games.js';

/** @typedef {{ language: string, now: Date }} FetchContext */

const DETAILS_MAX_AGE_MS = 30 * 24 * 60 * 60 * 1000;

const NEEDS_DETAILS = `id NOT LIKE '${CUSTOM_GAME_ID_PREFIX}%' AND (fetchedLanguage <> ? OR fetchedAt < ?)`;
const NEEDS_ART = 'imageUrl <> savedImageUrl OR thumbnailUrl <> savedThumbnailUrl';

const buildDetailsParameters = ({ language, now }) => [
  language,
  new Date(now.getTime() - DETAILS_MAX_AGE_MS).toISOString(),
];

/**
 * Returns the id of the last stored game that needs details or art, or null.
 * @param {FetchContext} context
 */
export async function findLastIncompleteGameId(connection, context) {
  const row = await connection.getFirstAsync(
    `SELECT id FROM games WHERE (${NEEDS_DETAILS}) OR ${NEEDS_ART} ORDER BY rowid DESC LIMIT 1`,
    buildDetailsParameters(context),
  );
  return row?.id ?? null;
}

/**
 * Lists the catalogue games whose details are absent, expired or fetched for another language.
 * @param {FetchContext} context
 */
export const listGamesNeedingDetails = (connection, context) =>
  connection.getAllAsync(
    `SELECT id FROM games WHERE ${NEEDS_DETAILS} ORDER BY rowid`,
    buildDetailsParameters(context),
  );

/** @param {FetchContext} context */
export const markGameFetched = (connection, gameId, { language, now }) =>
  connection.runAsync('UPDATE games SET fetchedLanguage = ?, fetchedAt = ? WHERE id = ?', [
    language,
    now.toISOString(),
    gameId,
  ]);

export const listGamesNeedingArt = (connection) =>
  connection.getAllAsync(
    `SELECT id, imageUrl, thumbnailUrl, savedImageUrl, savedThumbnailUrl
     FROM games WHERE ${NEEDS_ART} ORDER BY rowid`,
  );

export const markGameArtSaved = (connection, { id, imageUrl, thumbnailUrl }) =>
  connection.runAsync('UPDATE games SET savedImageUrl = ?, savedThumbnailUrl = ? WHERE id = ?', [
    imageUrl,
    thumbnailUrl,
    id,
  ]);

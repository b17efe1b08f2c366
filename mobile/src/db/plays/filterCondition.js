import { normalizeSearchText } from '../../lib/text.js';

const MAX_SEARCH_WORD_COUNT = 8;

// `places` seeks from each distinct place to the next, instead of scanning every play.
const SELECT_MATCH_RATIOS = `
  WITH RECURSIVE places (searchName) AS (
    SELECT '' UNION ALL
    SELECT (SELECT min(searchPlace) FROM plays WHERE searchPlace > places.searchName)
    FROM places WHERE searchName IS NOT NULL
  )
  SELECT value AS word,
    (SELECT avg(instr(searchName, value) > 0) FROM places) AS placeRatio,
    (SELECT avg(instr(searchName, value) > 0) FROM players) AS playerRatio,
    (SELECT avg(instr(searchName, value) > 0) FROM games) AS gameRatio
  FROM json_each(?)`;

// The name test reads only the index, and spares most plays the exact lookup.
const PLAYER_CONDITION = `
  CASE WHEN instr(searchPlayers, (SELECT searchName FROM players WHERE id = ?))
  THEN EXISTS (SELECT 1 FROM playPlayers WHERE playId = plays.id AND +playerId = ?) END`;

const sumRatios = ({ placeRatio, playerRatio, gameRatio }) => placeRatio + playerRatio + gameRatio;

/**
 * Each word of `text` must occur in the place, a player's name or the game's name. Names are far
 * fewer than plays, so they are searched first: the rarest word is then tested first, and each word
 * only against the columns in which it occurs at all.
 */
async function buildWordConditions(connection, text) {
  const words = normalizeSearchText(text).split(' ', MAX_SEARCH_WORD_COUNT).filter(Boolean);
  if (words.length === 0) return [];
  const rows = await connection.getAllAsync(SELECT_MATCH_RATIOS, [JSON.stringify(words)]);
  rows.sort((first, second) => sumRatios(first) - sumRatios(second));
  return rows.map(({ word, placeRatio, playerRatio, gameRatio }) => {
    const tests = [
      placeRatio && 'instr(searchPlace, ?)',
      playerRatio && 'instr(searchPlayers, ?)',
      gameRatio && 'gameId IN (SELECT id FROM games WHERE instr(searchName, ?))',
    ].filter(Boolean);
    return [`(${tests.join(' OR ') || 'false'})`, word];
  });
}

/**
 * Returns the `sql` and `parameters` of a condition on `plays`.
 * @param {import('../../lib/plays/playList.js').PlayFilters} filters
 */
export async function buildFilterCondition(connection, filters) {
  const { text = '', gameId, playerId, place, minDurationMin, maxDurationMin } = filters;
  const conditions = [
    gameId && ['gameId = ?', gameId],
    place && ['searchPlace = ?', normalizeSearchText(place)],
    minDurationMin && ['durationMin >= ?', minDurationMin],
    maxDurationMin && ['durationMin <= ?', maxDurationMin],
    ...(await buildWordConditions(connection, text)),
    playerId && [PLAYER_CONDITION, playerId],
  ].filter(Boolean);
  return {
    sql: conditions.map(([sql]) => sql).join(' AND ') || 'true',
    // A condition's one value binds each of its placeholders.
    parameters: conditions.flatMap(([sql, value]) => sql.match(/\?/g)?.fill(value) ?? []),
  };
}

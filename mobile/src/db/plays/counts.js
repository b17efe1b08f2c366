/**
 * Maps each played game's id to its play count, which includes plays with it as an expansion.
 * A game whose plays are all ignored in the stats maps to 0.
 */
export async function readPlayCounts(connection) {
  const rows = await connection.getAllAsync(
    `SELECT gameId, sum(playCount) AS playCount FROM (
       SELECT gameId, sum(statsWeight) AS playCount FROM plays GROUP BY gameId
       UNION ALL
       SELECT playExpansions.gameId, statsWeight
       FROM playExpansions CROSS JOIN plays ON plays.id = playId
     ) GROUP BY gameId`,
  );
  return new Map(rows.map(({ gameId, playCount }) => [gameId, playCount]));
}

/** Maps each played game's id to its play count, which includes plays with it as an expansion. */
export async function readPlayCounts(connection) {
  const rows = await connection.getAllAsync(
    `SELECT gameId, sum(quantity) AS playCount FROM (
       SELECT gameId, quantity FROM plays
       UNION ALL
       SELECT playExpansions.gameId, quantity FROM playExpansions JOIN plays ON plays.id = playId
     ) GROUP BY gameId`,
  );
  return new Map(rows.map(({ gameId, playCount }) => [gameId, playCount]));
}

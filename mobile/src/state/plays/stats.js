import { keepPreviousData } from '@tanstack/react-query';
import { readPlayTotals, readStats } from '../../db/plays/stats.js';
import { buildTimeline } from '../../lib/plays/stats.js';
import { useLocalQuery } from '../queries.js';
import { useServices } from '../runtime.js';

/** @param {import('../../db/plays/stats.js').StatsScope} scope */
export function useStats(scope) {
  const { clock } = useServices();
  return useLocalQuery(
    ['stats', scope],
    async (connection) => {
      const { playCounts, ...stats } = await readStats(connection, scope);
      return { ...stats, timeline: buildTimeline(playCounts, scope.range, clock.now()) };
    },
    { placeholderData: keepPreviousData },
  );
}

/** Queries the all-time totals of one game, or of all games. */
export const usePlayTotals = (gameId) =>
  useLocalQuery(['playTotals', gameId], (connection) => readPlayTotals(connection, gameId));

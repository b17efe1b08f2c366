import { useQuery } from '@tanstack/react-query';
import { createOfflineError } from '../api/ApiError.js';
import { addRecentSearch } from '../lib/recentSearches.js';
import { isDeviceOnline } from './queries.js';
import { useRuntime } from './runtime.js';
import { definePersistentStore, useStoreState } from './stores.js';

export const getRankingStore = definePersistentStore('ranking', { ranking: undefined });

export const getRecentSearchStore = definePersistentStore('recentSearches', { searches: [] });

/** Queries the daily ranking. Its data is the last stored ranking until the server replies. */
export function useRanking() {
  const runtime = useRuntime();
  const store = getRankingStore(runtime);
  const query = useQuery({
    queryKey: ['ranking'],
    async queryFn() {
      const ranking = await runtime.api.getRanking();
      store.setState({ ranking });
      return ranking;
    },
    initialData: () => store.getState().ranking,
    initialDataUpdatedAt: 0,
  });

  // A refetch would stay pending for as long as the device is offline.
  const refreshRanking = async () =>
    isDeviceOnline() ? query.refetch() : runtime.showError(createOfflineError());

  // The server dates a ranking in UTC.
  const currentDate = runtime.services.clock.now().toISOString().slice(0, 10);
  return { query, refreshRanking, isCurrent: query.data?.date >= currentDate };
}

export function useRecentSearches() {
  const store = getRecentSearchStore(useRuntime());
  const searches = useStoreState(getRecentSearchStore, (state) => state.searches);
  return {
    searches,
    saveSearch: (text) => store.setState({ searches: addRecentSearch(searches, text) }),
    clearSearches: () => store.setState({ searches: [] }),
  };
}

/**
 * Reports whether `games` may show data of BoardGameGeek: the server takes its ranking from there,
 * or a game has a rating, which comes from nowhere else.
 */
export function useHasBoardGameGeekData(games) {
  const source = useStoreState(getRankingStore, ({ ranking }) => ranking?.source);
  return source === 'boardGameGeek' || games.some((game) => game.rating > 0);
}

import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { isCustomGameId } from '../../lib/games.js';
import {
  getRulebookAvailability,
  hasRulebookWork,
  listActiveRulebooks,
} from '../../lib/rulebooks.js';
import { useRuntime } from '../runtime.js';
import { useExcludedRulebookIds } from './preferences.js';

const PROGRESS_POLL_INTERVAL_MS = 400;

export const refreshRulebooks = ({ queryClient }, gameId) =>
  queryClient.invalidateQueries({ queryKey: ['rulebooks', gameId] });

/** Queries a game's RulebookList, and polls while the server is working on it. */
export function useRulebookList(gameId) {
  const { api } = useRuntime();
  const { language } = useTranslation().i18n;
  return useQuery({
    queryKey: ['rulebooks', gameId, language],
    queryFn: () =>
      api.listRulebooks({ path: { gameId }, headers: { 'Accept-Language': language } }),
    refetchInterval: ({ state }) =>
      state.data && hasRulebookWork(state.data) ? PROGRESS_POLL_INTERVAL_MS : false,
  });
}

/** Starting a search is idempotent, so it is a query: sent once, and held back while offline. */
function buildSearchQuery(runtime, gameId) {
  return {
    queryKey: ['rulebookSearch', gameId],
    async queryFn() {
      const body = { language: runtime.i18n.language };
      const { searchStatus } = await runtime.api.startRulebookSearch({ path: { gameId }, body });
      await refreshRulebooks(runtime, gameId);
      return searchStatus;
    },
  };
}

/** Asks the server to look for the game's rulebook, so that it is ready for the first question. */
export function prefetchRulebook(runtime, gameId) {
  if (!isCustomGameId(gameId)) runtime.queryClient.prefetchQuery(buildSearchQuery(runtime, gameId));
}

/**
 * Reports whether a game can answer questions, and starts a search when it has no rulebook.
 * `availability` is null until the list has loaded.
 */
export function useRulebookStatus(gameId) {
  const runtime = useRuntime();
  const query = useRulebookList(gameId);
  const excludedIds = useExcludedRulebookIds(gameId);
  const availability = query.data ? getRulebookAvailability(query.data, excludedIds) : null;
  const shouldSearch = availability === 'missing' && !isCustomGameId(gameId);
  const search = useQuery({ ...buildSearchQuery(runtime, gameId), enabled: shouldSearch });

  const rulebooks = query.data?.items ?? [];
  return {
    query,
    rulebooks,
    activeRulebooks: listActiveRulebooks(rulebooks, excludedIds),
    availability: shouldSearch && search.isLoading ? 'searching' : availability,
  };
}

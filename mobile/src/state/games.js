import { keepPreviousData, useQuery } from '@tanstack/react-query';
import {
  findGame,
  listRecentGames,
  saveGameSummaries,
  saveRecentGame,
  searchStoredGames,
} from '../db/games.js';
import { mergeGameLists } from '../lib/games.js';
import { normalizeSearchText } from '../lib/text.js';
import { useLocalMutation, useLocalQuery } from './queries.js';
import { useRuntime, useServices } from './runtime.js';
import { useDebouncedValue } from './useDebouncedValue.js';

const SEARCH_DEBOUNCE_MS = 150;
const RECENT_GAME_LIMIT = 8;
const STORED_MATCH_LIMIT = 30;
const REFRESH_POLL_INTERVAL_MS = 1000;
const MAX_REFRESH_POLL_COUNT = 15;

/** A `refetchInterval` that polls while the server is fetching more from BoardGameGeek. */
export function getRefreshPollInterval({ state }) {
  const requestCount = state.dataUpdateCount + state.errorUpdateCount;
  const shouldPoll = state.data?.isRefreshing && requestCount < MAX_REFRESH_POLL_COUNT;
  return shouldPoll ? REFRESH_POLL_INTERVAL_MS : false;
}

/** Searches the catalogue as the user types. `isSearching` is true while more may still arrive. */
export function useCatalogSearch(text, { enabled = true } = {}) {
  const { api } = useRuntime();
  const debouncedText = useDebouncedValue(text.trim(), SEARCH_DEBOUNCE_MS);
  const query = useQuery({
    queryKey: ['catalogSearch', debouncedText],
    queryFn: ({ signal }) => api.searchGames({ query: { q: debouncedText || undefined }, signal }),
    placeholderData: keepPreviousData,
    refetchInterval: getRefreshPollInterval,
    enabled,
  });
  const hasOutdatedData = query.isPlaceholderData && query.isPaused;
  return {
    query,
    games: hasOutdatedData ? [] : (query.data?.items ?? []),
    isSearching: debouncedText !== text.trim() || query.isFetching,
  };
}

export const useStoredGame = (gameId) =>
  useLocalQuery(['game', gameId], (connection) => findGame(connection, gameId ?? null));

export const useRecentGames = () =>
  useLocalQuery(['recentGames'], (connection) => listRecentGames(connection, RECENT_GAME_LIMIT));

/** Lists the games to choose from for the typed `name`: recent ones, then all others. */
export function useGameChoices(name) {
  const catalog = useCatalogSearch(name);
  const { data: storedGames = [] } = useLocalQuery(
    ['storedGameSearch', name],
    (connection) => searchStoredGames(connection, name, STORED_MATCH_LIMIT),
    { placeholderData: keepPreviousData },
  );

  const recentGames = storedGames.filter((game) => game.lastUsedAt).slice(0, RECENT_GAME_LIMIT);
  const catalogIds = new Set(catalog.games.map((game) => game.id));
  const storedOnlyGames = storedGames.filter((game) => !catalogIds.has(game.id));
  const games = mergeGameLists(recentGames, catalog.games, storedOnlyGames);
  const searchName = normalizeSearchText(name);
  return {
    recentGames: games.slice(0, recentGames.length),
    otherGames: games.slice(recentGames.length),
    catalogQuery: catalog.query,
    isSearching: catalog.isSearching,
    canAddByName:
      name !== '' && games.every((game) => normalizeSearchText(game.name) !== searchName),
  };
}

/** Returns a mutation that stores a game and makes it the most recent one. */
export function useSaveRecentGame() {
  const { clock } = useServices();
  return useLocalMutation((connection, game) => saveRecentGame(connection, game, clock.now()));
}

/** Returns a mutation that stores a game, apart from its description. */
export const useSaveGameSummary = () =>
  useLocalMutation((connection, game) => saveGameSummaries(connection, [game]));

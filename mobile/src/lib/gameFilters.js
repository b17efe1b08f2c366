import { normalizeSearchText } from './text.js';

export const PLAYER_COUNT_OPTIONS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];
export const MAX_DURATION_OPTIONS = [30, 60, 120];
export const COMPLEXITY_BANDS = ['light', 'medium', 'heavy'];

export const EMPTY_GAME_FILTERS = {
  text: '',
  playerCount: null,
  maxDurationMin: null,
  complexityBand: null,
  isUnplayed: false,
};

/** Returns the band of a `complexity` from 1 to 5, or null when it is unknown. */
export function getComplexityBand(complexity) {
  if (!complexity) return null;
  if (complexity < 2) return 'light';
  return complexity < 3 ? 'medium' : 'heavy';
}

export const hasActiveGameFilters = (filters) =>
  Object.entries(EMPTY_GAME_FILTERS).some(([name, emptyValue]) => filters[name] !== emptyValue);

function supportsPlayerCount({ minPlayers, maxPlayers }, playerCount) {
  return minPlayers > 0 && minPlayers <= playerCount && playerCount <= (maxPlayers || minPlayers);
}

const fitsDuration = ({ playingTimeMin }, maxDurationMin) =>
  playingTimeMin > 0 && playingTimeMin <= maxDurationMin;

/**
 * Keeps the items whose stored `game` passes every filter. An unknown value fails its filter.
 * @param {typeof EMPTY_GAME_FILTERS} filters The words of `text` may be in any order.
 * @param {Map<string, number>} playCounts Has the id of each played game.
 */
export function filterGameItems(items, filters, playCounts) {
  const { text, playerCount, maxDurationMin, complexityBand, isUnplayed } = filters;
  const words = normalizeSearchText(text).split(' ');
  return items.filter(
    ({ game }) =>
      (!playerCount || supportsPlayerCount(game, playerCount)) &&
      (!maxDurationMin || fitsDuration(game, maxDurationMin)) &&
      (!complexityBand || getComplexityBand(game.complexity) === complexityBand) &&
      (!isUnplayed || !playCounts.has(game.id)) &&
      words.every((word) => game.searchName.includes(word)),
  );
}

/** Each function returns an ascending key. An unknown value sorts last. */
const SORT_KEYS = {
  name: ({ game }) => game.searchName,
  newest: ({ addedAt, updatedAt }) => -Date.parse(addedAt ?? updatedAt),
  rating: ({ game }) => -(game.rating ?? 0),
  playCount: ({ game }, playCounts) => -(playCounts.get(game.id) ?? 0),
  duration: ({ game }) => game.playingTimeMin || Infinity,
  complexity: ({ game }) => game.complexity || Infinity,
};

export const GAME_SORT_NAMES = Object.keys(SORT_KEYS);

const compareKeys = (first, second) => Number(first > second) - Number(first < second);

/** Returns `items` ordered by one of GAME_SORT_NAMES, then by name. */
export function sortGameItems(items, sortName, playCounts) {
  return items
    .map((item) => ({ item, key: SORT_KEYS[sortName](item, playCounts) }))
    .sort(
      (first, second) =>
        compareKeys(first.key, second.key) ||
        compareKeys(first.item.game.searchName, second.item.game.searchName),
    )
    .map(({ item }) => item);
}

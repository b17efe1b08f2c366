import { normalizeSearchText } from './text.js';

export const MAX_RECENT_SEARCH_COUNT = 8;

/** Puts `text` first in `searches`, in place of any search that differs only in case or accents. */
export function addRecentSearch(searches, text) {
  const searchText = normalizeSearchText(text);
  if (searchText === '') return searches;
  const otherSearches = searches.filter((search) => normalizeSearchText(search) !== searchText);
  return [text.trim(), ...otherSearches].slice(0, MAX_RECENT_SEARCH_COUNT);
}

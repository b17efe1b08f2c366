import { addRecentSearch, MAX_RECENT_SEARCH_COUNT } from './recentSearches.js';

test('moves a repeated search to the front', () => {
  expect(addRecentSearch(['go', 'orleans'], ' Orléans ')).toEqual(['Orléans', 'go']);
});

test('ignores a blank search', () => {
  expect(addRecentSearch(['go'], '  ')).toEqual(['go']);
});

test('drops the oldest search at the limit', () => {
  const searches = Array.from({ length: MAX_RECENT_SEARCH_COUNT }, (_, index) => `game ${index}`);

  expect(addRecentSearch(searches, 'go')).toEqual(['go', ...searches.slice(0, -1)]);
});

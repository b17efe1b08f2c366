import { useMemo, useState } from 'react';
import { EMPTY_GAME_FILTERS, filterGameItems, sortGameItems } from '../../lib/gameFilters.js';
import { useRuntime } from '../runtime.js';
import { definePersistentStore, useStoreState } from '../stores.js';

const getSortStore = definePersistentStore('librarySorts', {
  collection: 'name',
  wishlist: 'newest',
});

/**
 * Holds the filters and the sort of one list, and applies them to `items`. The sort is persistent.
 * @param {'collection' | 'wishlist'} listName
 */
export function useLibraryView(listName, items, playCounts) {
  const sortStore = getSortStore(useRuntime());
  const sortName = useStoreState(getSortStore, (sortNames) => sortNames[listName]);
  const [filters, setFilters] = useState(EMPTY_GAME_FILTERS);

  const sortedItems = useMemo(
    () => sortGameItems(items, sortName, playCounts),
    [items, sortName, playCounts],
  );
  const matchingItems = useMemo(
    () => filterGameItems(sortedItems, filters, playCounts),
    [sortedItems, filters, playCounts],
  );

  return {
    items: matchingItems,
    totalCount: items.length,
    filters,
    updateFilters: (changes) => setFilters((current) => ({ ...current, ...changes })),
    clearFilters: () => setFilters(EMPTY_GAME_FILTERS),
    sortName,
    setSortName: (name) => sortStore.setState({ [listName]: name }),
  };
}

import { useRuntime } from '../runtime.js';
import { definePersistentStore, useStoreState } from '../stores.js';

const NO_IDS = [];

/** The rulebooks that the player has switched off, and those saved to the phone. */
export const getRulebookPreferencesStore = definePersistentStore('rulebooks', {
  excludedIdsByGame: {},
  savedRulebooks: [],
});

export const useExcludedRulebookIds = (gameId) =>
  useStoreState(getRulebookPreferencesStore, (state) => state.excludedIdsByGame[gameId] ?? NO_IDS);

/** Returns `[isActive, setIsActive]`: whether answers draw on `rulebook`. */
export function useRulebookSwitch({ id, gameId }) {
  const store = getRulebookPreferencesStore(useRuntime());
  const excludedIds = useExcludedRulebookIds(gameId);

  function setIsActive(isActive) {
    const otherIds = excludedIds.filter((excludedId) => excludedId !== id);
    store.setState(({ excludedIdsByGame }) => ({
      excludedIdsByGame: {
        ...excludedIdsByGame,
        [gameId]: isActive ? otherIds : [...otherIds, id],
      },
    }));
  }

  return [!excludedIds.includes(id), setIsActive];
}

export function useSavedRulebooks(gameId) {
  const rulebooks = useStoreState(getRulebookPreferencesStore, (state) => state.savedRulebooks);
  return rulebooks.filter((rulebook) => rulebook.gameId === gameId);
}

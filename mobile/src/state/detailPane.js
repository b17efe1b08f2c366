import { useCallback, useLayoutEffect } from 'react';
import { useRuntime } from './runtime.js';
import { defineStore, useStoreState } from './stores.js';

/** @typedef {'source' | 'firstPlayer' | 'play' | 'game' | 'library'} DetailType */

const getSelectionStore = defineStore({});

const getPaneStore = defineStore({ displayedId: null, fullWindowRequestCount: 0 });

/** Returns what the user last opened of a DetailType, if anything. */
export const useDetailSelection = (type) =>
  useStoreState(getSelectionStore, (selections) => selections[type]);

/** Returns `selectDetail(selection)` for a DetailType. */
export function useSelectDetail(type) {
  const store = getSelectionStore(useRuntime());
  return useCallback((selection) => store.setState({ [type]: selection }), [store, type]);
}

/** Publishes the `id` that the detail pane displays, which is a default until one is selected. */
export function usePublishDisplayedId(id) {
  const store = getPaneStore(useRuntime());
  useLayoutEffect(() => {
    store.setState({ displayedId: id });
    return () => store.setState({ displayedId: null });
  }, [store, id]);
}

export const useIsDisplayedId = (id) =>
  useStoreState(getPaneStore, ({ displayedId }) => displayedId === id);

/** Hides the detail pane and gives the navigation stack the whole window while `isActive`. */
export function useFullWindowRequest(isActive) {
  const store = getPaneStore(useRuntime());
  useLayoutEffect(() => {
    if (!isActive) return undefined;
    const addToCount = (delta) =>
      store.setState((state) => ({ fullWindowRequestCount: state.fullWindowRequestCount + delta }));
    addToCount(1);
    return () => addToCount(-1);
  }, [store, isActive]);
}

export const useIsFullWindowRequested = () =>
  useStoreState(getPaneStore, (state) => state.fullWindowRequestCount > 0);

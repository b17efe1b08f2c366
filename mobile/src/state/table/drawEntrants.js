import { useRuntime } from '../runtime.js';
import { defineStore, useStoreState } from '../stores.js';
import { useNamedSetup } from './setup.js';

export const getEntrantStore = defineStore({ entrants: null });

/** Returns `setEntrants(players)`, which replaces the players of the draw by names. */
export function useSetDrawEntrants() {
  const store = getEntrantStore(useRuntime());
  return (entrants) => store.setState({ entrants });
}

/** Returns the players of the draw by names, which default to the remembered table. */
export function useDrawEntrants() {
  const { players } = useNamedSetup();
  return useStoreState(getEntrantStore, (state) => state.entrants) ?? players;
}

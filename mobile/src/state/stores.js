import { createStore, useStore } from 'zustand';
import { savePreference } from '../db/preferences.js';
import { memoizePerRuntime, useRuntime } from './runtime.js';

/** Defines a zustand store and returns its getter, `getStore(runtime)`. */
export const defineStore = (initialState) =>
  memoizePerRuntime(() => createStore(() => initialState));

/** Defines a store whose state is saved in SQLite under `key` and restored at launch. */
export function definePersistentStore(key, defaultState) {
  return memoizePerRuntime(({ database, initialPreferences, showError }) => {
    const store = createStore(() => ({ ...defaultState, ...initialPreferences.get(key) }));
    store.subscribe((state) => {
      database
        .write((connection) => savePreference(connection, key, state), { isSilent: true })
        .catch(showError);
    });
    return store;
  });
}

/** Subscribes a component to `selector(state)` of a defined store. */
export const useStoreState = (getStore, selector) => useStore(getStore(useRuntime()), selector);

/** Returns `[value, setValue]` for one field of a defined store. */
export function useStoreField(getStore, fieldName) {
  const store = getStore(useRuntime());
  const value = useStore(store, (state) => state[fieldName]);
  return [value, (nextValue) => store.setState({ [fieldName]: nextValue })];
}

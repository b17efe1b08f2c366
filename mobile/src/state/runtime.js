import { createContext, useContext } from 'react';

export const RuntimeContext = createContext(null);

/** @returns {import('./createRuntime.js').Runtime} */
export const useRuntime = () => useContext(RuntimeContext);

export const useServices = () => useRuntime().services;

/** Returns a getter that calls `createValue(runtime)` once for each runtime. */
export function memoizePerRuntime(createValue) {
  const valuesByRuntime = new WeakMap();
  return (runtime) => {
    if (!valuesByRuntime.has(runtime)) valuesByRuntime.set(runtime, createValue(runtime));
    return valuesByRuntime.get(runtime);
  };
}

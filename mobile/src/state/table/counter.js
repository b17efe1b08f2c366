import { useStore } from 'zustand';
import { findPlay } from '../../db/plays/list.js';
import { applyLifeDelta, createLifeSession, revertChange } from '../../lib/table/lifeSession.js';
import { useLocalQuery } from '../queries.js';
import { memoizePerRuntime, useRuntime } from '../runtime.js';
import { definePersistentStore } from '../stores.js';

/**
 * What the counter's components need from a game, on one phone or in a room.
 * @typedef {object} Counter
 * @property {import('zustand').StoreApi<{ session: object | null }>} store
 * @property {(seat: number, delta: number) => void} changeLife
 * @property {(change: object) => void} undoChange
 */

const getCounterStore = definePersistentStore('lifeCounter', { session: null });

/** Returns the Counter of the game on this phone alone. Each change is saved at once. */
export const getLocalCounter = memoizePerRuntime((runtime) => {
  const { clock, createUuid } = runtime.services;
  const store = getCounterStore(runtime);
  const getSession = () => store.getState().session;
  const setSession = (session) => store.setState({ session });
  const startGame = (table) =>
    setSession(createLifeSession(table, { playId: createUuid(), now: clock.now().getTime() }));

  return {
    store,
    startGame,
    restartGame: () => startGame(getSession()),
    discardGame: () => setSession(null),
    changeLife: (seat, delta) =>
      setSession(applyLifeDelta(getSession(), { seat, delta, now: clock.now().getTime() })),
    undoChange: (change) => setSession(revertChange(getSession(), change)),
  };
});

export const useLocalCounter = () => getLocalCounter(useRuntime());

/** Subscribes to `selector(session)` of a Counter. Returns null while it has no game. */
export const useLifeSession = (counter, selector = (session) => session) =>
  useStore(counter.store, ({ session }) => session && selector(session));

/** Reports whether the counter's game has been saved as a play. Undefined while that is read. */
export function useIsGameLogged(counter) {
  const playId = useLifeSession(counter, (session) => session.playId);
  const readIsLogged = async (connection) => Boolean(await findPlay(connection, playId));
  return useLocalQuery(['isPlayStored', playId], readIsLogged).data;
}

import { useQuery } from '@tanstack/react-query';
import { Mutex } from 'async-mutex';
import { hasActivePro } from '../lib/entitlement.js';
import { useRuntime, useServices } from './runtime.js';
import { defineStore, useStoreState } from './stores.js';

const SESSION_KEY = 'session';
const USER_QUERY_KEY = ['currentUser'];
const EMPTY_SESSION = { token: null, user: null };

export const getSessionStore = defineStore(EMPTY_SESSION);

export async function restoreSession(runtime) {
  const storedSession = await runtime.services.secureStore.getItem(SESSION_KEY);
  if (storedSession) getSessionStore(runtime).setState(JSON.parse(storedSession));
}

/** @param {import('../api/generated/types.gen.js').Session} session */
export async function saveSession(runtime, session) {
  getSessionStore(runtime).setState(session);
  await runtime.services.secureStore.setItem(SESSION_KEY, JSON.stringify(session));
}

export async function clearSession(runtime) {
  getSessionStore(runtime).setState(EMPTY_SESSION);
  await runtime.services.secureStore.deleteItem(SESSION_KEY);
}

/** Replaces the cached user, unless the session has changed to another user since the request. */
export async function updateSessionUser(runtime, user) {
  const { token, user: currentUser } = getSessionStore(runtime).getState();
  if (currentUser?.id === user.id) await saveSession(runtime, { token, user });
}

/** Supplies the API client's token. The first request that needs one creates an anonymous user. */
export function createCredentials(runtime) {
  const store = getSessionStore(runtime);
  const mutex = new Mutex();

  return {
    getToken: () =>
      mutex.runExclusive(async () => {
        if (!store.getState().token) {
          await saveSession(runtime, await runtime.api.createDeviceSession());
        }
        return store.getState().token;
      }),

    async discardToken(refusedToken) {
      if (store.getState().token === refusedToken) await clearSession(runtime);
      return true;
    },
  };
}

/** Refreshes the cached user at launch, on reconnecting and on returning to the foreground. */
export function useUserRefresh() {
  const runtime = useRuntime();
  useQuery({
    queryKey: USER_QUERY_KEY,
    async queryFn() {
      const user = await runtime.api.getCurrentUser();
      await updateSessionUser(runtime, user);
      return user;
    },
  });
}

export const refreshUser = ({ queryClient }) =>
  queryClient.invalidateQueries({ queryKey: USER_QUERY_KEY });

/** @returns {import('../api/generated/types.gen.js').User | null} Null before the first request. */
export const useUser = () => useStoreState(getSessionStore, (session) => session.user);

export function useIsPro() {
  const { clock } = useServices();
  return hasActivePro(useUser(), clock.now());
}

import { useQuery } from '@tanstack/react-query';
import { Mutex } from 'async-mutex';
import { useTranslation } from 'react-i18next';
import { countUsedQuestions, hasActivePro } from '../lib/entitlement.js';
import { useRuntime, useServices } from './runtime.js';
import { definePersistentStore, defineStore, useStoreState } from './stores.js';

const SESSION_KEY = 'session';
const USER_QUERY_KEY = ['currentUser'];
const EMPTY_SESSION = { token: null, user: null };

export const getSessionStore = defineStore(EMPTY_SESSION);

/** `refusedUser` is the signed-in user whose token the server refused, until Sign In has opened. */
export const getRefusalStore = defineStore({ refusedUser: null });

/** The weekly count of the account that last left this phone. The next anonymous user continues it. */
const getCarriedQuotaStore = definePersistentStore('carriedQuota', { quota: null });

export const isSignedIn = (user) => user?.isAnonymous === false;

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
  const { user } = getSessionStore(runtime).getState();
  if (isSignedIn(user)) {
    const { questionsUsedThisWeek, weekStart } = user;
    getCarriedQuotaStore(runtime).setState({ quota: { questionsUsedThisWeek, weekStart } });
  }
  getSessionStore(runtime).setState(EMPTY_SESSION);
  await runtime.services.secureStore.deleteItem(SESSION_KEY);
}

/** Revokes a token that the phone no longer keeps. Offline, the token is only forgotten. */
export function revokeToken({ api }, token) {
  api.revokeSession({ auth: token }).catch(() => {});
}

/** Replaces the cached user, unless the session has changed to another user since the request. */
export async function updateSessionUser(runtime, user) {
  const { token, user: currentUser } = getSessionStore(runtime).getState();
  if (currentUser?.id === user.id) await saveSession(runtime, { token, user });
}

function createDeviceSession(runtime) {
  const { quota } = getCarriedQuotaStore(runtime).getState();
  const carriedQuestionCount = quota ? countUsedQuestions(quota, runtime.services.clock.now()) : 0;
  return runtime.api.createDeviceSession({ query: { carriedQuestionCount } });
}

/** Supplies the API client's token. The first request that needs one creates an anonymous user. */
export function createCredentials(runtime) {
  const store = getSessionStore(runtime);
  const mutex = new Mutex();
  // A refusal can arrive after the session has changed, so the store cannot say whose token it was.
  const accountTokens = new Set();

  async function getToken() {
    if (!store.getState().token) {
      const deviceSession = await createDeviceSession(runtime);
      // A sign-in may have completed during the request.
      if (!store.getState().token) await saveSession(runtime, deviceSession);
    }
    const { token, user } = store.getState();
    if (isSignedIn(user)) accountTokens.add(token);
    return token;
  }

  /** An account's request is never repeated, since it would be sent as another user. */
  async function discardToken(refusedToken) {
    const { token, user } = store.getState();
    if (token === refusedToken) {
      await clearSession(runtime);
      if (isSignedIn(user)) getRefusalStore(runtime).setState({ refusedUser: user });
    }
    return !accountTokens.has(refusedToken);
  }

  return { getToken: () => mutex.runExclusive(getToken), discardToken };
}

/**
 * Refreshes the cached user at launch, on reconnecting and on returning to the foreground,
 * and tells the server when the interface language has changed. Returns true during a refresh.
 */
export function useUserRefresh() {
  const runtime = useRuntime();
  const language = useTranslation().i18n.resolvedLanguage;
  const { isFetching } = useQuery({
    queryKey: [...USER_QUERY_KEY, language],
    async queryFn() {
      const user = await runtime.api.getCurrentUser();
      await updateSessionUser(runtime, user);
      if (user.language !== language) await runtime.api.updateCurrentUser({ body: { language } });
      return user;
    },
  });
  return isFetching;
}

export const refreshUser = ({ queryClient }) =>
  queryClient.invalidateQueries({ queryKey: USER_QUERY_KEY });

/** @returns {import('../api/generated/types.gen.js').User | null} Null before the first request. */
export const useUser = () => useStoreState(getSessionStore, (session) => session.user);

export const useIsSignedIn = () => isSignedIn(useUser());

export function useIsPro() {
  const { clock } = useServices();
  return hasActivePro(useUser(), clock.now());
}

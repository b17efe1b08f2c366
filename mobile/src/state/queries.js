import {
  focusManager,
  MutationCache,
  onlineManager,
  QueryClient,
  useInfiniteQuery,
  useMutation,
  useQuery,
} from '@tanstack/react-query';
import { useId, useSyncExternalStore } from 'react';
import { createOfflineError, isTransientError } from '../api/ApiError.js';
import { useRuntime } from './runtime.js';

const LOCAL_SCOPE = 'local';

/**
 * Creates the cache for server and SQLite queries. Server queries pause while offline. Local
 * queries run again after each write. A failed mutation shows a toast, unless its caller shows
 * the error and sets `meta: { isErrorHandled: true }`.
 */
export function createQueryClient({ services, database, showError }) {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 60_000,
        retry: (failureCount, error) => failureCount < 1 && isTransientError(error),
      },
      mutations: { networkMode: 'always' },
    },
    mutationCache: new MutationCache({
      onError(error, _variables, _result, mutation) {
        if (!mutation.meta?.isErrorHandled) showError(error);
      },
    }),
  });
  queryClient.setQueryDefaults([LOCAL_SCOPE], { networkMode: 'always', staleTime: Infinity });

  database.subscribe(() => queryClient.invalidateQueries({ queryKey: [LOCAL_SCOPE] }));
  services.network.subscribe((isOnline) => onlineManager.setOnline(isOnline));
  services.appState.subscribe((isForeground) => focusManager.setFocused(isForeground));
  return queryClient;
}

/**
 * Discards what is cached for the previous user. Mounted local queries are left alone: they follow
 * SQLite by themselves, and a reset would unmount an open form.
 */
export function resetUserQueries({ queryClient }) {
  queryClient.removeQueries({
    queryKey: [LOCAL_SCOPE],
    predicate: (query) => query.getObserversCount() === 0,
  });
  queryClient.resetQueries({ predicate: ({ queryKey }) => queryKey[0] !== LOCAL_SCOPE });
}

/** Queries SQLite with `readData(connection)`. `key` lists every value that the read uses. */
export function useLocalQuery(key, readData, options) {
  const { database } = useRuntime();
  return useQuery({
    queryKey: [LOCAL_SCOPE, ...key],
    queryFn: () => database.read(readData),
    ...options,
  });
}

/** Reads SQLite once for each mount, for a form, which keeps the values that it opened with. */
export const useSnapshotQuery = (readData) =>
  useLocalQuery(['snapshot', useId()], readData, { gcTime: 0, staleTime: 'static' });

const flattenPages = ({ pages }) => pages.flatMap((page) => page.items);

/**
 * Queries SQLite a page at a time. `readPage(connection, cursor)` returns `{ items, nextCursor }`
 * and first receives a null cursor. The query's `data` is the items loaded so far.
 */
export function useLocalPagedQuery(key, readPage, options) {
  const { database } = useRuntime();
  return useInfiniteQuery({
    queryKey: [LOCAL_SCOPE, ...key],
    queryFn: ({ pageParam }) => database.read((connection) => readPage(connection, pageParam)),
    initialPageParam: null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    select: flattenPages,
    ...options,
  });
}

/** Returns a mutation that runs `writeData(connection, variables)` in one transaction. */
export function useLocalMutation(writeData, options) {
  const { database } = useRuntime();
  return useMutation({
    mutationFn: (variables) => database.write((connection) => writeData(connection, variables)),
    ...options,
  });
}

export const isDeviceOnline = () => onlineManager.isOnline();

export function throwIfOffline() {
  if (!isDeviceOnline()) throw createOfflineError();
}

export const useIsOnline = () => useSyncExternalStore(onlineManager.subscribe, isDeviceOnline);

export const useIsForeground = () =>
  useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());

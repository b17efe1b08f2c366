import { useMutation } from '@tanstack/react-query';
import { resetUserQueries } from '../queries.js';
import { useRuntime } from '../runtime.js';
import { clearSession, getSessionStore, revokeToken } from '../session.js';
import { clearLocalData, countUnsentChanges } from '../sync/localData.js';
import { syncNow } from '../sync/scheduler.js';

/** The session goes first, so that no sync can fetch the records again while they are cleared. */
async function clearAccount(runtime) {
  await clearSession(runtime);
  await clearLocalData(runtime);
  resetUserQueries(runtime);
}

/** `mutate()` attempts a backup. Its `data` is the number of changes that remain unsent. */
export function useFinalBackup() {
  const runtime = useRuntime();
  return useMutation({
    async mutationFn() {
      await Promise.allSettled([syncNow(runtime)]);
      return countUnsentChanges(runtime);
    },
  });
}

export function useSignOut() {
  const runtime = useRuntime();
  const { i18n, services } = runtime;
  return useMutation({
    async mutationFn() {
      const { token } = getSessionStore(runtime).getState();
      await clearAccount(runtime);
      revokeToken(runtime, token);
    },
    onSuccess: () => services.toast.show({ message: i18n.t('account.signOut.done') }),
  });
}

/** Nothing is removed from the phone unless the server has deleted the account. */
export function useDeleteAccount() {
  const runtime = useRuntime();
  const { api, i18n, services } = runtime;
  return useMutation({
    async mutationFn() {
      await api.deleteCurrentUser();
      await clearAccount(runtime);
    },
    onSuccess: () => services.toast.show({ message: i18n.t('account.deletion.done') }),
  });
}

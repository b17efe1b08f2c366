import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { isTransientError } from '../../api/ApiError.js';
import { describeError } from '../../i18n/describeError.js';
import { resetUserQueries } from '../queries.js';
import { useRuntime } from '../runtime.js';
import { getSessionStore, revokeToken, saveSession } from '../session.js';
import { clearLocalData, countUnsentChanges, getLocalDataOwner } from '../sync/localData.js';

/** The current token lets the server merge this phone's anonymous user into the account. */
function buildMergeHeaders(runtime) {
  const { token } = getSessionStore(runtime).getState();
  return token ? { Authorization: `Bearer ${token}` } : {};
}

/** Returns `{ email, apple }`. Email is offered until the server says that it has none. */
export function useSignInMethods() {
  const { api, services } = useRuntime();
  const { data: methods } = useQuery({
    queryKey: ['signInMethods'],
    async queryFn() {
      const { email, apple } = await api.getSignInMethods();
      return { email, apple: apple && (await services.appleSignIn.isAvailable()) };
    },
  });
  return methods ?? { email: true, apple: false };
}

/** A failure of the server is a toast. `fieldError` words any other, for display beside the field. */
function useFormRequest(sendRequest, { onSuccess, onRefused }) {
  const runtime = useRuntime();
  const { t } = runtime.i18n;

  function reportFailure(error) {
    const message = t('account.signIn.staysLocal', { cause: describeError(t, error) });
    runtime.services.toast.show({ tone: 'danger', message });
  }

  const { error, isPending, mutate, reset } = useMutation({
    mutationFn: (variables) => sendRequest(runtime, variables),
    meta: { isErrorHandled: true },
    onSuccess,
    onError: (cause) => (isTransientError(cause) ? reportFailure(cause) : onRefused?.()),
  });
  const fieldError = error && !isTransientError(error) ? describeError(t, error) : undefined;
  return { fieldError, isPending, mutate, reset };
}

const sendCode = ({ api, i18n }, email) =>
  api.sendSignInCode({ body: { email, language: i18n.resolvedLanguage } });

const verifyCode = (runtime, body) =>
  runtime.api.signInWithCode({ body, headers: buildMergeHeaders(runtime) });

/** `mutate(email)` mails a code, then calls `onSent(email)`. */
export const useSendCode = (onSent) =>
  useFormRequest(sendCode, { onSuccess: (_reply, email) => onSent(email) });

/** `mutate({ email, code })` calls `onSuccess(session)` or `onRefused()`. */
export const useVerifyCode = (callbacks) => useFormRequest(verifyCode, callbacks);

/** `mutate()` opens Apple's dialog and, unless the user cancels it, calls `onSession(session)`. */
export function useAppleSignIn(onSession) {
  const runtime = useRuntime();
  return useMutation({
    async mutationFn() {
      const body = await runtime.services.appleSignIn.requestCredential();
      return body && runtime.api.signInWithApple({ body, headers: buildMergeHeaders(runtime) });
    },
    onSuccess: (session) => session && onSession(session),
  });
}

/** Returns the owner of this phone's records when that is another account than `user`, or null. */
async function findOtherOwner(runtime, user) {
  const owner = await getLocalDataOwner(runtime);
  return owner && owner.id !== user.id ? owner : null;
}

async function startSession(runtime, session) {
  if (await findOtherOwner(runtime, session.user)) await clearLocalData(runtime);
  await saveSession(runtime, session);
  resetUserQueries(runtime);
  runtime.services.toast.show({ message: runtime.i18n.t('account.signIn.done') });
}

/**
 * `offerSession(session)` signs in at once, unless that would discard another account's unsent
 * changes. Then `pendingSwitch` describes them until `confirmSwitch` or `cancelSwitch` is called.
 */
export function useSessionStart() {
  const runtime = useRuntime();
  const [pendingSwitch, setPendingSwitch] = useState(null);
  const switchMutation = useMutation({ mutationFn: (session) => startSession(runtime, session) });

  async function offerSession(session) {
    const owner = await findOtherOwner(runtime, session.user);
    const unsentCount = owner ? await countUnsentChanges(runtime) : 0;
    if (unsentCount > 0) setPendingSwitch({ session, owner, unsentCount });
    else await startSession(runtime, session);
  }

  function cancelSwitch() {
    if (!pendingSwitch || switchMutation.isPending) return;
    revokeToken(runtime, pendingSwitch.session.token);
    setPendingSwitch(null);
  }

  return {
    offerSession,
    pendingSwitch,
    isSwitching: switchMutation.isPending,
    confirmSwitch: () => switchMutation.mutate(pendingSwitch.session),
    cancelSwitch,
  };
}

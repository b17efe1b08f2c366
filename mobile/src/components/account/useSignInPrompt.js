import { router } from 'expo-router';
import { useEffect } from 'react';
import { useRuntime } from '../../state/runtime.js';
import { getRefusalStore } from '../../state/session.js';
import { useStoreState } from '../../state/stores.js';

/** Opens Sign In after the server has refused the token of a signed-in user. */
export function useSignInPrompt() {
  const runtime = useRuntime();
  const refusedUser = useStoreState(getRefusalStore, (state) => state.refusedUser);

  useEffect(() => {
    if (!refusedUser) return;
    getRefusalStore(runtime).setState({ refusedUser: null });
    const params = { reason: 'signedOut', email: refusedUser.email ?? '' };
    router.push({ pathname: '/sign-in', params });
  }, [runtime, refusedUser]);
}

import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { memoizePerRuntime, useRuntime } from '../runtime.js';
import { getSessionStore, refreshUser, updateSessionUser, useIsPro } from '../session.js';

const ENTITLEMENT_QUERY_KEY = ['entitlement'];
const PAYMENT_POLL_INTERVAL_MS = 3000;
// A longer timer would miss a change of the phone's clock, and one of 25 days would overflow.
const MAX_EXPIRY_CHECK_DELAY_MS = 60_000;

/** @type {(runtime: object) => import('../../services/billing.js').Billing} */
export const getBilling = memoizePerRuntime(({ api, services }) =>
  services.createBilling({ api, links: services.links }),
);

async function saveEntitlement(runtime, entitlement) {
  const { userId, isPro, proExpiresAt } = entitlement;
  const { user } = getSessionStore(runtime).getState();
  await updateSessionUser(runtime, { ...user, id: userId, isPro, proExpiresAt });
  return entitlement;
}

const buildEntitlementQuery = (runtime) => ({
  queryKey: ENTITLEMENT_QUERY_KEY,
  queryFn: async () => saveEntitlement(runtime, await getBilling(runtime).getEntitlement()),
  // After launch, useUserRefresh keeps the entitlement current.
  staleTime: Infinity,
});

/** Makes the session's user free when the entitlement expires. Returns the function that stops it. */
function watchExpiry(runtime) {
  const { appState, clock } = runtime.services;
  const store = getSessionStore(runtime);
  let timer;

  function checkExpiry() {
    clearTimeout(timer);
    const { user } = store.getState();
    if (!user?.isPro || !user.proExpiresAt) return;

    const remainingMs = new Date(user.proExpiresAt) - clock.now();
    if (remainingMs > 0) {
      timer = setTimeout(checkExpiry, Math.min(remainingMs, MAX_EXPIRY_CHECK_DELAY_MS));
      return;
    }
    store.setState({ user: { ...user, isPro: false } });
    // The subscription may have renewed.
    refreshUser(runtime);
  }

  const subscriptions = [store.subscribe(checkExpiry), appState.subscribe(checkExpiry)];
  checkExpiry();
  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    clearTimeout(timer);
  };
}

/** Checks the entitlement at launch, and ends it at its expiry. */
export function useEntitlementCheck() {
  const runtime = useRuntime();
  useQuery({ ...buildEntitlementQuery(runtime), notifyOnChangeProps: [] });
  useEffect(() => watchExpiry(runtime), [runtime]);
}

async function purchasePlan(runtime, planId) {
  const result = await getBilling(runtime).purchase(planId);
  // A user may also pay and then close the checkout page. A failed check is not a failed purchase.
  await runtime.queryClient.refetchQueries({ queryKey: ENTITLEMENT_QUERY_KEY });
  return result;
}

async function restorePurchases(runtime) {
  const { isPro } = await saveEntitlement(runtime, await getBilling(runtime).restore());
  return isPro ? 'restored' : 'nothingToRestore';
}

/**
 * Returns the Paywall's actions. `outcome` is that of the latest one: `paid`, `cancelled`,
 * `restored` or `nothingToRestore`. After `paid`, the entitlement is polled until it arrives.
 */
export function useCheckout({ onSignInRequired }) {
  const runtime = useRuntime();
  const isPro = useIsPro();
  const meta = { isErrorHandled: true };
  const purchase = useMutation({ mutationFn: (planId) => purchasePlan(runtime, planId), meta });
  const restoration = useMutation({ mutationFn: () => restorePurchases(runtime), meta });
  useQuery({
    ...buildEntitlementQuery(runtime),
    refetchInterval: purchase.data === 'paid' && !isPro && PAYMENT_POLL_INTERVAL_MS,
    notifyOnChangeProps: [],
  });

  function handlePurchaseError(error) {
    if (error.code !== 'signInRequired') return;
    purchase.reset();
    onSignInRequired();
  }

  return {
    outcome: purchase.data ?? restoration.data,
    error: purchase.error ?? restoration.error,
    isPurchasing: purchase.isPending,
    isRestoring: restoration.isPending,
    startPurchase(planId) {
      restoration.reset();
      purchase.mutate(planId, { onError: handlePurchaseError });
    },
    startRestore() {
      // A payment stays pending, so that it is not made twice.
      if (purchase.data !== 'paid') purchase.reset();
      restoration.mutate();
    },
  };
}

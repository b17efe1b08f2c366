import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useRuntime } from './runtime.js';
import { getSyncStore } from './sync/runs.js';
import { refreshRecords, useAccountId } from './sync/scheduler.js';

const CREDENTIAL_REF_KEY = 'credentialRef';
const ACTIVE_POLL_INTERVAL_MS = 1500;
const IDLE_POLL_INTERVAL_MS = 60_000;
/** The server waits for BoardGameGeek before it answers a request to link. */
const LINK_TIMEOUT_MS = 65_000;

const buildQueryKey = (accountId) => ['community', accountId];

function getPollInterval({ state }) {
  const account = state.data?.account;
  if (!account) return false;
  return account.progress ? ACTIVE_POLL_INTERVAL_MS : IDLE_POLL_INTERVAL_MS;
}

/** Queries `{ isAvailable, account }`. `account` is absent unless one is linked. */
export function useCommunity(options) {
  const { api } = useRuntime();
  return useQuery({
    queryKey: buildQueryKey(useAccountId()),
    queryFn: () => api.getCommunityState(),
    ...options,
  });
}

/** Follows the server's sync with BoardGameGeek, and receives the records that it writes. */
export function useCommunityUpdates() {
  const runtime = useRuntime();
  const { data, refetch } = useCommunity({
    enabled: useAccountId() !== null,
    refetchInterval: getPollInterval,
  });
  const revision = data?.account?.revision;
  const isLinked = revision !== undefined;

  useEffect(() => {
    // The backup status shows a failure.
    if (revision > 0) refreshRecords(runtime).catch(() => {});
  }, [runtime, revision]);

  useEffect(() => {
    if (!isLinked) return undefined;
    // Any sync of this phone may have started one on the server.
    return getSyncStore(runtime).subscribe(({ activeRunCount }) => {
      if (activeRunCount === 0) refetch();
    });
  }, [runtime, isLinked, refetch]);
}

/** Returns a mutation that caches the state with which `sendRequest(runtime, variables)` resolves. */
function useCommunityMutation(sendRequest, options) {
  const runtime = useRuntime();
  const queryKey = buildQueryKey(useAccountId());
  return useMutation({
    async mutationFn(variables) {
      const state = await sendRequest(runtime, variables);
      await runtime.queryClient.cancelQueries({ queryKey });
      runtime.queryClient.setQueryData(queryKey, state);
    },
    ...options,
  });
}

/** The server has to know this phone's plays before it imports, or it could import them again. */
async function linkAccount(runtime, credentials) {
  await refreshRecords(runtime);
  const { credentialRef, ...state } = await runtime.api.linkCommunityAccount({
    body: credentials,
    timeout: LINK_TIMEOUT_MS,
  });
  if (credentialRef) await runtime.services.secureStore.setItem(CREDENTIAL_REF_KEY, credentialRef);
  return state;
}

export const eraseCredentialRef = ({ services }) =>
  services.secureStore.deleteItem(CREDENTIAL_REF_KEY);

async function unlinkAccount(runtime) {
  const state = await runtime.api.unlinkCommunityAccount();
  await eraseCredentialRef(runtime);
  return state;
}

async function startSync(runtime) {
  await refreshRecords(runtime);
  return runtime.api.startCommunitySync();
}

async function decideReview({ api, services }, { reviewId, isApproved }) {
  const credentialRef = (await services.secureStore.getItem(CREDENTIAL_REF_KEY)) ?? undefined;
  return api.decideCommunityReview({ path: { reviewId }, body: { isApproved, credentialRef } });
}

/** Its variables are `{ username, password }`, which a zero `gcTime` keeps out of the cache. */
export const useLinkAccount = () =>
  useCommunityMutation(linkAccount, { gcTime: 0, meta: { isErrorHandled: true } });

export const useUnlinkAccount = () => useCommunityMutation(unlinkAccount);

export const useStartCommunitySync = () => useCommunityMutation(startSync);

/** Calls `onPasswordRequired` when this phone has to prove the password before it decides. */
export function useDecideReview(onPasswordRequired) {
  const { showError } = useRuntime();
  const { refetch } = useCommunity();
  return useCommunityMutation(decideReview, {
    meta: { isErrorHandled: true },
    onError(error) {
      if (error.code === 'passwordRequired') onPasswordRequired();
      else showError(error);
      refetch();
    },
  });
}

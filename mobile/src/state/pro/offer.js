import { useQuery } from '@tanstack/react-query';
import { useRuntime } from '../runtime.js';
import { useIsPro } from '../session.js';
import { definePersistentStore, useStoreState } from '../stores.js';

/** The features of this release that a server can keep for Pro users. */
const GATED_FEATURES = ['teamSplit'];

/** The server's latest list, kept for use offline. */
const getEarlyAccessStore = definePersistentStore('earlyAccess', { features: GATED_FEATURES });

/** Queries the server's plans and early access features. */
export function useProOffer() {
  const runtime = useRuntime();
  return useQuery({
    queryKey: ['proOffer'],
    async queryFn() {
      const offer = await runtime.api.getProOffer();
      const features = GATED_FEATURES.filter((name) => offer.earlyAccessFeatures.includes(name));
      getEarlyAccessStore(runtime).setState({ features });
      return offer;
    },
  });
}

/** Returns the names of the features that only Pro users have so far. */
export function useEarlyAccessFeatures() {
  useProOffer();
  return useStoreState(getEarlyAccessStore, (state) => state.features);
}

/** Reports whether the user has `feature`: everyone does once it has left early access. */
export function useHasFeature(feature) {
  const isInEarlyAccess = useEarlyAccessFeatures().includes(feature);
  return useIsPro() || !isInEarlyAccess;
}

import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useRuntime } from '../runtime.js';

/** Picks one of the operator's ads for as long as the caller is mounted. `ad` may be undefined. */
export function useAd(language) {
  const { api, services } = useRuntime();
  const [randomFraction] = useState(services.random);
  const { data: ads = [], isLoading } = useQuery({
    queryKey: ['ads', language],
    queryFn: async () => (await api.listAds({ query: { language } })).items,
  });
  return { ad: ads[Math.floor(randomFraction * ads.length)], isLoading };
}

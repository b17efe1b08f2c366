import { useEffect, useState } from 'react';

/**
 * Returns a List's `onEndReached` for a paged query. The list reports its end once for each `data`,
 * so the request is kept through a refetch, which delays or cancels the next page.
 */
export function useLoadNextPage({ data, hasNextPage, isFetching, isError, fetchNextPage }) {
  const [exhaustedData, setExhaustedData] = useState(null);
  const shouldFetch = data === exhaustedData && hasNextPage && !isFetching && !isError;
  useEffect(() => {
    if (shouldFetch) fetchNextPage();
  }, [shouldFetch, fetchNextPage]);
  return () => setExhaustedData(data);
}

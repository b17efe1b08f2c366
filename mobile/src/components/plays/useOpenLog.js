import { router } from 'expo-router';
import { EMPTY_FILTERS } from '../../lib/plays/playList.js';
import { getPlayFilterStore } from '../../state/plays/plays.js';
import { useRuntime } from '../../state/runtime.js';

/** Returns `openLog(filters)`, which returns to the Log tab with just those filters. */
export function useOpenLog() {
  const filterStore = getPlayFilterStore(useRuntime());
  return (filters) => {
    filterStore.setState({ ...EMPTY_FILTERS, ...filters });
    router.dismissTo('/log');
  };
}

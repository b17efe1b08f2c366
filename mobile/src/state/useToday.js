import { useSyncExternalStore } from 'react';
import { formatCalendarDate } from '../lib/calendarDate.js';
import { useServices } from './runtime.js';

/** Returns today's `YYYY-MM-DD` date, and renders again when the app resumes on a later day. */
export function useToday() {
  const { appState, clock } = useServices();
  return useSyncExternalStore(appState.subscribe, () => formatCalendarDate(clock.now()));
}

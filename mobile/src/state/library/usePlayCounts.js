import { readPlayCounts } from '../../db/playCounts.js';
import { useLocalQuery } from '../queries.js';

const NO_PLAY_COUNTS = new Map();

/** Returns play counts by game id. The map is empty until it has loaded. */
export const usePlayCounts = () =>
  useLocalQuery(['playCounts'], readPlayCounts).data ?? NO_PLAY_COUNTS;

import { readPlayCounts } from '../../db/playCounts.js';
import { useLocalQuery } from '../queries.js';

/** Queries the play count of each played game, by game id. */
export const usePlayCounts = () => useLocalQuery(['playCounts'], readPlayCounts);

import { shallow } from 'zustand/shallow';
import { readPlayCounts } from '../../db/plays/counts.js';
import { useLocalQuery } from '../queries.js';

/** TanStack Query does not compare Maps, and each new one sorts and renders the collection again. */
const keepEqualMap = (previous, next) => (shallow(previous, next) ? previous : next);

/** Queries the play count of each played game, by game id. */
export const usePlayCounts = () =>
  useLocalQuery(['playCounts'], readPlayCounts, { structuralSharing: keepEqualMap });

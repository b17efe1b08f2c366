import { keepPreviousData } from '@tanstack/react-query';
import { findGame, saveRecentGame } from '../../db/games.js';
import {
  findPlay,
  listLatestPlays,
  listPlaces,
  listPlayedGames,
  listPlayPage,
} from '../../db/plays/list.js';
import { deletePlays, readPlays, savePlays } from '../../db/plays/records.js';
import { EMPTY_FILTERS } from '../../lib/plays/playList.js';
import { PLAY_DEFAULTS, playSchema } from '../../lib/plays/playRecord.js';
import { useLocalMutation, useLocalPagedQuery, useLocalQuery } from '../queries.js';
import { useRuntime, useServices } from '../runtime.js';
import { defineStore, useStoreState } from '../stores.js';
import { sweepOrphanedPhotos } from './photoFiles.js';

export const getPlayFilterStore = defineStore({ ...EMPTY_FILTERS, sort: 'newest' });

/** Returns `[filters, updateFilters]` for the Log tab. */
export function usePlayFilters() {
  const { setState } = getPlayFilterStore(useRuntime());
  return [useStoreState(getPlayFilterStore, (filters) => filters), setState];
}

export const usePlayList = (filters) =>
  useLocalPagedQuery(
    ['playList', filters],
    (connection, cursor) => listPlayPage(connection, filters, cursor),
    { placeholderData: keepPreviousData },
  );

/** Returns the function that pull to refresh calls. */
export function useRefreshPlays() {
  const { queryClient } = useRuntime();
  return () =>
    queryClient.refetchQueries({
      type: 'active',
      predicate: ({ queryKey }) => queryKey.includes('playList'),
    });
}

export const usePlay = (playId, options) =>
  useLocalQuery(['play', playId], (connection) => findPlay(connection, playId), options);

/** Queries the latest `limit` plays of one game, or of all games. */
export const useLatestPlays = ({ gameId, limit }) =>
  useLocalQuery(['latestPlays', gameId, limit], (connection) =>
    listLatestPlays(connection, { gameId }, limit),
  );

export const usePlaces = (options) => useLocalQuery(['places'], listPlaces, options);

export const usePlayedGames = (options) => useLocalQuery(['playedGames'], listPlayedGames, options);

/** Returns a mutation that applies `fields` to the stored play of their `id`, or creates it. */
export function useSavePlay() {
  const { clock } = useServices();
  return useLocalMutation(async (connection, fields) => {
    const now = clock.now();
    const updatedAt = now.toISOString();
    const [storedPlay] = await readPlays(connection, [fields.id]);
    const play = { ...PLAY_DEFAULTS, createdAt: updatedAt, ...storedPlay, ...fields, updatedAt };
    await savePlays(connection, [playSchema.parse(play)]);
    await saveRecentGame(connection, await findGame(connection, play.gameId), now);
  });
}

export function useDeletePlay() {
  const runtime = useRuntime();
  return useLocalMutation((connection, playId) => deletePlays(connection, [playId]), {
    onSuccess() {
      sweepOrphanedPhotos(runtime).catch(runtime.showError);
    },
  });
}

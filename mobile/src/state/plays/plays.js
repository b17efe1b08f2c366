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
import { preserveConcurrentEdit } from '../../sync/conflicts.js';
import {
  useLocalMutation,
  useLocalPagedQuery,
  useLocalQuery,
  useSnapshotQuery,
} from '../queries.js';
import { useRuntime, useServices } from '../runtime.js';
import { defineStore, useStoreState } from '../stores.js';
import { refreshRecords } from '../sync/scheduler.js';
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

/** Returns the pull-to-refresh action of the Log. A failure shows a toast. */
export function useRefreshPlays() {
  const runtime = useRuntime();
  return () => refreshRecords(runtime).catch(runtime.showError);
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

/** Returns a mutation that applies a form's `fields` to the play `id`, or creates it. */
export function useSavePlay(id) {
  const { clock } = useServices();
  const openedPlay = useSnapshotQuery((connection) => readPlays(connection, [id])).data?.[0];
  return useLocalMutation(async (connection, fields) => {
    const now = clock.now();
    const updatedAt = now.toISOString();
    const [storedPlay] = await readPlays(connection, [id]);
    const play = {
      ...PLAY_DEFAULTS,
      id,
      createdAt: updatedAt,
      ...storedPlay,
      ...fields,
      updatedAt,
    };
    if (openedPlay) await preserveConcurrentEdit(connection, { type: 'play', id }, openedPlay);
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

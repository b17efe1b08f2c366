import { throwNetworkError } from '../../api/ApiError.js';
import {
  getAudioPath,
  listAudioPaths,
  MUSIC_DIRECTORY,
  selectRetainedSoundtracks,
} from '../../lib/music.js';
import { definePersistentStore } from '../stores.js';

export const MAX_CACHE_BYTE_COUNT = 120_000_000;

/** Lists the cached soundtracks, most recently used first. */
const getCacheStore = definePersistentStore('musicCache', { soundtracks: [] });

/** Returns the cached soundtrack of `gameId` in `mood`, if both of its files are stored. */
export function findCachedSoundtrack(runtime, { gameId, mood }) {
  const { files } = runtime.services;
  return getCacheStore(runtime)
    .getState()
    .soundtracks.filter((soundtrack) => soundtrack.gameId === gameId && soundtrack.mood === mood)
    .find((soundtrack) => listAudioPaths(soundtrack).every((path) => files.hasFile(path)));
}

/** Makes a soundtrack the most recently used. */
export function recordSoundtrackUse(runtime, { id, gameId, mood, title, ambience }) {
  getCacheStore(runtime).setState(({ soundtracks }) => ({
    soundtracks: [
      { id, gameId, mood, title, ambience },
      ...soundtracks.filter((soundtrack) => soundtrack.id !== id),
    ],
  }));
}

/** Downloads a track or an ambience unless it is stored. Concurrent calls share one download. */
export async function storeAudioFile({ api, queryClient, services: { files } }, { id, url }) {
  const path = getAudioPath({ id });
  if (files.hasFile(path)) return;
  await queryClient.fetchQuery({
    queryKey: ['audioFile', id],
    async queryFn() {
      await files.downloadFile(api.resolveUrl(url), path).catch(throwNetworkError);
      return path;
    },
    networkMode: 'always',
    retry: false,
    staleTime: 0,
  });
}

/** Deletes the least recently used files beyond MAX_CACHE_BYTE_COUNT. */
export async function trimCache(runtime) {
  const { files } = runtime.services;
  const store = getCacheStore(runtime);
  const storedFiles = await files.listFiles(MUSIC_DIRECTORY);
  const soundtracks = selectRetainedSoundtracks(
    store.getState().soundtracks,
    new Map(storedFiles.map(({ path, size }) => [path, size])),
    MAX_CACHE_BYTE_COUNT,
  );
  store.setState({ soundtracks });

  const retainedPaths = new Set(soundtracks.flatMap(listAudioPaths));
  const evictedFiles = storedFiles.filter(({ path }) => !retainedPaths.has(path));
  await Promise.all(evictedFiles.map(({ path }) => files.deleteFile(path)));
}

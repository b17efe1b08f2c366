import { ApiError } from '../../api/ApiError.js';
import { getAudioPath } from '../../lib/music.js';
import { throwIfOffline } from '../queries.js';
import { findCachedSoundtrack, recordSoundtrackUse, storeAudioFile, trimCache } from './cache.js';

const POLL_INTERVAL_MS = 500;
const MAX_POLL_COUNT = 90;

const requestSoundtrack = ({ api }, { game, mood, signal }) =>
  api.requestSoundtrack({ path: { gameId: game.id }, body: { mood, gameName: game.name }, signal });

/** Counts polls instead of time, because Android suspends timers in the background. */
async function waitUntilRendered(runtime, request, firstReply) {
  let soundtrack = firstReply;
  for (let pollCount = 0; soundtrack.status !== 'ready'; pollCount += 1) {
    if (pollCount === MAX_POLL_COUNT) {
      const message = `Track ${soundtrack.id} is still rendering after ${pollCount} polls`;
      throw new ApiError({ code: 'renderTimeout', message });
    }
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    soundtrack = await requestSoundtrack(runtime, request);
  }
  return soundtrack;
}

/** Calls `onReply(soundtrack)`, then stores the ambience and the rendered track. */
async function downloadSoundtrack(runtime, request, onReply) {
  throwIfOffline();

  async function storeAmbience(soundtrack) {
    recordSoundtrackUse(runtime, { ...soundtrack, gameId: request.game.id, mood: request.mood });
    onReply?.(soundtrack);
    await storeAudioFile(runtime, soundtrack.ambience);
  }

  async function requestRenderedSoundtrack() {
    const firstReply = await requestSoundtrack(runtime, request);
    await storeAmbience(firstReply);
    const lastReply = await waitUntilRendered(runtime, request, firstReply);
    // The theme changes when the game's categories reach the server between two polls.
    if (lastReply.id !== firstReply.id) await storeAmbience(lastReply);
    return lastReply;
  }

  const storeTrack = ({ id, trackUrl }) => storeAudioFile(runtime, { id, url: trackUrl });

  let soundtrack = await requestRenderedSoundtrack();
  try {
    await storeTrack(soundtrack);
  } catch {
    // A download reports no status. A new request cures both an expired URL and an evicted track.
    soundtrack = await requestRenderedSoundtrack();
    await storeTrack(soundtrack);
  }
  await trimCache(runtime);
  return soundtrack;
}

/**
 * Loads a soundtrack from the cache or the server.
 * @param {object} runtime
 * @param {{ game: object, mood: string, signal: AbortSignal }} request
 * @param {(layers: object) => void} onLoad Receives `{ soundtrack, ambienceUri }` as soon as the
 *   ambience can play, and then `{ trackUri }`.
 */
export async function loadSoundtrack(runtime, request, onLoad) {
  const { files } = runtime.services;
  let soundtrack = findCachedSoundtrack(runtime, { gameId: request.game.id, mood: request.mood });

  /** An ambience that is not stored yet is streamed. */
  function reportAmbience() {
    const path = getAudioPath(soundtrack.ambience);
    const url = runtime.api.resolveUrl(soundtrack.ambience.url);
    onLoad({ soundtrack, ambienceUri: files.hasFile(path) ? files.getUri(path) : url });
  }

  function handleReply(reply) {
    soundtrack = reply;
    reportAmbience();
  }

  try {
    if (soundtrack) {
      recordSoundtrackUse(runtime, soundtrack);
      // Stores a newer composition for the next play. After a failure the cached one stays in use.
      downloadSoundtrack(runtime, request).catch(() => {});
    } else {
      await downloadSoundtrack(runtime, request, handleReply);
    }
  } finally {
    // The file replaces a stream even when the track fails: Android fetches a stream on each loop.
    if (soundtrack) reportAmbience();
  }
  onLoad({ trackUri: files.getUri(getAudioPath(soundtrack)) });
}

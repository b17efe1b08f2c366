import { useQuery } from '@tanstack/react-query';
import { Mutex } from 'async-mutex';
import { useTranslation } from 'react-i18next';
import { saveGameDetails } from '../db/games.js';
import {
  findLastIncompleteGameId,
  listGamesNeedingArt,
  listGamesNeedingDetails,
  markGameArtSaved,
  markGameFetched,
} from '../db/offlineGames.js';
import { getArtFilePath } from '../lib/games.js';
import { getBaseLanguage } from '../lib/language.js';
import { isDeviceOnline, useLocalQuery } from './queries.js';
import { memoizePerRuntime, useRuntime } from './runtime.js';

const BATCH_SIZE = 8;
const BASE_RETRY_DELAY_MS = 1000;
const MAX_RETRY_COUNT = 8;

/** Errors that every following request would get too. */
const FATAL_ERROR_CODES = ['unreachable', 'unavailable', 'rateLimited'];

const getMutex = memoizePerRuntime(() => new Mutex());

async function processBatches(games, processBatch) {
  for (let index = 0; index < games.length && isDeviceOnline(); index += BATCH_SIZE) {
    await processBatch(games.slice(index, index + BATCH_SIZE));
  }
}

/** Stores the server's reply. A game that the server is still fetching stays incomplete. */
export async function saveFetchedGame(connection, game, context) {
  await saveGameDetails(connection, game);
  if (!game.isRefreshing) await markGameFetched(connection, game.id, context);
}

async function fetchDetails({ api, database }, games, context) {
  const query = { language: context.language };
  const results = await Promise.allSettled(
    games.map((game) => api.getGame({ path: { gameId: game.id }, query })),
  );
  await database.write(
    async (connection) => {
      for (const [index, { value: game, reason }] of results.entries()) {
        if (game) await saveFetchedGame(connection, game, context);
        if (reason?.code === 'notFound')
          await markGameFetched(connection, games[index].id, context);
      }
    },
    { isSilent: results.every(({ status }) => status === 'rejected') },
  );
  const fatalResult = results.find(({ reason }) => FATAL_ERROR_CODES.includes(reason?.code));
  if (fatalResult) throw fatalResult.reason;
}

async function downloadArt({ api, database, services: { files } }, game) {
  const artUrls = [game.thumbnailUrl, game.imageUrl].filter(Boolean);
  for (const artUrl of artUrls) {
    await files.downloadFile(api.resolveUrl(artUrl), getArtFilePath(game.id, artUrl));
  }
  for (const artUrl of [game.savedThumbnailUrl, game.savedImageUrl].filter(Boolean)) {
    if (!artUrls.includes(artUrl)) await files.deleteFile(getArtFilePath(game.id, artUrl));
  }
  await database.write((connection) => markGameArtSaved(connection, game), { isSilent: true });
}

async function fetchMissingParts(runtime) {
  const { database, i18n, services } = runtime;
  const context = { language: getBaseLanguage(i18n.language), now: services.clock.now() };
  await processBatches(
    await database.read((connection) => listGamesNeedingDetails(connection, context)),
    (games) => fetchDetails(runtime, games, context),
  );
  await processBatches(await database.read(listGamesNeedingArt), (games) =>
    Promise.allSettled(games.map((game) => downloadArt(runtime, game))),
  );
}

/**
 * Fetches the details and box art that stored games lack, so that their pages and the collection's
 * filters work offline. A game whose request fails is tried again by the next call.
 */
export const completeStoredGames = (runtime) =>
  getMutex(runtime).runExclusive(() =>
    runtime.database.runJob((database) => fetchMissingParts({ ...runtime, database })),
  );

const getRetryDelay = ({ state: { dataUpdateCount, errorUpdateCount } }) => {
  const attemptCount = dataUpdateCount + errorUpdateCount;
  return attemptCount <= MAX_RETRY_COUNT && BASE_RETRY_DELAY_MS * 2 ** attemptCount;
};

/** Runs completeStoredGames, with backoff, while the device is online and a game is incomplete. */
export function useStoredGameCompletion() {
  const runtime = useRuntime();
  const language = getBaseLanguage(useTranslation().i18n.language);
  const { data: incompleteGameId } = useLocalQuery(['incompleteGameId', language], (connection) =>
    findLastIncompleteGameId(connection, { language, now: runtime.services.clock.now() }),
  );
  useQuery({
    queryKey: ['storedGameCompletion', incompleteGameId, language],
    queryFn: () => completeStoredGames(runtime).then(() => null),
    enabled: Boolean(incompleteGameId),
    staleTime: 0,
    retry: false,
    refetchInterval: getRetryDelay,
  });
}

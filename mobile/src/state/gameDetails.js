import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { getArtFilePath, isCustomGameId } from '../lib/games.js';
import { getBaseLanguage } from '../lib/language.js';
import { getRefreshPollInterval, useStoredGame } from './games.js';
import { saveFetchedGame } from './offlineGames.js';
import { useRuntime } from './runtime.js';

const UNKNOWN_GAME_ERROR_CODES = ['notFound', 'invalidRequest'];

/**
 * Reads the stored game and updates it from the catalogue. `query` is for QueryView: its data is
 * the stored game, and it reports the request's failure only when no game is stored.
 */
export function useGameDetails(gameId) {
  const { api, database, services } = useRuntime();
  const language = getBaseLanguage(useTranslation().i18n.language);
  const storedQuery = useStoredGame(gameId);
  const catalogQuery = useQuery({
    queryKey: ['gameDetails', gameId, language],
    async queryFn() {
      const game = await api.getGame({ path: { gameId }, query: { language } });
      const context = { language, now: services.clock.now() };
      await database.write((connection) => saveFetchedGame(connection, game, context));
      return game;
    },
    enabled: !isCustomGameId(gameId),
    refetchInterval: getRefreshPollInterval,
  });

  const isAbsent = storedQuery.data === null;
  const isOutsideCatalog =
    isCustomGameId(gameId) || UNKNOWN_GAME_ERROR_CODES.includes(catalogQuery.error?.code);
  return {
    query: isAbsent ? catalogQuery : storedQuery,
    catalogQuery,
    isUnknown: isAbsent && isOutsideCatalog,
  };
}

export function useGamePhotos(gameId) {
  const { api } = useRuntime();
  return useQuery({
    queryKey: ['gamePhotos', gameId],
    queryFn: ({ signal }) => api.listGamePhotos({ path: { gameId }, signal }),
    select: ({ items }) =>
      items.map(({ id, caption, imageUrl, thumbnailUrl }) => ({
        id,
        caption,
        uri: api.resolveUrl(imageUrl),
        thumbnailUri: api.resolveUrl(thumbnailUrl),
      })),
    refetchInterval: getRefreshPollInterval,
  });
}

/** Returns the URI of the saved file for `artUrl`, or else its address. Null without art. */
export function useGameArtUri(gameId, artUrl) {
  const { api, services } = useRuntime();
  return useMemo(() => {
    if (!artUrl) return null;
    const path = getArtFilePath(gameId, artUrl);
    return services.files.hasFile(path) ? services.files.getUri(path) : api.resolveUrl(artUrl);
  }, [api, services, gameId, artUrl]);
}

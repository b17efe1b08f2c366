const CUSTOM_GAME_ID_PREFIX = 'custom-';

export const MAX_GAME_NAME_LENGTH = 200;

export const isCustomGameId = (gameId) => gameId.startsWith(CUSTOM_GAME_ID_PREFIX);

/** Builds a game of which only `id` and `name` are known. */
export function buildMinimalGame({ id, name }) {
  return {
    id,
    name,
    imageUrl: '',
    thumbnailUrl: '',
    themeColor: '',
    description: '',
    descriptionLang: '',
    isExpansion: false,
  };
}

/** Builds a game that the catalogue lacks. */
export function buildCustomGame({ uuid, name }) {
  return buildMinimalGame({ id: `${CUSTOM_GAME_ID_PREFIX}${uuid}`, name: name.trim() });
}

/** Concatenates lists of games. A repeated game keeps its first position and its last value. */
export function mergeGameLists(...gameLists) {
  return [...new Map(gameLists.flat().map((game) => [game.id, game])).values()];
}

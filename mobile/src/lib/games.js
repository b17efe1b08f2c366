import { PLAYER_COLORS, PLAYER_PATTERNS } from './playerStyles.js';
import { hashText } from './text.js';

export const CUSTOM_GAME_ID_PREFIX = 'custom-';

export const MAX_GAME_NAME_LENGTH = 200;

export const BOARD_GAME_GEEK_URL = 'https://boardgamegeek.com';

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

/** Returns `game` with each absent or empty field taken from `storedGame`, if there is one. */
export function mergeGameFields(storedGame, game) {
  const knownFields = Object.entries(game).filter(([, value]) => Boolean(value));
  return { ...game, ...storedGame, ...Object.fromEntries(knownFields) };
}

/** A catalogue id is the game's BoardGameGeek id. */
export const getGameWebUrl = (gameId) => `${BOARD_GAME_GEEK_URL}/boardgame/${gameId}`;

/** Returns the `files` path for the box art at `artUrl`. The URL changes with the art's version. */
export const getArtFilePath = (gameId, artUrl) => `art/${gameId}-${hashText(artUrl)}.jpg`;

/** Returns the colour and pattern of the cover that stands for a game's missing box art. */
export function getGeneratedCoverStyle(gameId) {
  const hash = hashText(gameId);
  const patternIndex = Math.floor(hash / PLAYER_COLORS.length) % PLAYER_PATTERNS.length;
  return {
    color: PLAYER_COLORS[hash % PLAYER_COLORS.length],
    pattern: PLAYER_PATTERNS[patternIndex],
  };
}

/** Lists the games that a record refers to, expansions included. */
export const listGameIds = ({ gameId, expansionIds = [] }) =>
  gameId ? [gameId, ...expansionIds] : [];

import { z } from 'zod';
import { normalizeSearchText } from '../text.js';
import { PLAY_DEFAULTS, PLAY_LIMITS, PLAY_PLAYER_DEFAULTS } from './playRecord.js';

const draftSchema = z.object({
  durationMin: z.int().min(1).nullable().catch(null),
  players: z
    .array(
      z.object({
        name: z.string().trim().min(1).max(PLAY_LIMITS.nameLength),
        color: z.string().max(PLAY_LIMITS.nameLength).catch(''),
        score: z.int().transform(String).catch(null),
        isWinner: z.boolean().catch(false),
      }),
    )
    .max(PLAY_LIMITS.playerCount),
});

/** Parses the `draft` route parameter. A link can carry any text, so a malformed one gives null. */
export function parsePlayDraft(text) {
  try {
    return draftSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

/** Seats each draft player as the known player of that name, or as a new one. */
export function resolveDraftPlayers(draft, knownPlayers, createUuid) {
  const unseatedPlayers = new Set(knownPlayers);
  return draft.players.map((player) => {
    const searchName = normalizeSearchText(player.name);
    const knownPlayer = [...unseatedPlayers].find(
      ({ name }) => normalizeSearchText(name) === searchName,
    );
    unseatedPlayers.delete(knownPlayer);
    const { id = createUuid(), name } = knownPlayer ?? player;
    return { ...PLAY_PLAYER_DEFAULTS, ...player, playerId: id, name };
  });
}

/** Returns what a new play of `game` takes over from the previous play of that game. */
export function getGameDefaults(game, previousPlay) {
  const { mode, isLowestScoreBest, durationMin } = previousPlay ?? PLAY_DEFAULTS;
  return { mode, isLowestScoreBest, durationMin: durationMin ?? (game?.playingTimeMin || null) };
}

/** Returns the game, table and rules of `play`, without its results. */
export function getRematchFields(play) {
  const { game, expansions, place } = play;
  return {
    ...getGameDefaults(game, play),
    game,
    expansions,
    place,
    players: play.players.map(({ playerId, name, color, team }) => ({
      ...PLAY_PLAYER_DEFAULTS,
      playerId,
      name,
      color,
      team,
      isWinner: play.mode === 'cooperative',
    })),
  };
}

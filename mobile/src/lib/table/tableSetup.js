import { z } from 'zod';
import { PLAYER_COLORS, PLAYER_PATTERNS } from '../playerStyles.js';
import { normalizeSearchText } from '../text.js';

export const MAX_PLAYER_COUNT = 8;
export const MAX_PLAYER_NAME_LENGTH = 40;
export const STARTING_LIFE_PRESETS = [20, 30, 40, 50];

const MAX_SUGGESTION_COUNT = 12;

/** Parses a typed starting life from 1 to 999. Its message is an i18n key. */
export const startingLifeSchema = z
  .string()
  .trim()
  .regex(/^0*[1-9]\d{0,2}$/, 'table.setup.invalidLife')
  .transform(Number);

/** Returns the first colour and pattern that none of `players` has. They repeat after eight. */
export function getUnusedStyle(players) {
  const findUnused = (field, values) =>
    values.find((value) => players.every((player) => player[field] !== value)) ??
    values[players.length % values.length];
  return {
    color: findUnused('color', PLAYER_COLORS),
    pattern: findUnused('pattern', PLAYER_PATTERNS),
  };
}

export const appendPlayer = (players, name = '') => [
  ...players,
  { name, ...getUnusedStyle(players) },
];

/** Gives `seat` a colour or a pattern. The player who had it gets the previous one of `seat`. */
export function assignPlayerStyle(players, { seat, field, value }) {
  return players.map((player, index) => {
    if (index === seat) return { ...player, [field]: value };
    return player[field] === value ? { ...player, [field]: players[seat][field] } : player;
  });
}

export const renamePlayer = (players, seat, name) =>
  players.map((player, index) =>
    index === seat ? { ...player, name: name.slice(0, MAX_PLAYER_NAME_LENGTH) } : player,
  );

/** Returns the first of the log's `knownPlayers` who have no seat among `players`. */
export function suggestPlayers(knownPlayers, players) {
  const seatedNames = new Set(players.map(({ name }) => normalizeSearchText(name)));
  return knownPlayers
    .filter(({ name }) => !seatedNames.has(normalizeSearchText(name)))
    .slice(0, MAX_SUGGESTION_COUNT);
}

export const DEFAULT_SETUP = {
  players: appendPlayer(appendPlayer([])),
  startingLife: STARTING_LIFE_PRESETS[0],
  gameId: null,
  isUpright: false,
};

import { z } from 'zod';
import { MAX_GAME_NAME_LENGTH } from '../games.js';

const addDefault = (schema, defaultValue) =>
  schema.nullish().transform((value) => value ?? defaultValue);

// Versions of BG Stats write a flag as a boolean or as 0 and 1, and an absent number as 0.
const flagSchema = z.union([z.boolean(), z.number()]).nullish().transform(Boolean);
const optionalNumberSchema = z
  .number()
  .nullish()
  .transform((value) => (value > 0 ? value : null));
const textSchema = z
  .union([z.string(), z.number()])
  .nullish()
  .transform((value) => String(value ?? '').trim());
const uuidSchema = z.guid().toLowerCase();
const createListSchema = (shape) => addDefault(z.array(z.object(shape)), []);

/** The lists of an export. Each record is validated alone, so a bad one costs no other. */
export const bgStatsExportSchema = z.object({
  games: z.array(z.unknown()),
  plays: z.array(z.unknown()),
  players: z.array(z.unknown()),
  locations: addDefault(z.array(z.unknown()), []),
  userInfo: z.object({ meRefId: z.int() }).nullable().catch(null),
});

export const bgStatsPlayerSchema = z.object({ id: z.int(), uuid: uuidSchema, name: textSchema });

export const bgStatsLocationSchema = z.object({ id: z.int(), name: textSchema });

export const bgStatsGameSchema = z.object({
  id: z.int(),
  uuid: uuidSchema,
  name: textSchema.pipe(z.string().min(1).max(MAX_GAME_NAME_LENGTH)),
  bggId: optionalNumberSchema,
  bggYear: optionalNumberSchema,
  minPlayerCount: optionalNumberSchema,
  maxPlayerCount: optionalNumberSchema,
  maxPlayTime: optionalNumberSchema,
  cooperative: flagSchema,
  highestWins: addDefault(z.coerce.boolean(), true),
  noPoints: flagSchema,
  isExpansion: flagSchema,
  copies: createListSchema({
    statusOwned: flagSchema,
    statusWishlist: flagSchema,
    wishlistStatus: optionalNumberSchema,
    metaData: textSchema,
  }),
});

export const bgStatsPlaySchema = z.object({
  uuid: uuidSchema,
  gameRefId: z.int(),
  locationRefId: z.int().nullish(),
  playDate: textSchema,
  durationMin: optionalNumberSchema,
  bggId: optionalNumberSchema,
  ignored: flagSchema,
  usesTeams: flagSchema,
  board: textSchema,
  comments: textSchema,
  expansionPlays: createListSchema({ gameRefId: z.int() }),
  playerScores: createListSchema({
    playerRefId: z.int(),
    score: textSchema,
    winner: flagSchema,
    startPlayer: flagSchema,
    seatOrder: optionalNumberSchema,
    role: textSchema,
    teamRole: textSchema,
    team: textSchema,
  }),
});

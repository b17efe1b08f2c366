import { z } from 'zod';
import { MAX_GAME_NAME_LENGTH } from '../games.js';

const withDefault = (schema, defaultValue) =>
  schema.nullish().transform((value) => value ?? defaultValue);

// Versions of BG Stats write a flag as a boolean or as 0 and 1, and an absent number as 0.
const flag = z.union([z.boolean(), z.number()]).nullish().transform(Boolean);
const optionalNumber = z
  .number()
  .nullish()
  .transform((value) => (value > 0 ? value : null));
const text = z
  .union([z.string(), z.number()])
  .nullish()
  .transform((value) =>
    String(value ?? '')
      .replaceAll('\0', '')
      .trim(),
  );
const uuid = z.guid().toLowerCase();
const createListSchema = (shape) => withDefault(z.array(z.object(shape)), []);

/** The lists of an export. Each record is validated alone, so a bad one costs no other. */
export const bgStatsExportSchema = z.object({
  games: z.array(z.unknown()),
  plays: z.array(z.unknown()),
  players: z.array(z.unknown()),
  locations: withDefault(z.array(z.unknown()), []),
  userInfo: z.object({ meRefId: z.int() }).nullable().catch(null),
});

export const bgStatsPlayerSchema = z.object({ id: z.int(), uuid, name: text });

export const bgStatsLocationSchema = z.object({ id: z.int(), name: text });

export const bgStatsGameSchema = z.object({
  id: z.int(),
  uuid,
  name: text.pipe(z.string().min(1).max(MAX_GAME_NAME_LENGTH)),
  bggId: optionalNumber,
  bggYear: optionalNumber,
  minPlayerCount: optionalNumber,
  maxPlayerCount: optionalNumber,
  maxPlayTime: optionalNumber,
  cooperative: flag,
  highestWins: withDefault(z.coerce.boolean(), true),
  noPoints: flag,
  isExpansion: flag,
  copies: createListSchema({
    statusOwned: flag,
    statusWishlist: flag,
    wishlistStatus: optionalNumber,
    metaData: text,
  }),
});

export const bgStatsPlaySchema = z.object({
  uuid,
  gameRefId: z.int(),
  locationRefId: z.int().nullish(),
  playDate: text,
  durationMin: optionalNumber,
  bggId: optionalNumber,
  ignored: flag,
  usesTeams: flag,
  board: text,
  comments: text,
  expansionPlays: createListSchema({ gameRefId: z.int() }),
  playerScores: createListSchema({
    playerRefId: z.int(),
    score: text,
    winner: flag,
    startPlayer: flag,
    seatOrder: optionalNumber,
    role: text,
    teamRole: text,
    team: text,
  }),
});

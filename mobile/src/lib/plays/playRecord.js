import { z } from 'zod';
import { PLAYER_COLORS } from '../playerStyles.js';
import { hashText, normalizeSearchText } from '../text.js';

export const PLAY_MODES = ['competitive', 'teams', 'cooperative'];

/** The limits of a stored play. They admit imported plays; the form's rules are stricter. */
export const PLAY_LIMITS = {
  durationMin: 1_000_000,
  quantity: 10_000,
  playerCount: 100,
  expansionCount: 100,
  photoCount: 4,
  idLength: 64,
  nameLength: 200,
  scoreLength: 200,
  noteLength: 20_000,
};

/** The longest duration that the form accepts. */
export const MAX_ENTERED_DURATION_MIN = 1440;

const shortTextSchema = z.string().max(PLAY_LIMITS.nameLength);

/** An id of the catalogue or of a custom game. It is safe inside a file name or a URL. */
export const externalIdSchema = z
  .string()
  .max(PLAY_LIMITS.idLength)
  .regex(/^[\w-]+$/);

export const playerSchema = z.object({
  id: z.guid(),
  name: shortTextSchema.min(1),
  color: z.enum(PLAYER_COLORS),
  isMe: z.boolean(),
  updatedAt: z.iso.datetime(),
});

/** Validates a new name for a player. Its messages are i18n keys. */
export const createPlayerNameSchema = (otherPlayers) =>
  shortTextSchema
    .trim()
    .min(1, 'plays.players.missingName')
    .refine(
      (name) =>
        otherPlayers.every(
          (other) => normalizeSearchText(other.name) !== normalizeSearchText(name),
        ),
      'plays.players.duplicateName',
    );

const playPlayerSchema = z.object({
  playerId: z.guid(),
  name: playerSchema.shape.name,
  /** As it was entered: "42", "7.5", "31+3" or "second". */
  score: z.string().min(1).max(PLAY_LIMITS.scoreLength).nullable(),
  isWinner: z.boolean(),
  /** One of PLAYER_COLORS, or free text from BoardGameGeek. */
  color: shortTextSchema,
  team: z.int().min(1).max(PLAY_LIMITS.playerCount).nullable(),
  role: shortTextSchema,
  isStartPlayer: z.boolean(),
});

/** The fields that a play stores for each player. `name` is a copy of the player's own. */
export const SEAT_FIELDS = [
  'playerId',
  'score',
  'isWinner',
  'color',
  'team',
  'role',
  'isStartPlayer',
];

/** A whole play. The order of `players` is the seat order. */
export const playSchema = z.object({
  id: z.guid(),
  gameId: externalIdSchema,
  /** A calendar date, which never passes through a time zone. */
  playedAt: z.iso.date().nullable(),
  /** The length of the whole record, whatever its quantity. */
  durationMin: z.int().min(1).max(PLAY_LIMITS.durationMin).nullable(),
  place: shortTextSchema,
  note: z.string().max(PLAY_LIMITS.noteLength),
  mode: z.enum(PLAY_MODES),
  isLowestScoreBest: z.boolean(),
  /** The number of plays that the record stands for. */
  quantity: z.int().min(0).max(PLAY_LIMITS.quantity),
  isIgnoredInStats: z.boolean(),
  /** The play's id on BoardGameGeek. */
  remoteId: externalIdSchema.nullable(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  players: z.array(playPlayerSchema).max(PLAY_LIMITS.playerCount),
  expansionIds: z.array(externalIdSchema).max(PLAY_LIMITS.expansionCount),
  photoIds: z.array(z.guid()).max(PLAY_LIMITS.photoCount),
});

/** @typedef {z.infer<typeof playSchema>} Play */
/** @typedef {z.infer<typeof playerSchema>} Player */

export const PLAY_DEFAULTS = {
  playedAt: null,
  durationMin: null,
  place: '',
  note: '',
  mode: 'competitive',
  isLowestScoreBest: false,
  quantity: 1,
  isIgnoredInStats: false,
  remoteId: null,
  players: [],
  expansionIds: [],
  photoIds: [],
};

export const PLAY_PLAYER_DEFAULTS = {
  score: null,
  isWinner: false,
  color: '',
  team: null,
  role: '',
  isStartPlayer: false,
};

export const PHOTO_DIRECTORY = 'photos';

/** Returns the relative path of a photo's file. */
export const getPhotoPath = (photoId) => `${PHOTO_DIRECTORY}/${photoId}.jpg`;

/** Returns `color` when it is one of PLAYER_COLORS, or else a stable one for `playerId`. */
export function resolvePlayerColor({ playerId, color }) {
  if (PLAYER_COLORS.includes(color)) return color;
  return PLAYER_COLORS[hashText(playerId) % PLAYER_COLORS.length];
}

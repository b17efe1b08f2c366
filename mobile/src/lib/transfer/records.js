import { z } from 'zod';
import { listGameIds } from '../games.js';
import { externalIdSchema } from '../plays/playRecord.js';
import { wishlistFormSchema } from '../wishlist.js';

const MAX_CATALOG_NAME_LENGTH = 500;

/**
 * Everything that a file holds, in Quibble's own records.
 * @typedef {object} Dataset
 * @property {object[]} games
 * @property {import('../plays/playRecord.js').Player[]} players
 * @property {import('../plays/playRecord.js').Play[]} plays
 * @property {object[]} collection
 * @property {object[]} wishlist
 * @property {import('../questions.js').Question[]} questions
 */

/** @typedef {{ listName: keyof Dataset, label: string, reason: string }} SkippedRecord */

/** One record that cannot be imported. `reason` names its text under `transfer.skipReason`. */
export class SkippedRecordError extends Error {
  constructor(reason) {
    super(`Record skipped with reason ${reason}`);
    this.name = 'SkippedRecordError';
    this.reason = reason;
  }
}

/** Returns the reason for the error that converting one record threw, and rethrows any other. */
export function getSkipReason(error) {
  if (error instanceof SkippedRecordError) return error.reason;
  if (error instanceof SyntaxError) return 'invalid';
  if (!(error instanceof z.ZodError)) throw error;
  const [{ code, path }] = error.issues;
  if (path[0] === 'playedAt' || path[0] === 'createdAt') return 'invalidDate';
  return code === 'too_big' ? 'overLimit' : 'invalid';
}

/** A game without its art and ratings, which the catalogue supplies again. */
export const gameRecordSchema = z.object({
  id: externalIdSchema,
  name: z.string().min(1).max(MAX_CATALOG_NAME_LENGTH),
  year: z.int().nullable(),
  minPlayers: z.int().nullable(),
  maxPlayers: z.int().nullable(),
  playingTimeMin: z.int().nullable(),
  isExpansion: z.boolean(),
});

export const collectionRecordSchema = z.object({
  gameId: externalIdSchema,
  addedAt: z.iso.datetime({ offset: true }),
});

export const wishlistRecordSchema = wishlistFormSchema.extend({
  gameId: externalIdSchema,
  updatedAt: z.iso.datetime({ offset: true }),
});

/** Returns the Set of the ids of the games that the records of `dataset` refer to. */
export const collectGameIds = ({ plays, collection, wishlist, questions }) =>
  new Set([plays, collection, wishlist, questions].flat().flatMap(listGameIds));

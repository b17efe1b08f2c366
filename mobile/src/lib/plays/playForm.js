import { z } from 'zod';
import { createLineup } from './lineup.js';
import { MAX_ENTERED_DURATION_MIN, PLAY_LIMITS } from './playRecord.js';
import { parseScore } from './score.js';

function isIntegerInRange(text, min, max) {
  return /^\d+$/.test(text.trim()) && Number(text) >= min && Number(text) <= max;
}

/** Returns the form's values for a play that has its `game` and `expansions`. */
export function buildFormValues(play) {
  const { game, playedAt, place, note, isIgnoredInStats, expansions, photoIds } = play;
  return {
    game,
    lineup: createLineup(play),
    playedAt,
    duration: String(play.durationMin ?? ''),
    place,
    note,
    quantity: String(play.quantity),
    isIgnoredInStats,
    expansions,
    photoIds,
  };
}

function createLineupSchema(storedPlayers) {
  const isStoredScore = (score) => storedPlayers?.some((player) => player.score === score);
  const scoreSchema = z
    .string()
    .nullable()
    .refine(
      (score) => !score?.trim() || isStoredScore(score) || Number.isInteger(parseScore(score)),
      'plays.form.invalidScore',
    )
    .transform((score) => (isStoredScore(score) ? score : (parseScore(score)?.toString() ?? null)));

  return z.object({
    mode: z.string(),
    isLowestScoreBest: z.boolean(),
    players: z
      .array(z.looseObject({ score: scoreSchema }))
      .min(storedPlayers?.length === 0 ? 0 : 1, 'plays.form.missingPlayers'),
  });
}

/**
 * Creates the schema that validates the form's values and turns them into fields of a play. Its
 * messages are i18n keys. A value equal to the one in `storedValues` always passes, so editing an
 * imported play never demands a date, a duration or a score that the import lacked.
 * @param {{ today: string, storedValues?: ReturnType<typeof buildFormValues> }} options
 */
export function createPlayFormSchema({ today, storedValues }) {
  const createFieldSchema = (name, isValid, message) =>
    z.custom().refine((value) => value === storedValues?.[name] || isValid(value), message);

  return z
    .object({
      game: createFieldSchema('game', Boolean, 'plays.form.missingGame'),
      lineup: createLineupSchema(storedValues?.lineup.players),
      playedAt: createFieldSchema('playedAt', (date) => date <= today, 'plays.form.futureDate'),
      duration: createFieldSchema(
        'duration',
        (text) => isIntegerInRange(text, 1, MAX_ENTERED_DURATION_MIN),
        'plays.form.invalidDuration',
      ),
      quantity: createFieldSchema(
        'quantity',
        (text) => isIntegerInRange(text, 1, PLAY_LIMITS.quantity),
        'plays.form.invalidQuantity',
      ),
      place: z.string().trim(),
      note: z.string().transform((note) => (note === storedValues?.note ? note : note.trim())),
      isIgnoredInStats: z.boolean(),
      expansions: z.array(z.object({ id: z.string() })),
      photoIds: z.array(z.string()),
    })
    .transform(({ game, lineup, duration, quantity, expansions, ...fields }) => ({
      ...fields,
      ...lineup,
      gameId: game.id,
      durationMin: Number(duration) || null,
      quantity: Number(quantity),
      expansionIds: expansions.map((expansion) => expansion.id),
    }));
}

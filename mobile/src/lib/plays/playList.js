import { z } from 'zod';

export const PLAY_SORTS = ['newest', 'oldest', 'longest', 'shortest', 'game'];

/**
 * @typedef {object} PlayFilters
 * @property {string} [sort] One of PLAY_SORTS.
 * @property {string} [text]
 * @property {string | null} [gameId]
 * @property {string | null} [playerId]
 * @property {string | null} [place]
 * @property {number | null} [minDurationMin] Inclusive.
 * @property {number | null} [maxDurationMin] Inclusive.
 */

export const EMPTY_FILTERS = {
  text: '',
  gameId: null,
  playerId: null,
  place: null,
  minDurationMin: null,
  maxDurationMin: null,
};

export const hasActiveFilters = (filters) => Object.keys(EMPTY_FILTERS).some((key) => filters[key]);

export const isDateSort = (sort) => sort === 'newest' || sort === 'oldest';

/** Returns the list's rows: the plays, with a heading before each day when sorted by date. */
export function buildPlayListRows(plays, sort) {
  return plays.flatMap((play, index) => {
    const playRow = { type: 'play', id: play.id, play };
    const startsDay = isDateSort(sort) && play.playedAt !== plays[index - 1]?.playedAt;
    if (!startsDay) return [playRow];
    const { playedAt: date, dayTotals: totals } = play;
    return [{ type: 'day', id: `day-${play.id}`, date, totals }, playRow];
  });
}

const durationBoundSchema = z
  .string()
  .trim()
  .regex(/^\d*$/, 'plays.filter.invalidMinutes')
  .transform((text) => Number(text) || null);

/** Validates the typed bounds of the duration filter. Its messages are i18n keys. */
export const durationRangeSchema = z
  .object({ minDurationMin: durationBoundSchema, maxDurationMin: durationBoundSchema })
  .refine((range) => range.minDurationMin <= (range.maxDurationMin ?? Infinity), {
    path: ['maxDurationMin'],
    message: 'plays.filter.reversedRange',
  });

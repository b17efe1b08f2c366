import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { eachYearOfInterval } from 'date-fns/eachYearOfInterval';
import { parseISO } from 'date-fns/parseISO';
import { formatCalendarDate } from '../calendarDate.js';

const MAX_CHART_YEAR_COUNT = 20;

/** A chart has one bar for each distinct prefix of `keyLength` characters of a date. */
export const STATS_PERIODS = {
  month: { keyLength: 'YYYY-MM-DD'.length, listBarDates: eachDayOfInterval },
  year: { keyLength: 'YYYY-MM'.length, listBarDates: eachMonthOfInterval },
  all: { keyLength: 'YYYY'.length, listBarDates: eachYearOfInterval },
};

/** Returns the month or year that is `offset` after the one of `now`, or null for all time. */
export function getPeriodRange(period, offset, now) {
  if (period === 'all') return null;
  const firstMonthIndex = period === 'month' ? now.getMonth() + offset : offset * 12;
  const monthCount = period === 'month' ? 1 : 12;
  return {
    startDate: formatCalendarDate(new Date(now.getFullYear(), firstMonthIndex, 1)),
    endDate: formatCalendarDate(new Date(now.getFullYear(), firstMonthIndex + monthCount, 0)),
  };
}

function getAllTimeInterval(playCounts, now) {
  const firstYear = playCounts
    .map(({ dateKey }) => Number(dateKey))
    .find((year) => year > now.getFullYear() - MAX_CHART_YEAR_COUNT && year <= now.getFullYear());
  return { start: firstYear ? new Date(firstYear, 0, 1) : now, end: now };
}

/**
 * Returns one `{ date, playCount }` for each day, month or year of the period, empty ones too.
 * @param {{ dateKey: string, playCount: number }[]} playCounts In date order.
 */
export function buildTimeline(playCounts, { period, range, now }) {
  const { keyLength, listBarDates } = STATS_PERIODS[period];
  const countsByKey = new Map(playCounts.map(({ dateKey, playCount }) => [dateKey, playCount]));
  const interval = range
    ? { start: parseISO(range.startDate), end: parseISO(range.endDate) }
    : getAllTimeInterval(playCounts, now);
  return listBarDates(interval)
    .map(formatCalendarDate)
    .map((date) => ({ date, playCount: countsByKey.get(date.slice(0, keyLength)) ?? 0 }));
}

/**
 * Returns the largest `hIndex` such that that many games have that many plays each, and the
 * fewest further plays that raise it.
 * @param {number[]} playCounts In descending order.
 */
export function computeHIndex(playCounts) {
  const hIndex = playCounts.filter((playCount, index) => playCount > index).length;
  const shortfalls = Array.from({ length: hIndex + 1 }, (_, index) =>
    Math.max(0, hIndex + 1 - (playCounts[index] ?? 0)),
  );
  return { hIndex, missingPlayCount: shortfalls.reduce((sum, count) => sum + count) };
}

export const sumField = (rows, field) => rows.reduce((sum, row) => sum + row[field], 0);

/** Returns a copy of `rows`, highest `field` first. Equal rows keep their order. */
export const sortDescending = (rows, field) =>
  [...rows].sort((first, second) => second[field] - first[field]);

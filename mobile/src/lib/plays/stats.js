import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { eachYearOfInterval } from 'date-fns/eachYearOfInterval';
import { min } from 'date-fns/min';
import { parseISO } from 'date-fns/parseISO';
import { formatCalendarDate } from '../calendarDate.js';

export const STATS_PERIODS = ['month', 'year', 'all'];

/** The first `keyLength` characters of a date identify its day, month or year. */
export const DATE_UNITS = {
  day: { keyLength: 'YYYY-MM-DD'.length, listStartDates: eachDayOfInterval },
  month: { keyLength: 'YYYY-MM'.length, listStartDates: eachMonthOfInterval },
  year: { keyLength: 'YYYY'.length, listStartDates: eachYearOfInterval },
};

const MIN_MONTH_BAR_COUNT = 6;
const MAX_MONTH_BAR_COUNT = 36;
const MAX_YEAR_BAR_COUNT = 30;

/** Returns the month or year that is `offset` after the one of `now`, or null for all time. */
export function getPeriodRange(period, offset, now) {
  if (period === 'all') return null;
  const firstMonthIndex = period === 'month' ? now.getMonth() + offset : offset * 12;
  const monthCount = period === 'month' ? 1 : 12;
  return {
    unit: period === 'month' ? 'day' : 'month',
    startDate: formatCalendarDate(new Date(now.getFullYear(), firstMonthIndex, 1)),
    endDate: formatCalendarDate(new Date(now.getFullYear(), firstMonthIndex + monthCount, 0)),
  };
}

/** BoardGameGeek holds dates such as 1111-01-01, which would flatten the chart of all time. */
function getAllTimeAxis(playCounts, now) {
  const firstDate = min([
    new Date(now.getFullYear(), now.getMonth() - MIN_MONTH_BAR_COUNT + 1),
    ...playCounts
      .map(({ dateKey }) => parseISO(dateKey))
      .filter((date) => date.getFullYear() > now.getFullYear() - MAX_YEAR_BAR_COUNT),
  ]);
  const unit = differenceInCalendarMonths(now, firstDate) < MAX_MONTH_BAR_COUNT ? 'month' : 'year';
  return { unit, start: firstDate, end: now };
}

function getRangeAxis({ unit, startDate, endDate }) {
  return { unit, start: parseISO(startDate), end: parseISO(endDate) };
}

/**
 * Returns the chart's `unit`, and one bar `{ date, playCount }` for each unit, empty ones too.
 * @param {{ dateKey: string, playCount: number }[]} playCounts
 */
export function buildTimeline(playCounts, range, now) {
  const { unit, ...interval } = range ? getRangeAxis(range) : getAllTimeAxis(playCounts, now);
  const { keyLength, listStartDates } = DATE_UNITS[unit];
  const bars = listStartDates(interval)
    .map(formatCalendarDate)
    .map((date) => {
      const rows = playCounts.filter(({ dateKey }) => dateKey.startsWith(date.slice(0, keyLength)));
      return { date, playCount: sumField(rows, 'playCount') };
    });
  return { unit, bars };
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

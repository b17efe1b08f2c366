import { buildTimeline, computeHIndex, getPeriodRange } from './stats.js';

const now = new Date(2027, 0, 31, 23, 30);

test.each([
  ['month', 0, '2027-01-01', '2027-01-31'],
  ['month', -11, '2026-02-01', '2026-02-28'],
  ['year', -1, '2026-01-01', '2026-12-31'],
])('spans the %s at offset %d from %s to %s', (period, offset, startDate, endDate) => {
  expect(getPeriodRange(period, offset, now)).toMatchObject({ startDate, endDate });
});

test('gives a year one bar for each month, empty ones too', () => {
  const playCounts = [{ dateKey: '2026-03', playCount: 4 }];

  const { bars } = buildTimeline(playCounts, getPeriodRange('year', -1, now), now);

  expect(bars.map((bar) => bar.playCount)).toEqual([0, 0, 4, 0, 0, 0, 0, 0, 0, 0, 0, 0]);
});

test('charts a long history by year, from its first plausible year', () => {
  const playCounts = ['1111-01', '2023-02', '2023-09'].map((dateKey) => ({
    dateKey,
    playCount: 1,
  }));

  const { unit, bars } = buildTimeline(playCounts, null, now);

  expect(unit).toBe('year');
  expect(bars.map((bar) => bar.playCount)).toEqual([2, 0, 0, 0, 0]);
});

test.each([
  [[], 0, 1],
  [[50], 1, 2],
  [[5, 3, 3, 1], 3, 5],
])('computes the h-index of %j', (playCounts, hIndex, missingPlayCount) => {
  expect(computeHIndex(playCounts)).toEqual({ hIndex, missingPlayCount });
});

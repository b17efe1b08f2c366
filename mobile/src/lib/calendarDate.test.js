import { formatCalendarDate, shiftCalendarDate } from './calendarDate.js';

test.each([0, 23])('gives the local day at %d:30', (hour) => {
  expect(formatCalendarDate(new Date(2027, 0, 9, hour, 30))).toBe('2027-01-09');
});

test('shifts a date across the start of a year', () => {
  expect(shiftCalendarDate('2027-01-01', -1)).toBe('2026-12-31');
});

import { buildUser } from '../../tests/support/builders.js';
import { countRemainingQuestions, hasActivePro } from './entitlement.js';

test.each([
  ['2027-01-10T23:59:59Z', 0],
  ['2027-01-11T00:00:00Z', 10],
])('at %s an exhausted week leaves %i questions', (time, expectedCount) => {
  const user = buildUser({ weekStart: '2027-01-04', questionsUsedThisWeek: 10 });

  expect(countRemainingQuestions(user, new Date(time))).toBe(expectedCount);
});

test.each([
  ['2027-01-31T23:59:59Z', true],
  ['2027-02-01T00:00:00Z', false],
])('at %s Pro that expires on 1 February is %p', (time, expected) => {
  const user = buildUser({ isPro: true, proExpiresAt: '2027-02-01T00:00:00Z' });

  expect(hasActivePro(user, new Date(time))).toBe(expected);
});

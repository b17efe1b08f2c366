import fc from 'fast-check';
import { drawOutcome, groupByTeam, TEAM_COUNTS } from './draw.js';

test.each([2, 3, 7, 8])('gives each of %d entrants an equal share of the random range', (count) => {
  const sampleCount = 168;
  const winCounts = Array(count).fill(0);
  for (let index = 0; index < sampleCount; index += 1) {
    const random = () => (index + 0.5) / sampleCount;
    winCounts[drawOutcome({ entrantCount: count, teamCount: null, random }).chosenIndex] += 1;
  }

  expect(winCounts).toEqual(Array(count).fill(sampleCount / count));
});

test('splits entrants into teams whose sizes differ by one at most', () => {
  const randomValues = fc.array(fc.nat(999), { minLength: 4, maxLength: 24 });
  fc.assert(
    fc.property(fc.constantFrom(...TEAM_COUNTS), randomValues, (teamCount, values) => {
      const iterator = values.values();
      const random = () => iterator.next().value / 1000;

      const { teamIndexes } = drawOutcome({ entrantCount: values.length, teamCount, random });

      const sizes = groupByTeam(values, teamIndexes).map((members) => members.length);
      expect(sizes).toHaveLength(teamCount);
      expect(Math.max(...sizes) - Math.min(...sizes)).toBeLessThanOrEqual(1);
    }),
    { seed: 1 },
  );
});

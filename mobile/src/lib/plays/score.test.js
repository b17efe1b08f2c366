import { parseScore } from './score.js';

test.each([
  ['42', 42],
  [' -7 ', -7],
  ['−7', -7],
  ['7,5', 7.5],
  ['31 + 3 - 1', 33],
  ['0.1+0.2', 0.3],
  ['0', 0],
])('reads the score %j as %d', (score, expected) => {
  expect(parseScore(score)).toBe(expected);
});

test.each([null, '', 'second', '3+', '1e9', '1 2', '1,250', '9'.repeat(40)])(
  'gives the score %j no value',
  (score) => {
    expect(parseScore(score)).toBeNull();
  },
);

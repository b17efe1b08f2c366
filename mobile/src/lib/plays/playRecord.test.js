import { buildUuid } from '../../../tests/support/builders.js';
import { buildPlay } from '../../../tests/support/playBuilders.js';
import { playSchema } from './playRecord.js';

test.each([
  [4, true],
  [5, false],
])('a play with %d photos has the validity %s', (photoCount, isValid) => {
  const photoIds = Array.from({ length: photoCount }, (_, index) => buildUuid(index));

  expect(playSchema.safeParse(buildPlay(0, { photoIds })).success).toBe(isValid);
});

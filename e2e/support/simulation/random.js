import { createHash } from 'node:crypto';

/** Creates a random source whose values depend on `seed` alone. */
export function createRandom(seed) {
  let drawCount = 0;

  function drawBytes() {
    drawCount += 1;
    return createHash('md5').update(`${seed} ${drawCount}`).digest();
  }

  const drawFraction = () => drawBytes().readUInt32BE() / 2 ** 32;
  return {
    drawFraction,
    drawBoolean: (probability) => drawFraction() < probability,
    drawItem: (items) => items[Math.floor(drawFraction() * items.length)],
    drawUuid: () =>
      drawBytes()
        .toString('hex')
        .replace(/^(.{8})(.{4}).(.{3}).(.{3})/, '$1-$2-4$3-8$4-'),
  };
}

import { drawCard } from '../components.mjs';
import { createCoverSvg, drawEach } from '../svg.mjs';

const HAND = [
  { suit: 'heart', rank: 4, angle: -22 },
  { suit: 'spade', rank: 6, angle: -1 },
  { suit: 'heart', rank: 1, angle: 20 },
];

/** Returns the cover: a fan of cards on green felt. */
export function drawCover() {
  const cards = drawEach(HAND, ({ suit, rank, angle }) =>
    drawCard({
      suit,
      rank,
      transform: `translate(50.5 96) rotate(${angle}) translate(0 -48) scale(1.06)`,
    }),
  );
  return createCoverSvg(
    ['#26916A', '#0C4230'],
    `<circle cx="50" cy="50" r="42" fill="#FFFFFF" opacity="0.07"/>${cards}`,
  );
}

import { drawCard } from '../components.mjs';
import { createCoverSvg, defineLinearGradient, drawEach, drawRepeated, SHADOW } from '../svg.mjs';

const TRACKS = [
  { y: -8, color: '#D9483F', pegHoleIndexes: [7, 16] },
  { y: 8, color: '#23808C', pegHoleIndexes: [9, 13] },
];

/** Returns the x coordinate of a hole. Holes come in groups of five. */
function getHoleX(holeIndex) {
  return -70 + holeIndex * 5.4 + Math.floor(holeIndex / 5) * 3;
}

function drawTrack({ y, color, pegHoleIndexes }) {
  const holes = drawRepeated(
    25,
    (index) =>
      `<circle cx="${getHoleX(index)}" cy="${y - 2.7}" r="1.3"/><circle cx="${getHoleX(index)}" cy="${y + 2.7}" r="1.3"/>`,
  );
  const pegs = drawEach(
    pegHoleIndexes,
    (index) => `<g transform="translate(${getHoleX(index)} ${y + 3.2}) rotate(16)" fill="${color}">
      <path d="M0 0L8 3" stroke="#4A2A12" stroke-opacity="0.3" stroke-width="2.6" stroke-linecap="round"/>
      <path d="M-1.2 0L-2.3-11H2.3L1.2 0Q0 1-1.2 0Z"/><circle cy="-12.5" r="3.5"/>
      <circle cx="-1.1" cy="-13.6" r="1" fill="#FFFFFF" opacity="0.6"/>
    </g>`,
  );
  return `<rect x="-75" y="${y - 6}" width="150" height="12" fill="${color}" opacity="0.2"/>
    <g fill="#53300F">${holes}</g>${pegs}`;
}

/** Returns the cover: two fives behind a pegboard. */
export function drawCover() {
  return createCoverSvg(
    ['#B8487A', '#54183F'],
    `${defineLinearGradient('wood', '#F7D9A0', '#DDA75C')}
    ${drawCard({ suit: 'spade', rank: 5, transform: 'translate(34 39) rotate(-17)' })}
    ${drawCard({ suit: 'diamond', rank: 5, transform: 'translate(63 35) rotate(9)' })}
    <g transform="translate(50 73) rotate(-16)">
      <rect x="-75" y="-17" width="150" height="38" fill="#96602A" ${SHADOW}/>
      <rect x="-75" y="-17" width="150" height="34" fill="url(#wood)"/>${drawEach(TRACKS, drawTrack)}
    </g>`,
  );
}

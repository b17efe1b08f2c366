import { drawPips } from '../components.mjs';
import {
  createCoverSvg,
  createDiagramSvg,
  defineLinearGradient,
  drawEach,
  INK_COLOR,
  SHADOW,
} from '../svg.mjs';

const PIP_COLOR = '#1B2466';

/** Tiles from left to right. The double lies crosswise. */
const LINE_OF_PLAY = [
  { ends: [2, 4], x: 42.5, angle: -90 },
  { ends: [4, 6], x: 98, angle: -90 },
  { ends: [6, 6], x: 140, angle: 0 },
  { ends: [6, 3], x: 182, angle: -90 },
  { ends: [3, 5], x: 237.5, angle: -90 },
];

/** Draws an upright tile of 30 by 60 units, centred on the origin, in the inherited fill and stroke. */
function drawTile([topPipCount, bottomPipCount]) {
  return `<rect x="-15" y="-30" width="30" height="60" rx="5"/>
    <path d="M-11 0H11" stroke="${PIP_COLOR}" stroke-width="0.9" stroke-linecap="round"/>
    <g stroke="none">
      <circle r="1.7" fill="#D9A032"/>
      <g transform="translate(0 -15)">${drawPips(topPipCount, 7.4, PIP_COLOR)}</g>
      <g transform="translate(0 15)">${drawPips(bottomPipCount, 7.4, PIP_COLOR)}</g>
    </g>`;
}

function drawRaisedTile(ends, transform) {
  return `<g ${SHADOW}><g transform="${transform}" fill="url(#ivory)">
    <rect x="-14.5" y="-28" width="30.5" height="60.5" rx="5.5" fill="#B9AE9A"/>${drawTile(ends)}
  </g></g>`;
}

/** Returns the cover: two tiles on blue. */
export function drawCover() {
  return createCoverSvg(
    ['#4A6BDB', '#1A2268'],
    `${defineLinearGradient('ivory', '#FFFFFA', '#F0E7D2')}
    <circle cx="50" cy="50" r="42" fill="#FFFFFF" opacity="0.07"/>
    ${drawRaisedTile([6, 3], 'translate(32 46) rotate(-16)')}${drawRaisedTile([5, 6], 'translate(67 53) rotate(14)')}`,
  );
}

/** Returns a line of play whose open ends are 2 and 5. */
export function drawDiagram() {
  const tiles = drawEach(
    LINE_OF_PLAY,
    ({ ends, x, angle }) =>
      `<g transform="translate(${x} 29) rotate(${angle}) scale(0.9)">${drawTile(ends)}</g>`,
  );
  return createDiagramSvg(
    58,
    `<g fill="#FFFFFF" stroke="${INK_COLOR}" stroke-width="0.9">${tiles}</g>`,
  );
}

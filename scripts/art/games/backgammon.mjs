import { drawPips } from '../components.mjs';
import {
  createCoverSvg,
  createDiagramSvg,
  defineLinearGradient,
  drawArrow,
  drawEach,
  drawLabel,
  drawRepeated,
  INK_COLOR,
  SHADOW,
} from '../svg.mjs';

/** One player's opening position as [point number, checker count]. */
const OPENING_STACKS = [
  [24, 2],
  [13, 5],
  [8, 3],
  [6, 5],
];

function drawChecker([x, y, paintId]) {
  return `<circle cx="${x}" cy="${y}" r="8.6" fill="url(#${paintId})" ${SHADOW}/>
    <circle cx="${x}" cy="${y}" r="5.6" fill="url(#${paintId})" transform="rotate(180 ${x} ${y})"/>`;
}

function drawDie(pipCount, transform) {
  return `<g ${SHADOW}><g transform="${transform}">
    <rect x="-10.5" y="-10.5" width="21" height="21" rx="4.6" fill="url(#die)"/>
    ${drawPips(pipCount, 5.4, '#2B1210')}
  </g></g>`;
}

/** Returns the cover: a corner of the board with a roll on it. */
export function drawCover() {
  const points = drawRepeated(5, (index) => {
    const isEven = index % 2 === 0;
    return `<path d="M${index * 20} 0h20l-10 44Z" fill="${isEven ? '#2E100E' : '#F2D9A4'}"/>
      <path d="M${index * 20} 100h20l-10-44Z" fill="${isEven ? '#E9A046' : '#2E100E'}"/>`;
  });
  const checkers = [
    [30, 90.5, 'ivory'],
    [30, 73, 'ivory'],
    [10, 9.5, 'red'],
    [10, 27, 'red'],
    [90, 9.5, 'ivory'],
    [70, 90.5, 'red'],
  ];
  return createCoverSvg(
    ['#93341F', '#531A14'],
    `${defineLinearGradient('ivory', '#FFFCF0', '#DFC9A0')}${defineLinearGradient('red', '#F0694A', '#B22E1E')}
    ${defineLinearGradient('die', '#FFFFFF', '#EFE6DA')}${points}${drawEach(checkers, drawChecker)}
    ${drawDie(5, 'translate(46 46) rotate(-14)')}${drawDie(3, 'translate(73 55) rotate(17)')}`,
  );
}

/** Returns the centre `x` and base `y` of a point, and the sign of the direction towards its tip. */
function locatePoint(pointNumber) {
  const isTopRow = pointNumber > 12;
  const column = isTopRow ? pointNumber - 13 : 12 - pointNumber;
  const barOffset = column >= 6 ? 10 : 0;
  return { x: 47 + column * 16 + barOffset, y: isTopRow ? 14 : 136, direction: isTopRow ? 1 : -1 };
}

function drawStack(pointNumber, checkerCount, color) {
  const { x, y, direction } = locatePoint(pointNumber);
  return drawRepeated(
    checkerCount,
    (index) =>
      `<circle cx="${x}" cy="${y + direction * (5.2 + index * 10)}" r="4.8" fill="${color}" stroke="${INK_COLOR}" stroke-width="0.7"/>`,
  );
}

/** Returns the opening position, numbered for the light checkers. */
export function drawDiagram() {
  const points = drawRepeated(24, (index) => {
    const { x, y, direction } = locatePoint(index + 1);
    return `<path d="M${x - 8} ${y}h16l-8 ${direction * 48}Z" fill="${index % 2 ? '#B5573A' : '#E3AE62'}"/>
      ${drawLabel(index + 1, x, y - direction * 9)}`;
  });
  const stacks = drawEach(
    OPENING_STACKS,
    ([pointNumber, checkerCount]) =>
      drawStack(pointNumber, checkerCount, '#FFFFFF') +
      drawStack(25 - pointNumber, checkerCount, '#45302A'),
  );
  return createDiagramSvg(
    150,
    `<rect x="35" y="10" width="210" height="130" rx="4" fill="#74281A"/>
    <path d="M39 14h96v122h-96ZM145 14h96v122h-96Z" fill="#F4E6C6"/>
    ${points}${stacks}${drawArrow('M230 69H66a6 6 0 0 0 0 12H230')}`,
  );
}

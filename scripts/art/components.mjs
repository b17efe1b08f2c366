import { createDiagramSvg, drawCells, drawEach, drawRepeated, INK_COLOR, SHADOW } from './svg.mjs';

const PIP_LAYOUTS = [
  [],
  ['...', '.o.', '...'],
  ['o..', '...', '..o'],
  ['o..', '.o.', '..o'],
  ['o.o', '...', 'o.o'],
  ['o.o', '.o.', 'o.o'],
  ['o.o', 'o.o', 'o.o'],
];

const SUIT_SYMBOLS = {
  heart: `<path fill="#D9304A" d="M0 9C-3 5.5-10 1.5-10-3.8C-10-10-2-11 0-5C2-11 10-10 10-3.8C10 1.5 3 5.5 0 9Z"/>`,
  diamond: `<path fill="#D9304A" d="M0-10Q3.4-4.4 8 0Q3.4 4.4 0 10Q-3.4 4.4-8 0Q-3.4-4.4 0-10Z"/>`,
  spade: `<path fill="#221C30" d="M0-10C3-6 9-3 9 2C9 7 3 7.6 .8 4Q1.2 8 3.6 10H-3.6Q-1.2 8-.8 4C-3 7.6-9 7-9 2C-9-3-3-6 0-10Z"/>`,
};

/** Draws the pips of a die face or domino end, `spacing` apart and centred on the origin. */
export function drawPips(pipCount, spacing, color) {
  return drawCells(
    PIP_LAYOUTS[pipCount],
    (_, column, row) =>
      `<circle cx="${(column - 1) * spacing}" cy="${(row - 1) * spacing}" r="${spacing * 0.36}" fill="${color}"/>`,
  );
}

/** Draws a playing card of 36 by 52 units with a `rank` of 1, 4, 5 or 6, centred on the origin of `transform`. */
export function drawCard({ suit, rank, transform }) {
  const drawSuit = (x, y, scale) =>
    `<g transform="translate(${x} ${y}) scale(${scale}) rotate(${y > 0 ? 180 : 0})">${SUIT_SYMBOLS[suit]}</g>`;
  const pipScale = rank === 1 ? 1.1 : 0.44;
  const pips = drawCells(PIP_LAYOUTS[rank], (_, column, row) =>
    drawSuit((column - 1) * 7.5, (row - 1) * 12.5, pipScale),
  );
  const cornerPips = drawEach([-1, 1], (sign) => drawSuit(sign * 13, sign * 20.6, 0.26));
  return `<g ${SHADOW}><g transform="${transform}">
    <rect x="-18" y="-26" width="36" height="52" rx="3.6" fill="#FFFAEF" stroke="#CDBFA5" stroke-width="0.4"/>${pips}${cornerPips}
  </g></g>`;
}

/** Draws the dark squares of an 8 by 8 board whose top left square, at the origin, is light. */
export function drawDarkSquares(squareSize, color) {
  return drawRepeated(32, (index) => {
    const row = Math.floor(index / 4);
    const column = (index % 4) * 2 + ((row + 1) % 2);
    return `<rect x="${column * squareSize}" y="${row * squareSize}" width="${squareSize}" height="${squareSize}" fill="${color}"/>`;
  });
}

/** Returns the diagram of an 8 by 8 board. `drawPiece(symbol)` draws on the centre of a 17-unit square. */
export function createBoardDiagramSvg({ rows, darkColor, drawPiece }) {
  const pieces = drawCells(
    rows,
    (symbol, column, row) =>
      `<g transform="translate(${(column + 0.5) * 17} ${(row + 0.5) * 17})">${drawPiece(symbol)}</g>`,
  );
  return createDiagramSvg(
    140,
    `<g transform="translate(72 2)">
      <rect width="136" height="136" fill="#F1E4C6"/>${drawDarkSquares(17, darkColor)}
      <rect width="136" height="136" rx="1" fill="none" stroke="${INK_COLOR}" stroke-width="1.4"/>${pieces}
    </g>`,
  );
}

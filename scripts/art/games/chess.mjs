import { createBoardDiagramSvg, drawDarkSquares } from '../components.mjs';
import { createCoverSvg, defineLinearGradient, INK_COLOR, SHADOW } from '../svg.mjs';

const BASE =
  '<rect x="-22" y="26" width="44" height="8" rx="4"/><rect x="-27" y="33" width="54" height="9" rx="3"/>';
const STEM =
  '<path d="M-8 0C-8 12-11 20-18 27H18C11 20 8 12 8 0Z"/><rect x="-16" y="-4" width="32" height="7" rx="3.5"/>';

/** Shapes above the base, by the piece's letter in algebraic notation, within 90 units of height. */
const PIECE_SHAPES = {
  p: `<circle cy="-15" r="13"/>${STEM}`,
  r: '<path d="M-13-13L-17 27H17L13-13Z"/><path d="M-21-34h10v8h6v-8h10v8h6v-8h10v15l-7 7h-28l-7-7Z"/>',
  n: `<path d="M-18 27C-19 13-5 8-2-5C-6-2-10-2-14-1C-17 3-20 5-23 3L-28 0C-30-2-30-5-28-8C-23-15-20-24-11-30L-11-41L-2-33C22-32 29-6 19 27Z"/>`,
  b: `<circle cy="-38" r="4.5"/><path d="M0-35C-19-21-17-9-9-3H9C16-8 17-17 10-25L2-15L-2-18L5-31Z"/>${STEM}`,
  q: `<path d="M-12-3L-24-30L-10-19L0-37L10-19L24-30L12-3Z"/>
    <circle cx="-24" cy="-31" r="4.5"/><circle cy="-38" r="4.5"/><circle cx="24" cy="-31" r="4.5"/>${STEM}`,
  k: `<path d="M-3-45h6v6h6v6h-6v9h-6v-9h-6v-6h6Z"/><path d="M-11-3L-18-20Q-19-26 0-26Q19-26 18-20L11-3Z"/>${STEM}`,
};

const KNIGHT_DETAILS = `<circle cx="-11" cy="-19" r="2" fill="#17323C"/>
  <path d="M2-27C17-24 21-5 15 18M-19 26.5H19M-22 33.3H22" fill="none" stroke="#B99F6E" stroke-width="1.3" stroke-linecap="round"/>`;

/** Returns the cover: a knight in front of a king and a pawn. */
export function drawCover() {
  const drawPiece = (shape, paintId, transform) =>
    `<g ${SHADOW}><g transform="${transform}" fill="url(#${paintId})">${BASE}${shape}</g></g>`;
  return createCoverSvg(
    ['#3FA3AC', '#14505E'],
    `${defineLinearGradient('ivory', '#FFFDF4', '#E4D0A4')}${defineLinearGradient('ebony', '#1C3542', '#0D1B25')}
    <circle cx="50" cy="44" r="35" fill="#FFFFFF" opacity="0.1"/>
    <rect y="70" width="100" height="30" fill="#8FC3C0"/>
    <g transform="translate(-10 70) scale(1 0.5)">${drawDarkSquares(20, '#1B5A68')}</g>
    ${drawPiece(PIECE_SHAPES.k, 'ebony', 'translate(76 46) scale(0.66 0.76)')}
    ${drawPiece(PIECE_SHAPES.p, 'ebony', 'translate(17 63) scale(0.4)')}
    ${drawPiece(PIECE_SHAPES.n + KNIGHT_DETAILS, 'ivory', 'translate(47 55) scale(0.84)')}`,
  );
}

/** Returns the opening position, with White at the bottom. */
export function drawDiagram() {
  return createBoardDiagramSvg({
    rows: ['rnbqkbnr', 'pppppppp', '', '', '', '', 'PPPPPPPP', 'RNBQKBNR'],
    darkColor: '#78AEB0',
    drawPiece: (symbol) => {
      const letter = symbol.toLowerCase();
      const color = symbol === letter ? INK_COLOR : '#FFFFFF';
      return `<g transform="scale(0.17)" fill="${color}" stroke="${INK_COLOR}" stroke-width="3" stroke-linejoin="round">
        ${PIECE_SHAPES[letter]}${BASE}</g>`;
    },
  });
}

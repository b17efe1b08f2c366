import { createBoardDiagramSvg, drawDarkSquares } from '../components.mjs';
import { createCoverSvg, defineLinearGradient, INK_COLOR, SHADOW } from '../svg.mjs';

const CROWN = `<path d="M-4.2 2L-5.4-3.2L-2.3-1L0-4.8L2.3-1L5.4-3.2L4.2 2ZM-4.1 3.5H4.1V4H-4.1Z"
  fill="#FFD36B" stroke="#FFD36B" stroke-width="0.7" stroke-linejoin="round"/>`;

function drawPiece(paintId, transform, emblem = '') {
  return `<g ${SHADOW}><g transform="${transform}">
    <circle r="12" fill="url(#${paintId})"/>
    <circle r="10.5" fill="none" stroke="#000000" stroke-opacity="0.17" stroke-width="1.5" stroke-dasharray="0.9163"/>
    <circle r="8.4" fill="url(#${paintId})" transform="rotate(180)"/>${emblem}
  </g></g>`;
}

/** Returns the cover: a king among four men. */
export function drawCover() {
  return createCoverSvg(
    ['#C93A3C', '#7C1826'],
    `${defineLinearGradient('red', '#FF6B5E', '#B81F2D')}${defineLinearGradient('ivory', '#FFFCF0', '#D9C5A0')}
    <g transform="translate(50 50) rotate(-12)">
      <g transform="translate(-105 -75)">${drawDarkSquares(30, '#231722')}</g>
      ${drawPiece('ivory', 'translate(30 -30)')}${drawPiece('ivory', 'translate(-30 -30)')}
      ${drawPiece('red', 'translate(-30 30)')}${drawPiece('ivory', 'translate(30 30)')}
      <circle cy="3.5" r="23" fill="#8E1522" ${SHADOW}/>${drawPiece('red', 'translate(0 -1) scale(1.92)', CROWN)}
    </g>`,
  );
}

/** Returns the opening position, with the dark pieces at the bottom. */
export function drawDiagram() {
  return createBoardDiagramSvg({
    rows: ['.w.w.w.w', 'w.w.w.w.', '.w.w.w.w', '', '', 'b.b.b.b.', '.b.b.b.b', 'b.b.b.b.'],
    darkColor: '#C8685F',
    drawPiece: (symbol) =>
      `<circle r="6.4" fill="${symbol === 'b' ? INK_COLOR : '#FFFFFF'}" stroke="${INK_COLOR}" stroke-width="0.7"/>
      <circle r="4" fill="none" stroke="#9A9088" stroke-width="0.6"/>`,
  });
}

import {
  createCoverSvg,
  createDiagramSvg,
  defineSphereGradient,
  drawCells,
  drawEach,
  drawLabel,
  drawRepeated,
  INK_COLOR,
  SHADOW,
} from '../svg.mjs';

/** A capture, a ko and a group with two eyes. `b` and `w` are stones and `x` is a marked point. */
const EXAMPLE_POSITIONS = [
  ['.....', '..b..', '.bwx.', '..b..', '.....'],
  ['.....', '.bw..', 'bwxw.', '.bw..', '.....'],
  ['.....', '.....', 'wwwww', 'bbbbw', 'xbxbw'],
];

const DIAGRAM_SYMBOLS = {
  b: `<circle r="7" fill="${INK_COLOR}"/>`,
  w: `<circle r="6.8" fill="#FFFFFF" stroke="${INK_COLOR}" stroke-width="0.7"/>`,
  x: '<circle r="3.2" fill="#C42B2B"/>',
};

function drawGrid(lineCount, spacing) {
  const length = (lineCount - 1) * spacing;
  const pathData = drawRepeated(
    lineCount,
    (index) => `M0 ${index * spacing}h${length}M${index * spacing} 0v${length}`,
  );
  return `<path d="${pathData}" stroke="#6B4517" stroke-width="0.7" stroke-linecap="square"/>`;
}

/** Returns the cover: a contact fight on a wooden board. */
export function drawCover() {
  const grain = drawRepeated(
    24,
    (index) =>
      `<path d="M${index * 4.4} 0q${3 * Math.sin(index)} 30 0 55t1 45" fill="none" stroke="#8A5A1C" stroke-opacity="0.07" stroke-width="${0.4 + (index % 3) * 0.5}"/>`,
  );
  const stones = drawCells(
    ['...w.', '.bw..', '.bbw.', '.wbw.', '...b.'],
    (symbol, column, row) =>
      `<circle cx="${14 + column * 18}" cy="${14 + row * 18}" r="8.6" fill="url(#${symbol})" ${SHADOW}/>`,
  );
  return createCoverSvg(
    ['#F0C67A', '#C48A3A'],
    `${defineSphereGradient('b', '#585A66', '#0E0E13')}${defineSphereGradient('w', '#FFFFFF', '#E2DBCB')}
    ${grain}<g transform="translate(-4 -4)">${drawGrid(7, 18)}</g>${stones}`,
  );
}

/** Returns the three example positions, labelled A to C. */
export function drawDiagram() {
  const boards = drawEach(EXAMPLE_POSITIONS, (rows, index) => {
    const stones = drawCells(
      rows,
      (symbol, column, row) =>
        `<g transform="translate(${column * 15} ${row * 15})">${DIAGRAM_SYMBOLS[symbol]}</g>`,
    );
    return `<g transform="translate(${15 + index * 95} 12)">
      <rect x="-11" y="-11" width="82" height="82" rx="4" fill="#EBC47F"/>
      ${drawGrid(5, 15)}${stones}${drawLabel('ABC'[index], 30, 80, 9)}
    </g>`;
  });
  return createDiagramSvg(98, boards);
}

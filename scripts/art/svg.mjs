/** Colour of a rulebook page. Equals `paperColor` in backend/internal/starter/typeset. */
const PAPER_COLOR = '#FBF6E9';

/** Colour of the labels and outlines of a diagram. */
export const INK_COLOR = '#2E2620';

/** Attribute that gives an element of a cover or icon its drop shadow. */
export const SHADOW = 'filter="url(#shadow)"';

/** Concatenates the markup that `drawItem` returns for each index below `count`. */
export function drawRepeated(count, drawItem) {
  return Array.from({ length: count }, (_, index) => drawItem(index)).join('');
}

/** Concatenates the markup that `drawItem` returns for each of `items`. */
export function drawEach(items, drawItem) {
  return items.map(drawItem).join('');
}

/** Concatenates `drawCell(symbol, column, row)` for each character of `rows` other than a dot. */
export function drawCells(rows, drawCell) {
  return drawEach(rows, (symbols, row) =>
    drawEach([...symbols], (symbol, column) =>
      symbol === '.' ? '' : drawCell(symbol, column, row),
    ),
  );
}

/** Defines the paint `url(#id)`, a gradient from the top left to the bottom right. */
export function defineLinearGradient(id, startColor, endColor) {
  return `<linearGradient id="${id}" x2="0.7" y2="1">
    <stop stop-color="${startColor}"/><stop offset="1" stop-color="${endColor}"/>
  </linearGradient>`;
}

/** Defines the paint `url(#id)`, which shades a disc as a sphere lit from the top left. */
export function defineSphereGradient(id, lightColor, darkColor) {
  return `<radialGradient id="${id}" cx="0.35" cy="0.3" r="0.75">
    <stop stop-color="${lightColor}"/><stop offset="1" stop-color="${darkColor}"/>
  </radialGradient>`;
}

/** Draws `text` centred on (`x`, `y`). Diagrams serve every language, so use only digits and letters. */
export function drawLabel(text, x, y, fontSize = 7) {
  return `<text x="${x}" y="${y + fontSize * 0.35}" font-family="Poppins" font-weight="600"
    font-size="${fontSize}" text-anchor="middle" fill="${INK_COLOR}">${text}</text>`;
}

/** Draws the path `pathData` of a diagram with an arrowhead at its end. */
export function drawArrow(pathData) {
  return `<path d="${pathData}" fill="none" stroke="${INK_COLOR}" stroke-width="1.2"
    stroke-linecap="round" marker-end="url(#arrowhead)"/>`;
}

/** Returns a transparent SVG document of 100 by 100 units. */
export function createSquareSvg(content) {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
    <filter id="shadow" x="-40%" y="-40%" width="180%" height="180%" color-interpolation-filters="sRGB">
      <feDropShadow dx="0.6" dy="1.4" stdDeviation="1.2" flood-opacity="0.38"/>
    </filter>${content}</svg>`;
}

/** Returns an SVG document of 100 by 100 units on a gradient between two colours. */
export function createCoverSvg([startColor, endColor], content) {
  return createSquareSvg(`${defineLinearGradient('background', startColor, endColor)}
    <rect width="100" height="100" fill="url(#background)"/>${content}`);
}

/** Returns an SVG document on the page's colour. Its 280 units of width span the text column. */
export function createDiagramSvg(height, content) {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 280 ${height}">
    <marker id="arrowhead" markerWidth="5" markerHeight="5" refX="2" refY="2.5" orient="auto">
      <path d="M0 0L5 2.5L0 5Z" fill="${INK_COLOR}"/>
    </marker>
    <rect width="280" height="${height}" fill="${PAPER_COLOR}"/>${content}</svg>`;
}

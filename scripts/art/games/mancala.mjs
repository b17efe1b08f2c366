import {
  createCoverSvg,
  createDiagramSvg,
  defineLinearGradient,
  defineSphereGradient,
  drawArrow,
  drawEach,
  drawRepeated,
  SHADOW,
} from '../svg.mjs';

const STONE_GRADIENTS = [
  ['#FFE39A', '#E39F1E'],
  ['#A9F0D2', '#2FA578'],
  ['#FFC0B4', '#E5584A'],
  ['#BFE0FF', '#4589D6'],
  ['#FFD3E9', '#E06AA8'],
];

const PITS = [
  { x: 28, y: 28, stoneCount: 3 },
  { x: 72, y: 28, stoneCount: 5 },
  { x: 28, y: 72, stoneCount: 4 },
  { x: 72, y: 72, stoneCount: 2 },
];

function drawPit({ x, y, stoneCount }, pitIndex) {
  const ringRadius = 5.9 / Math.sin(Math.PI / stoneCount);
  const stones = drawRepeated(stoneCount, (index) => {
    const angle = 0.5 + pitIndex * 0.7 + (2 * Math.PI * index) / stoneCount;
    const gradientIndex = (index + pitIndex * 2) % STONE_GRADIENTS.length;
    return `<g transform="translate(${ringRadius * Math.cos(angle)} ${ringRadius * Math.sin(angle)})">
      <circle r="5.6" fill="url(#stone${gradientIndex})" ${SHADOW}/>
      <ellipse cy="-3" rx="1.8" ry="1" transform="rotate(-35)" fill="#FFFFFF" opacity="0.8"/>
    </g>`;
  });
  return `<g transform="translate(${x} ${y})">
    <circle r="19.8" fill="url(#rim)"/><circle r="18.6" fill="url(#pit)"/>${stones}
  </g>`;
}

/** Returns the cover: glass stones in four pits. */
export function drawCover() {
  return createCoverSvg(
    ['#9450BE', '#452070'],
    `${defineLinearGradient('rim', '#3A175C', '#B583DB')}${defineLinearGradient('pit', '#1E0C33', '#47226E')}
    ${drawEach(STONE_GRADIENTS, (colors, index) => defineSphereGradient(`stone${index}`, ...colors))}
    ${drawEach(PITS, drawPit)}`,
  );
}

/** Returns the opening position and the direction of sowing. */
export function drawDiagram() {
  const stones = drawRepeated(
    4,
    (index) => `<circle cx="5.2" r="3.2" transform="rotate(${index * 90})" fill="#6B3596"/>`,
  );
  const pits = drawRepeated(
    12,
    (index) => `<g transform="translate(${67.5 + (index % 6) * 29} ${index < 6 ? 31 : 63})">
      <circle r="12.5"/><g transform="rotate(${index * 25})">${stones}</g>
    </g>`,
  );
  return createDiagramSvg(
    94,
    `<rect x="14" y="11" width="252" height="72" rx="22" fill="#D9AE6C"/>
    <g fill="#F7EBCF">
      <rect x="22" y="19" width="27" height="56" rx="13.5"/><rect x="231" y="19" width="27" height="56" rx="13.5"/>${pits}
    </g>${drawArrow('M68 90H212')}${drawArrow('M212 4H68')}`,
  );
}

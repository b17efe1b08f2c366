import { createCoverSvg, createSquareSvg, defineLinearGradient, drawEach, SHADOW } from './svg.mjs';

/** A die whose corner is both the tail of a speech bubble and the tail of a Q. */
const BUBBLE_PATH =
  'M-11-29H11C23-29 29-23 29-11V11C29 20 30.5 26 35.5 32Q38 35.5 33.5 35.3C26 35 20.5 33 16 29H-11C-23 29-29 23-29 11V-11C-29-23-23-29-11-29Z';

/** Keeps the tail inside the safe zone of an Android adaptive icon, a circle of 66/108 of its width. */
const ADAPTIVE_SCALE = 0.59;

/** Colours of the default icon. */
export const DEFAULT_PALETTE = {
  background: ['#3A2B66', '#16131F'],
  bubble: ['#6FD6D6', '#35999F'],
  pips: ['#1D1733', '#1D1733', '#FFC84F'],
};

/** Colours of the alternate icons, by file name. */
export const ALTERNATE_PALETTES = {
  ember: {
    background: ['#A8341F', '#45110F'],
    bubble: ['#FFC46B', '#F2803F'],
    pips: ['#4E140F', '#4E140F', '#FFF6E0'],
  },
  meadow: {
    background: ['#23805B', '#0B3527'],
    bubble: ['#DDF0A2', '#8FCB72'],
    pips: ['#0E3F2E', '#0E3F2E', '#FFFFFF'],
  },
  parchment: {
    background: ['#FDF7E8', '#E6D3AA'],
    bubble: ['#A5452B', '#742716'],
    pips: ['#FBF3DF', '#FBF3DF', '#F2B63C'],
  },
  gold: {
    background: ['#FFDB7A', '#DE951B'],
    bubble: ['#3A2B66', '#1A1528'],
    pips: ['#FBCB5C', '#FBCB5C', '#5CC8CC'],
  },
};

function drawMark({ bubble, pips }, scale) {
  const pipCircles = drawEach(pips, (color, index) => {
    const offset = (index - 1) * 13.5;
    return `<circle cx="${offset}" cy="${offset}" r="6.2" fill="${color}"/>`;
  });
  return `${defineLinearGradient('bubble', ...bubble)}
    <g transform="translate(50 50) scale(${scale}) translate(-0.5 -2) rotate(8)">
      <path d="${BUBBLE_PATH}" fill="url(#bubble)"/>${pipCircles}
    </g>`;
}

/** Returns the complete icon, background included. */
export function drawIcon(palette) {
  return createCoverSvg(palette.background, `<g ${SHADOW}>${drawMark(palette, 0.98)}</g>`);
}

/** Returns the foreground layer of an Android adaptive icon. */
export function drawAdaptiveForeground(palette) {
  return createSquareSvg(drawMark(palette, ADAPTIVE_SCALE));
}

/** Returns the Android themed icon. The launcher reads only its alpha channel, so the pips are holes. */
export function drawMonochromeIcon() {
  const maskPalette = { bubble: ['white', 'white'], pips: ['black', 'black', 'black'] };
  return createSquareSvg(`<mask id="mark">${drawMark(maskPalette, ADAPTIVE_SCALE)}</mask>
    <rect width="100" height="100" fill="white" mask="url(#mark)"/>`);
}

/** Returns the mark alone, for the splash screen of both themes. */
export function drawSplashIcon() {
  return createSquareSvg(drawMark(DEFAULT_PALETTE, 1));
}

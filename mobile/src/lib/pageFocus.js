export const MAX_PAGE_SCALE = 6;

const MAX_INITIAL_SCALE = 3.5;
const PASSAGE_MARGIN_FACTOR = 1.12;

/** Returns the largest size of `aspectRatio` that fits `container`. */
export function fitPage(container, aspectRatio) {
  const width = Math.min(container.width, container.height * aspectRatio);
  return { width, height: width / aspectRatio };
}

/**
 * Returns the transform that centres and enlarges a passage on a page that is centred in
 * `container`, so that a passage in a narrow column is readable without pinching.
 * @param {import('../api/generated/types.gen.js').PageRect[]} rects
 */
export function computePassageFocus({ container, page, rects }) {
  if (rects.length === 0) return { scale: 1, translateX: 0, translateY: 0 };

  const left = Math.min(...rects.map(({ x }) => x));
  const right = Math.max(...rects.map(({ x, width }) => x + width));
  const top = Math.min(...rects.map(({ y }) => y));
  const bottom = Math.max(...rects.map(({ y, height }) => y + height));
  const fittingScale =
    Math.min(
      container.width / ((right - left) * page.width),
      container.height / ((bottom - top) * page.height),
    ) / PASSAGE_MARGIN_FACTOR;
  const scale = Math.max(1, Math.min(fittingScale, MAX_INITIAL_SCALE));
  return {
    scale,
    translateX: (0.5 - (left + right) / 2) * page.width * scale,
    translateY: (0.5 - (top + bottom) / 2) * page.height * scale,
  };
}

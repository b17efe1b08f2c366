/** Widths in em of the numeral font. */
const DIGIT_WIDTH = 0.66;
export const OUT_ICON_SIZE = 0.6;

const MAX_NUMERAL_SIZE = 210;
const COMPACT_LENGTH = 280;

/** Returns the sizes of a panel's content as its player sees it, after rotation. */
export function computePanelMetrics(frame, isEditable) {
  const isSideways = frame.rotation % 180 !== 0;
  const width = isSideways ? frame.height : frame.width;
  const height = isSideways ? frame.width : frame.height;
  const isStacked = height > width * 1.4;
  const isCompact = (isStacked ? height : width) < COMPACT_LENGTH;
  const isLarge = Math.min(width, height) >= COMPACT_LENGTH;
  const stepIconSize = isCompact ? 24 : 34;
  const stepPadding = isCompact ? 8 : 22;
  return {
    width,
    height,
    isStacked,
    isCompact,
    isLarge,
    stepIconSize,
    // In a tall panel, the icons stay clear of a menu button on its top or bottom edge.
    stepPadding: isStacked ? height * (isLarge ? 0.16 : 0.08) : stepPadding,
    numeralWidth: width - 2 * (isEditable && !isStacked ? stepPadding + stepIconSize : 12),
  };
}

/** Returns the largest font size at which `text`, and the icon of a player who is out, fit. */
export function computeNumeralSize({ numeralWidth, height, isStacked }, { text, isOut }) {
  const textWidth = text.length * DIGIT_WIDTH + (isOut ? OUT_ICON_SIZE + 0.1 : 0);
  const widthLimit = numeralWidth / Math.max(textWidth, 2 * DIGIT_WIDTH);
  const heightLimit = isStacked ? height * 0.36 : Math.min(height * 0.66, height - 56);
  return Math.floor(Math.min(widthLimit, heightLimit, MAX_NUMERAL_SIZE));
}

const MIN_PANE_SIZE = 300;
const MIN_LARGE_WINDOW_SIZE = 600;

/**
 * @typedef {{ x: number, y: number, width: number, height: number }} Rect
 * @typedef {Rect & { orientation: 'vertical' | 'horizontal', isSeparating: boolean }} Hinge
 *   In the window's coordinates. `isSeparating` is false for a flexible display that lies flat.
 * @typedef {Rect & { insets: object, isWide: boolean, isAboveHinge: boolean }} Pane
 *   `isWide` marks a half that has width to spare and little height.
 */

function splitWindow(windowPane, hinge) {
  const { width, height, insets } = windowPane;
  if (hinge.orientation === 'vertical') {
    const x = hinge.x + hinge.width;
    return {
      first: { ...windowPane, width: hinge.x, insets: { ...insets, right: 0 } },
      second: { ...windowPane, x, width: width - x, insets: { ...insets, left: 0 } },
    };
  }
  const y = hinge.y + hinge.height;
  const half = { ...windowPane, isWide: width >= MIN_LARGE_WINDOW_SIZE };
  return {
    first: { ...half, height: hinge.y, insets: { ...insets, bottom: 0 }, isAboveHinge: true },
    second: { ...half, y, height: height - y, insets: { ...insets, top: 0 } },
  };
}

const getShortSide = ({ width, height }) => Math.min(width, height);

/**
 * Divides the window at `hinge`. The result's `hinge` is null, and every pane is the whole window,
 * on a flip phone that lies flat and wherever a half would be too small for a screen.
 * @param {{ width: number, height: number, insets: object, hinge: Hinge | null }} options
 * @returns {{ hinge: Hinge | null, panes: { full: Pane, first: Pane, second: Pane } }}
 */
export function computePaneLayout({ width, height, insets, hinge }) {
  const full = { x: 0, y: 0, width, height, insets, isWide: false, isAboveHinge: false };
  if (hinge && (hinge.isSeparating || getShortSide(full) >= MIN_LARGE_WINDOW_SIZE)) {
    const halves = splitWindow(full, hinge);
    const doHalvesFit = Object.values(halves).every((half) => getShortSide(half) >= MIN_PANE_SIZE);
    if (doHalvesFit) return { hinge, panes: { full, ...halves } };
  }
  return { hinge: null, panes: { full, first: full, second: full } };
}

/** Returns `hinge` in the coordinates of the Rect `area`, or null unless it divides that area. */
export function translateHinge(hinge, area) {
  if (!hinge) return null;
  if (hinge.orientation === 'vertical') {
    const x = hinge.x - area.x;
    const isInside = x > 0 && x + hinge.width < area.width;
    return isInside ? { x, y: 0, width: hinge.width, height: area.height } : null;
  }
  const y = hinge.y - area.y;
  const isInside = y > 0 && y + hinge.height < area.height;
  return isInside ? { x: 0, y, width: area.width, height: hinge.height } : null;
}

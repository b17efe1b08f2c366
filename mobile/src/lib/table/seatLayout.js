export const PANEL_GAP = 6;
export const MENU_BUTTON_SIZE = 64;

/** @typedef {{ x: number, y: number, width: number, height: number }} Rect */

// A row has a share of the height, and the clockwise rotation of each of its panels in degrees.
const FAR_END = { weight: 2, rotations: [180] };
const SIDES = { weight: 3, rotations: [90, 270] };
const NEAR_END = { weight: 2, rotations: [0] };

/** The rows before and after the menu button, or the hinge, by player count. */
// prettier-ignore
const ROWS_BY_PLAYER_COUNT = {
  1: [[NEAR_END], []],
  2: [[FAR_END], [NEAR_END]],
  3: [[SIDES], [NEAR_END]],
  4: [[SIDES], [SIDES]],
  5: [[SIDES], [SIDES, NEAR_END]],
  6: [[FAR_END, SIDES], [SIDES, NEAR_END]],
  7: [[SIDES, SIDES], [SIDES, NEAR_END]],
  8: [[SIDES, SIDES], [SIDES, SIDES]],
};

const sumWeights = (rows) => rows.reduce((sum, row) => sum + row.weight, 0);

function layOutRows(rows, { top, bottom, width }) {
  const heightPerWeight = (bottom - top - PANEL_GAP * (rows.length - 1)) / sumWeights(rows);
  return rows.flatMap(({ weight, rotations }, rowIndex) => {
    const panelWidth = (width - PANEL_GAP * (rotations.length - 1)) / rotations.length;
    return rotations.map((rotation, columnIndex) => ({
      x: columnIndex * (panelWidth + PANEL_GAP),
      y: top + sumWeights(rows.slice(0, rowIndex)) * heightPerWeight + rowIndex * PANEL_GAP,
      width: panelWidth,
      height: weight * heightPerWeight,
      rotation,
    }));
  });
}

/** Stacks two groups of rows, which meet at the menu button or at a horizontal `hinge`. */
function layOutHalves([upperRows, lowerRows], { width, height, hinge }) {
  const upperShare = sumWeights(upperRows) / sumWeights([...upperRows, ...lowerRows]);
  const divider = hinge ?? { y: height * upperShare, height: 0 };
  const lowerTop = divider.y + divider.height + PANEL_GAP / 2;
  const centeredTop = Math.min(divider.y, height - MENU_BUTTON_SIZE / 2) - MENU_BUTTON_SIZE / 2;
  return {
    panels: [
      ...layOutRows(upperRows, { top: 0, bottom: divider.y - PANEL_GAP / 2, width }),
      ...layOutRows(lowerRows, { top: lowerTop, bottom: height, width }),
    ],
    menuButton: {
      x: (width - MENU_BUTTON_SIZE) / 2,
      y: hinge ? lowerTop : centeredTop,
      width: MENU_BUTTON_SIZE,
      height: MENU_BUTTON_SIZE,
    },
  };
}

const transposeRect = ({ x, y, width, height }) => ({ x: y, y: x, width: height, height: width });

/** Puts the halves side by side in a wide area or around a vertical hinge, and else stacks them. */
function layOutArea(halves, { width, height, hinge }) {
  const isSideBySide = hinge ? hinge.height > hinge.width : width > height;
  if (!isSideBySide) return layOutHalves(halves, { width, height, hinge });

  const transposedArea = { width: height, height: width, hinge: hinge && transposeRect(hinge) };
  const { panels, menuButton } = layOutHalves(halves, transposedArea);
  return {
    panels: panels.map((panel) => ({ ...transposeRect(panel), rotation: 270 - panel.rotation })),
    menuButton: transposeRect(menuButton),
  };
}

const removeRotation = (panel) => ({ ...panel, rotation: 0 });

/**
 * Lays out a phone that lies between the players: each panel faces the nearest edge.
 * @param {object} options
 * @param {Rect | null} options.hinge In the area's coordinates. Nothing crosses it.
 * @param {boolean} [options.isUpright] Makes every panel face the bottom edge.
 * @returns {{ panels: (Rect & { rotation: number })[], menuButton: Rect }} Panels are by seat.
 */
export function computeSeatLayout({ playerCount, isUpright = false, ...area }) {
  const layout = layOutArea(ROWS_BY_PLAYER_COUNT[playerCount], area);
  return isUpright ? { ...layout, panels: layout.panels.map(removeRotation) } : layout;
}

/** Lays out one player's own phone: `ownSeat` is large, and the others are small and upright. */
export function computeOwnSeatLayout({ playerCount, ownSeat, ...area }) {
  if (playerCount === 1) return computeSeatLayout({ playerCount, isUpright: true, ...area });

  const otherCount = playerCount - 1;
  const rowCount = Math.ceil(otherCount / 3);
  const otherRows = Array.from({ length: rowCount }, (_, rowIndex) => ({
    weight: 1,
    rotations: Array(Math.floor((otherCount + rowIndex) / rowCount)).fill(0),
  }));
  const ownRow = { ...NEAR_END, weight: rowCount + 1 };
  const { panels, menuButton } = layOutArea([otherRows, [ownRow]], area);
  const panelsBySeat = [...panels.slice(0, ownSeat), panels.at(-1), ...panels.slice(ownSeat, -1)];
  return { panels: panelsBySeat.map(removeRotation), menuButton };
}

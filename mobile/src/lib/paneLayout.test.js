import { computePaneLayout, translateHinge } from './paneLayout.js';

const insets = { top: 24, right: 5, bottom: 16, left: 7 };
const VERTICAL_HINGE = {
  x: 410,
  y: 0,
  width: 20,
  height: 740,
  orientation: 'vertical',
  isSeparating: true,
};
const HORIZONTAL_HINGE = {
  x: 0,
  y: 410,
  width: 740,
  height: 20,
  orientation: 'horizontal',
  isSeparating: true,
};
const BOOK = { width: 840, height: 740, insets, hinge: VERTICAL_HINGE };
const TABLETOP = { width: 740, height: 840, insets, hinge: HORIZONTAL_HINGE };

function buildFlipPhone({ isSeparating }) {
  const hinge = { ...HORIZONTAL_HINGE, y: 440, width: 360, height: 0, isSeparating };
  return { width: 360, height: 880, insets, hinge };
}

describe('computePaneLayout', () => {
  test('gives every pane the whole window without a hinge', () => {
    const { panes } = computePaneLayout({ ...BOOK, hinge: null });

    const expectedPane = { x: 0, y: 0, width: 840, height: 740, insets };
    expect(panes).toMatchObject({ full: expectedPane, first: expectedPane, second: expectedPane });
  });

  test('puts the panes beside a vertical hinge, with no inset along it', () => {
    expect(computePaneLayout(BOOK).panes).toMatchObject({
      first: { x: 0, y: 0, width: 410, height: 740, insets: { ...insets, right: 0 } },
      second: { x: 430, y: 0, width: 410, height: 740, insets: { ...insets, left: 0 } },
    });
  });

  test('stacks the panes around a horizontal hinge, with no inset along it', () => {
    expect(computePaneLayout(TABLETOP).panes).toMatchObject({
      first: { y: 0, height: 410, insets: { ...insets, bottom: 0 }, isAboveHinge: true },
      second: { y: 430, height: 410, insets: { ...insets, top: 0 }, isAboveHinge: false },
    });
  });

  test('divides a large flexible display that lies flat', () => {
    const hinge = { ...VERTICAL_HINGE, x: 420, width: 0, isSeparating: false };

    expect(computePaneLayout({ ...BOOK, hinge }).panes.second).toMatchObject({
      x: 420,
      width: 420,
    });
  });

  test('does not divide a flip phone that lies flat', () => {
    expect(computePaneLayout(buildFlipPhone({ isSeparating: false })).hinge).toBeNull();
  });

  test('divides a half-open flip phone into narrow panes', () => {
    const { panes } = computePaneLayout(buildFlipPhone({ isSeparating: true }));

    expect(panes.first).toMatchObject({ height: 440, isWide: false });
  });

  test('ignores a stale hinge once the window has shrunk', () => {
    expect(computePaneLayout({ ...BOOK, width: 390 }).hinge).toBeNull();
  });
});

describe('translateHinge', () => {
  const area = { x: 6, y: 30, width: 728, height: 700 };

  test.each([
    [VERTICAL_HINGE, { x: 404, y: 0, width: 20, height: 700 }],
    [HORIZONTAL_HINGE, { x: 0, y: 380, width: 728, height: 20 }],
  ])("subtracts the area's origin from hinge %#", (hinge, expectedRect) => {
    expect(translateHinge(hinge, area)).toEqual(expectedRect);
  });

  test.each([VERTICAL_HINGE, HORIZONTAL_HINGE])(
    'omits a $orientation hinge outside the area',
    (hinge) => {
      expect(translateHinge(hinge, { ...area, width: 398, height: 374 })).toBeNull();
    },
  );
});

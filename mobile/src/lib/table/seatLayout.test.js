import fc from 'fast-check';
import { computeOwnSeatLayout, computeSeatLayout } from './seatLayout.js';

const PHONE = { width: 378, height: 763, hinge: null };
const EPSILON = 1e-6;

const doOverlap = (first, second) =>
  first.x < second.x + second.width &&
  second.x < first.x + first.width &&
  first.y < second.y + second.height &&
  second.y < first.y + first.height;

const isOutside = (rect, area) =>
  Math.min(rect.x, rect.y) < 0 ||
  rect.x + rect.width > area.width + EPSILON ||
  rect.y + rect.height > area.height + EPSILON;

const flatArea = fc.record({
  width: fc.integer({ min: 300, max: 1200 }),
  height: fc.integer({ min: 500, max: 1200 }),
  hinge: fc.constant(null),
});

const foldedArea = fc
  .tuple(flatArea, fc.boolean(), fc.integer({ min: 40, max: 60 }), fc.nat(40))
  .map(([{ width, height }, isVertical, percent, thickness]) => ({
    width,
    height,
    hinge: isVertical
      ? { x: (width * percent) / 100, y: 0, width: thickness, height }
      : { x: 0, y: (height * percent) / 100, width, height: thickness },
  }));

describe.each([
  ['computeSeatLayout', computeSeatLayout],
  ['computeOwnSeatLayout', computeOwnSeatLayout],
])('%s for 1 to 8 players', (_name, computeLayout) => {
  function checkLayouts(areas, checkLayout) {
    const checkArea = (area) => {
      for (let playerCount = 1; playerCount <= 8; playerCount += 1) {
        const layout = computeLayout({ ...area, playerCount, ownSeat: playerCount - 1 });
        checkLayout({ ...layout, area, playerCount });
      }
    };
    fc.assert(fc.property(areas, checkArea), { seed: 1 });
  }

  test('lets no panel or menu button cross the hinge', () => {
    checkLayouts(foldedArea, ({ panels, menuButton, area }) => {
      expect([...panels, menuButton].filter((rect) => doOverlap(rect, area.hinge))).toEqual([]);
    });
  });

  test('keeps everything inside the area', () => {
    checkLayouts(fc.oneof(flatArea, foldedArea), ({ panels, menuButton, area }) => {
      expect([...panels, menuButton].filter((rect) => isOutside(rect, area))).toEqual([]);
    });
  });

  test('gives each player a panel that overlaps no other', () => {
    checkLayouts(fc.oneof(flatArea, foldedArea), ({ panels, playerCount }) => {
      const isSeparate = (panel) => panels.filter((other) => doOverlap(panel, other)).length === 1;
      expect(panels.filter(isSeparate)).toHaveLength(playerCount);
    });
  });
});

const listRotations = (options) =>
  computeSeatLayout({ ...PHONE, ...options }).panels.map((panel) => panel.rotation);

test('turns each panel towards its edge of the phone', () => {
  expect(listRotations({ playerCount: 6 })).toEqual([180, 90, 270, 90, 270, 0]);
});

test('seats two players left and right of a wide screen', () => {
  expect(listRotations({ playerCount: 2, width: 900 })).toEqual([90, 270]);
});

test('turns no panel when all are upright', () => {
  expect(listRotations({ playerCount: 3, isUpright: true })).toEqual([0, 0, 0]);
});

test('gives the own seat half of the screen', () => {
  const { panels } = computeOwnSeatLayout({ ...PHONE, playerCount: 8, ownSeat: 2 });

  expect(panels[2].width * panels[2].height).toBeGreaterThan((PHONE.width * PHONE.height) / 2);
});

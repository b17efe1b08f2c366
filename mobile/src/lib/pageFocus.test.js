import { computePassageFocus } from './pageFocus.js';

const SIZES = { container: { width: 400, height: 400 }, page: { width: 400, height: 400 } };

test('centres and enlarges a passage in the top left column', () => {
  const rects = [{ x: 0, y: 0, width: 0.25, height: 0.25 }];

  expect(computePassageFocus({ ...SIZES, rects })).toEqual({
    scale: 3.5,
    translateX: 525,
    translateY: 525,
  });
});

test('shows the whole page for a passage that spans it', () => {
  const rects = [
    { x: 0, y: 0.9, width: 0.4, height: 0.1 },
    { x: 0.6, y: 0, width: 0.4, height: 0.1 },
  ];

  expect(computePassageFocus({ ...SIZES, rects }).scale).toBe(1);
});

import { addTouches, cancelTouches, EMPTY_ROUND, liftTouches, moveTouches } from './touchRound.js';

const buildPoints = (count) => Array.from({ length: count }, (_, id) => ({ id, x: id, y: id }));
const buildRound = (count) => addTouches(EMPTY_ROUND, buildPoints(count));
const decidedRound = { ...buildRound(2), outcome: { chosenIndex: 1 } };

test('ignores a ninth touch', () => {
  expect(buildRound(9).touches).toHaveLength(8);
});

test('gives eight touches different colours', () => {
  const { touches } = buildRound(8);

  expect(new Set(touches.map((touch) => touch.color)).size).toBe(8);
});

test('restarts the countdown when a finger lifts', () => {
  const round = { ...buildRound(3), remainingSeconds: 1 };

  expect(liftTouches(round, [{ id: 0 }])).toMatchObject({
    remainingSeconds: 2,
    changeCount: round.changeCount + 1,
  });
});

test('follows a moving finger without restarting the countdown', () => {
  const round = buildRound(2);

  const movedRound = moveTouches(round, [{ id: 1, x: 50, y: 60 }]);

  expect(movedRound).toMatchObject({
    changeCount: round.changeCount,
    touches: [{ x: 0 }, { x: 50, y: 60 }],
  });
});

test('keeps the outcome after every finger lifts', () => {
  const round = liftTouches(decidedRound, buildPoints(2));

  expect(round).toMatchObject({ outcome: { chosenIndex: 1 }, touches: buildPoints(2) });
});

test('ignores a late finger while another still rests on the outcome', () => {
  expect(addTouches(decidedRound, [{ id: 5, x: 0, y: 0 }])).toBe(decidedRound);
});

test('starts a new round with the first finger after all have lifted', () => {
  const round = addTouches(liftTouches(decidedRound, buildPoints(2)), buildPoints(1));

  expect(round).toMatchObject({ outcome: null, touches: [{ id: 0 }] });
});

test.each([
  [4, false],
  [5, true],
])('after the cancellation of %d touches, hasExceededTouchLimit is %p', (count, expected) => {
  expect(cancelTouches(buildRound(count))).toMatchObject({
    touches: [],
    hasExceededTouchLimit: expected,
  });
});

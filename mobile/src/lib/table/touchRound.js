import { getUnusedStyle, MAX_PLAYER_COUNT } from './tableSetup.js';

export const COUNTDOWN_SECONDS = 2;

/** An iPhone tracks this many touches, and cancels all of them when one more arrives. */
const IPHONE_TOUCH_LIMIT = 5;

/**
 * One round of the first-player picker. `changeCount` grows when a finger lands or lifts, which
 * restarts the countdown. Once there is an `outcome`, lifted touches stay so that it can be seen.
 */
export const EMPTY_ROUND = {
  touches: [],
  changeCount: 0,
  remainingSeconds: COUNTDOWN_SECONDS,
  outcome: null,
  hasExceededTouchLimit: false,
};

const findPoint = (points, id) => points.find((point) => point.id === id);

const restartCountdown = (round, touches) => ({
  ...EMPTY_ROUND,
  touches,
  changeCount: round.changeCount + 1,
});

/** @param {{ id: number, x: number, y: number }[]} points */
export function addTouches(round, points) {
  if (round.outcome && round.touches.some((touch) => !touch.isLifted)) return round;

  const touches = round.outcome ? [] : [...round.touches];
  const newPoints = points
    .filter((point) => !findPoint(touches, point.id))
    .slice(0, MAX_PLAYER_COUNT - touches.length);
  newPoints.forEach((point) => touches.push({ ...point, ...getUnusedStyle(touches) }));
  return newPoints.length > 0 ? restartCountdown(round, touches) : round;
}

export function moveTouches(round, points) {
  const moveTouch = (touch) =>
    touch.isLifted ? touch : { ...touch, ...findPoint(points, touch.id) };
  return { ...round, touches: round.touches.map(moveTouch) };
}

export function liftTouches(round, points) {
  if (round.outcome) {
    const liftedPoints = points.map(({ id }) => ({ id, isLifted: true }));
    return moveTouches(round, liftedPoints);
  }
  const touches = round.touches.filter((touch) => !findPoint(points, touch.id));
  return touches.length < round.touches.length ? restartCountdown(round, touches) : round;
}

/** Handles the system's cancellation of all touches. */
export function cancelTouches(round) {
  const liftedRound = liftTouches(round, round.touches);
  const isAtLimit = !round.outcome && round.touches.length >= IPHONE_TOUCH_LIMIT;
  return isAtLimit ? { ...liftedRound, hasExceededTouchLimit: true } : liftedRound;
}

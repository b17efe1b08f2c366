import fc from 'fast-check';
import { buildLifeSession, listLives } from '../../../tests/support/tableBuilders.js';
import {
  applyLifeDelta,
  buildPlayDraft,
  CHANGE_MERGE_WINDOW_MS,
  isPlayerOut,
  MAX_CHANGE_COUNT,
  revertChange,
} from './lifeSession.js';

const MINUTE_MS = 60_000;

/** Applies each `[seat, delta, now]` to a new session at 20 life. */
const applySteps = (steps) =>
  steps.reduce(
    (session, [seat, delta, now = 0]) => applyLifeDelta(session, { seat, delta, now }),
    buildLifeSession(),
  );

test('keeps life between −999 and 9999', () => {
  const session = applySteps([
    [0, -2000],
    [1, 20_000],
  ]);

  expect(listLives(session)).toEqual([-999, 9999, 20]);
});

test('marks a player as out at or below zero life', () => {
  const session = applySteps([
    [0, -19],
    [1, -20],
    [2, -21],
  ]);

  expect(session.players.map(isPlayerOut)).toEqual([false, true, true]);
});

test('merges rapid taps of one seat, even between taps of another', () => {
  const { changes } = applySteps([
    [0, -1, 0],
    [1, 1, 100],
    [0, -5, 200],
  ]);

  expect(changes).toMatchObject([
    { seat: 1, delta: 1 },
    { seat: 0, delta: -6, life: 14 },
  ]);
});

test('records a separate change after a pause', () => {
  const { changes } = applySteps([
    [0, -1, 0],
    [0, -1, CHANGE_MERGE_WINDOW_MS],
  ]);

  expect(changes).toHaveLength(2);
});

test('records nothing for taps that cancel each other', () => {
  expect(
    applySteps([
      [0, -1],
      [0, 1],
    ]).changes,
  ).toEqual([]);
});

test('drops the oldest change beyond the history limit', () => {
  const steps = Array.from({ length: MAX_CHANGE_COUNT + 1 }, (_, index) => [
    0,
    1,
    index * MINUTE_MS,
  ]);

  expect(applySteps(steps).changes[0].changedAt).toBe(MINUTE_MS);
});

test('reverting every change restores the starting life', () => {
  const step = fc.tuple(fc.nat(2), fc.integer({ min: -6000, max: 6000 }));
  fc.assert(
    fc.property(fc.array(step), (steps) => {
      const session = applySteps(steps.map(([seat, delta], index) => [seat, delta, index * 900]));

      expect(listLives(session.changes.reduceRight(revertChange, session))).toEqual([20, 20, 20]);
    }),
    { seed: 1 },
  );
});

test('drafts life as scores, with the first leader as the winner', () => {
  const draft = buildPlayDraft(applySteps([[0, -8]]), 0);

  expect(draft.players).toMatchObject([
    { name: 'Ada', score: 12, isWinner: false },
    { name: 'Ben', score: 20, isWinner: true },
    { name: 'Cleo', score: 20, isWinner: false },
  ]);
});

test.each([
  [0.1, 1],
  [44.6, 45],
  [1440, 1440],
  [1441, null],
])('drafts %d elapsed minutes as the duration %p', (elapsedMin, expectedDuration) => {
  const draft = buildPlayDraft(buildLifeSession(), elapsedMin * MINUTE_MS);

  expect(draft.durationMin).toBe(expectedDuration);
});

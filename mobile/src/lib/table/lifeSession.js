import { MAX_ENTERED_DURATION_MIN } from '../plays/playRecord.js';

export const MIN_LIFE = -999;
export const MAX_LIFE = 9999;
export const LONG_PRESS_STEP = 5;
export const MAX_CHANGE_COUNT = 300;

/** Changes to one seat with shorter pauses than this form one history entry and one undo step. */
export const CHANGE_MERGE_WINDOW_MS = 2000;

/**
 * @typedef {object} LifeSession
 * @property {string} playId The id that the game's play gets when it is logged.
 * @property {string | null} gameId
 * @property {number} startingLife
 * @property {number} startedAt In milliseconds since the epoch, like every time in this module.
 * @property {{ name: string, color: string, pattern: string, life: number }[]} players By seat.
 * @property {{ seat: number, delta: number, life: number, changedAt: number }[]} changes
 *   Oldest first. `life` is the total after the change.
 */

/**
 * Starts a game at the table of a setup or of an earlier session.
 * @returns {LifeSession}
 */
export function createLifeSession({ players, startingLife, gameId }, { playId, now }) {
  return {
    playId,
    gameId,
    startingLife,
    startedAt: now,
    players: players.map((player) => ({ ...player, life: startingLife })),
    changes: [],
  };
}

export const isPlayerOut = (player) => player.life <= 0;

/** Other seats keep their identity, so that their panels do not render again. */
const replaceLife = (players, seat, life) =>
  players.map((player, index) => (index === seat ? { ...player, life } : player));

function appendChange(changes, change) {
  const previous = changes.findLast(({ seat }) => seat === change.seat);
  const isMerged = previous && change.changedAt - previous.changedAt < CHANGE_MERGE_WINDOW_MS;
  if (!isMerged) return [...changes, change].slice(-MAX_CHANGE_COUNT);

  const otherChanges = changes.filter((other) => other !== previous);
  const delta = previous.delta + change.delta;
  return delta === 0 ? otherChanges : [...otherChanges, { ...change, delta }];
}

/** Adds `delta` to the life of `seat`, within the life range, and records the change. */
export function applyLifeDelta(session, { seat, delta, now }) {
  const previousLife = session.players[seat].life;
  const life = Math.min(MAX_LIFE, Math.max(MIN_LIFE, previousLife + delta));
  if (life === previousLife) return session;

  const change = { seat, delta: life - previousLife, life, changedAt: now };
  return {
    ...session,
    players: replaceLife(session.players, seat, life),
    changes: appendChange(session.changes, change),
  };
}

/** Reverts `change`, which must be the latest change of its seat. */
export function revertChange(session, change) {
  return {
    ...session,
    players: replaceLife(session.players, change.seat, change.life - change.delta),
    changes: session.changes.filter((other) => other !== change),
  };
}

/** Returns the minutes from the start of `session` to `time`, and at least 1. */
export const getElapsedMin = (session, time) =>
  Math.max(1, Math.round((time - session.startedAt) / 60_000));

/** Builds Log Play's prefilled values. The first of the leaders is the default winner. */
export function buildPlayDraft(session, endedAt) {
  const { players } = session;
  const highestLife = Math.max(...players.map((player) => player.life));
  const winnerSeat = players.findIndex((player) => player.life === highestLife);
  const elapsedMin = getElapsedMin(session, endedAt);
  return {
    // A counter that was left open for days says nothing about the length of the game.
    durationMin: elapsedMin <= MAX_ENTERED_DURATION_MIN ? elapsedMin : null,
    players: players.map(({ name, color, life }, seat) => ({
      name,
      color,
      score: life,
      isWinner: seat === winnerSeat,
    })),
  };
}

/** Formats `life` with a typographic minus sign, which screen readers pronounce. */
export const formatLife = (life) => String(life).replace('-', '−');

export const formatLifeDelta = (delta) => (delta > 0 ? `+${delta}` : formatLife(delta));

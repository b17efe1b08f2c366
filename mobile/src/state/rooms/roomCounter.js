import { isTransientError } from '../../api/ApiError.js';
import { applyLifeDelta, revertChange } from '../../lib/table/lifeSession.js';
import { memoizePerRuntime, useRuntime } from '../runtime.js';
import { getRoomStore, receiveFailure, receiveSnapshot } from './roomStore.js';

/** A stalled request would hold back a seat's later taps, or the next poll. */
export const ROOM_REQUEST_TIMEOUT_MS = 4000;

/** Sends the current life of `seat`. Returns false when it has to be sent again later. */
async function sendLife(runtime, seat) {
  const store = getRoomStore(runtime);
  const { room, session, writerId, sequence: previousSequence } = store.getState();
  const { life } = session.players[seat];
  // The clock keeps the sequence growing when the app was killed before it saved the last one.
  const sequence = Math.max(previousSequence + 1, runtime.services.clock.now().getTime());
  store.setState({ sequence });

  // After a refusal, merging the known snapshot restores the server's life.
  let snapshot = room;
  try {
    snapshot = await runtime.api.setPlayerLife({
      path: { roomCode: room.roomCode, playerId: room.players[seat].id },
      body: { life, writerId, sequence, restartCount: room.restartCount },
      timeout: ROOM_REQUEST_TIMEOUT_MS,
    });
  } catch (error) {
    if (isTransientError(error) || error.code === 'rateLimited') {
      receiveFailure(runtime, room, error);
      return false;
    }
  }

  const { session: currentSession, pendingSeats } = store.getState();
  const isUnchanged =
    currentSession?.playId === session.playId && currentSession.players[seat].life === life;
  if (isUnchanged) store.setState({ pendingSeats: pendingSeats.filter((other) => other !== seat) });
  receiveSnapshot(runtime, snapshot);
  return true;
}

/**
 * Returns the Counter of this phone's room. A change shows at once. Each seat has one request in
 * flight, and the taps that arrive meanwhile are sent together in the next one.
 */
export const getRoomCounter = memoizePerRuntime((runtime) => {
  const store = getRoomStore(runtime);
  const transfersBySeat = new Map();

  async function sendUntilConfirmed(seat) {
    let canContinue = true;
    while (canContinue && store.getState().pendingSeats.includes(seat)) {
      canContinue = await sendLife(runtime, seat);
    }
    transfersBySeat.delete(seat);
  }

  /** Resolves when each pending seat is confirmed or its request has failed. */
  function sendPendingLives() {
    for (const seat of store.getState().pendingSeats) {
      if (!transfersBySeat.has(seat)) transfersBySeat.set(seat, sendUntilConfirmed(seat));
    }
    return Promise.all(transfersBySeat.values());
  }

  function updateSeat(seat, updateSession) {
    store.setState(({ session, pendingSeats }) => ({
      session: updateSession(session),
      pendingSeats: [...new Set([...pendingSeats, seat])],
    }));
    sendPendingLives();
  }

  return {
    store,
    sendPendingLives,
    changeLife(seat, delta) {
      const now = runtime.services.clock.now().getTime();
      updateSeat(seat, (session) => applyLifeDelta(session, { seat, delta, now }));
    },
    undoChange: (change) => updateSeat(change.seat, (session) => revertChange(session, change)),
  };
});

export const useRoomCounter = () => getRoomCounter(useRuntime());

import { useEffect } from 'react';
import { zLifeSession } from '../../api/generated/zod.gen.js';
import { isRoomOpen } from '../../lib/table/room.js';
import { useIsForeground, useIsOnline } from '../queries.js';
import { useRuntime } from '../runtime.js';
import { getRoomCounter, ROOM_REQUEST_TIMEOUT_MS } from './roomCounter.js';
import { getRoomStore, receiveFailure, receiveSnapshot, useRoomState } from './roomStore.js';

const POLL_INTERVAL_MS = 1000;
const STREAM_RETRY_DELAY_MS = 3000;

/**
 * Keeps this phone's room current until the returned function is called: through the event stream,
 * or by polling while that is down. Unsent changes are retried at the polling interval.
 */
export function connectRoom(runtime) {
  const { room } = getRoomStore(runtime).getState();
  const path = { roomCode: room.roomCode };
  const controller = new AbortController();
  const { signal } = controller;
  let isStreaming = false;
  let isPolling = false;
  let streamTimer;

  function handleEvent(name, data) {
    if (name !== 'room') return;
    isStreaming = true;
    receiveSnapshot(runtime, zLifeSession.parse(data));
  }

  // The stream's own error is not shown: the next poll finds out whether the room is reachable.
  function handleStreamEnd() {
    isStreaming = false;
    if (!signal.aborted) streamTimer = setTimeout(openStream, STREAM_RETRY_DELAY_MS);
  }

  function openStream() {
    runtime.api
      .streamEvents(`/rooms/${room.roomCode}/events`, {
        method: 'GET',
        signal,
        onEvent: handleEvent,
      })
      .then(handleStreamEnd, handleStreamEnd);
  }

  async function pollRoom() {
    isPolling = true;
    try {
      const snapshot = await runtime.api.getRoom({
        path,
        signal,
        timeout: ROOM_REQUEST_TIMEOUT_MS,
      });
      receiveSnapshot(runtime, snapshot);
    } catch (error) {
      if (!signal.aborted) receiveFailure(runtime, room, error);
    }
    isPolling = false;
  }

  openStream();
  const pollTimer = setInterval(() => {
    getRoomCounter(runtime).sendPendingLives();
    if (!isStreaming && !isPolling) pollRoom();
  }, POLL_INTERVAL_MS);

  return () => {
    controller.abort();
    clearInterval(pollTimer);
    clearTimeout(streamTimer);
  };
}

/** Connects to the user's open room while the phone is online and the app is in the foreground. */
export function useRoomConnection() {
  const runtime = useRuntime();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const openRoomId = useRoomState((state) => isRoomOpen(state) && state.room.id);

  useEffect(() => {
    return openRoomId && isOnline && isForeground ? connectRoom(runtime) : undefined;
  }, [runtime, openRoomId, isOnline, isForeground]);
}

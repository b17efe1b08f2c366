import { useShallow } from 'zustand/react/shallow';
import { EMPTY_ROOM_STATE, mergeRoomSnapshot } from '../../lib/table/room.js';
import { useIsOnline } from '../queries.js';
import { useUser } from '../session.js';
import { definePersistentStore, defineStore, useStoreState } from '../stores.js';

const CLOSING_CODES = ['roomNotFound', 'roomExpired', 'notRoomMember'];

/** The RoomState, with the id and the latest sequence number of this phone's writes. */
export const getRoomStore = definePersistentStore('room', {
  ...EMPTY_ROOM_STATE,
  writerId: null,
  sequence: 0,
});

const getReachabilityStore = defineStore({ isReachable: true });

function saveSnapshot(runtime, state, room) {
  const { clock, createUuid } = runtime.services;
  const context = { now: clock.now().getTime(), createUuid };
  getRoomStore(runtime).setState(mergeRoomSnapshot(state, room, context));
  getReachabilityStore(runtime).setState({ isReachable: true });
}

/** Makes `room` this phone's room. Entering the same room again keeps its history. */
export function enterRoom(runtime, { room, userId }) {
  const current = getRoomStore(runtime).getState();
  const isSameRoom = current.room?.id === room.id && current.userId === userId;
  const state = isSameRoom
    ? { ...current, closingCode: null }
    : { ...EMPTY_ROOM_STATE, userId, writerId: runtime.services.createUuid() };
  saveSnapshot(runtime, state, room);
}

export const forgetRoom = (runtime) => getRoomStore(runtime).setState(EMPTY_ROOM_STATE);

/** Takes in a reply or an event. A late one for an earlier room is ignored. */
export function receiveSnapshot(runtime, room) {
  const state = getRoomStore(runtime).getState();
  if (state.room?.id === room.id) saveSnapshot(runtime, state, room);
}

/** Closes the room if the server has refused it for good, and else shows it as offline. */
export function receiveFailure(runtime, room, error) {
  const store = getRoomStore(runtime);
  if (store.getState().room?.id !== room.id) return;
  if (CLOSING_CODES.includes(error.code)) store.setState({ closingCode: error.code });
  else getReachabilityStore(runtime).setState({ isReachable: false });
}

/** Subscribes to `selector(roomState)`. Returns null unless the current user has a room. */
export function useRoomState(selector) {
  const userId = useUser()?.id;
  return useStoreState(
    getRoomStore,
    useShallow((state) => (state.room && state.userId === userId ? selector(state) : null)),
  );
}

export function useIsRoomOffline() {
  const isReachable = useStoreState(getReachabilityStore, (state) => state.isReachable);
  return !useIsOnline() || !isReachable;
}

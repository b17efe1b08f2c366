import { useMutation, useQuery } from '@tanstack/react-query';
import { createOfflineError } from '../../api/ApiError.js';
import { findGame, saveRecentGame } from '../../db/games.js';
import { buildMinimalGame } from '../../lib/games.js';
import { buildRoomRequest, findOwnPlayer } from '../../lib/table/room.js';
import { throwIfOffline } from '../queries.js';
import { useRuntime } from '../runtime.js';
import { getSessionStore } from '../session.js';
import { getRoomCounter } from './roomCounter.js';
import { enterRoom, forgetRoom, getRoomStore, receiveSnapshot } from './roomStore.js';

const getRoomPath = (runtime) => ({ roomCode: getRoomStore(runtime).getState().room.roomCode });

/** Stores the room's game for Ask and Log Play. Its name suffices when the catalogue lacks it. */
async function saveRoomGame({ api, database, services }, { gameId, gameName = gameId }) {
  const game = await api
    .getGame({ path: { gameId } })
    .catch(() => buildMinimalGame({ id: gameId, name: gameName }));
  await database.write((connection) => saveRecentGame(connection, game, services.clock.now()));
}

/** @param {{ table: object, hostSeat: number }} options `table` is a setup or a LifeSession. */
export async function openRoom(runtime, { table, hostSeat }) {
  const game = await runtime.database.read((connection) => findGame(connection, table.gameId));
  const now = runtime.services.clock.now().getTime();
  const room = await runtime.api.createRoom({
    body: buildRoomRequest(table, { hostSeat, game, now }),
  });
  enterRoom(runtime, { room, userId: room.hostUserId });
}

export async function joinRoom(runtime, { roomCode, seat }) {
  const room = await runtime.api.joinRoom({ body: { roomCode, seat } });
  if (room.gameId) await saveRoomGame(runtime, room);
  enterRoom(runtime, { room, userId: getSessionStore(runtime).getState().user.id });
}

export async function releaseSeat(runtime, player) {
  const path = { ...getRoomPath(runtime), playerId: player.id };
  receiveSnapshot(runtime, await runtime.api.releaseRoomSeat({ path }));
}

/** Rejects unless the server has every change of this phone. */
async function flushLives(runtime) {
  await getRoomCounter(runtime).sendPendingLives();
  if (getRoomStore(runtime).getState().pendingSeats.length > 0) throw createOfflineError();
}

export async function leaveRoom(runtime) {
  await flushLives(runtime);
  const { id: playerId } = findOwnPlayer(getRoomStore(runtime).getState());
  await runtime.api.releaseRoomSeat({ path: { ...getRoomPath(runtime), playerId } });
  forgetRoom(runtime);
}

export async function restartRoom(runtime) {
  receiveSnapshot(runtime, await runtime.api.restartRoom({ path: getRoomPath(runtime) }));
}

export async function endRoom(runtime) {
  await flushLives(runtime);
  receiveSnapshot(runtime, await runtime.api.endRoom({ path: getRoomPath(runtime) }));
}

/** Returns a mutation for one of this module's actions. It fails at once while offline. */
export function useRoomAction(runAction, options) {
  const runtime = useRuntime();
  return useMutation({
    async mutationFn(variables) {
      throwIfOffline();
      await runAction(runtime, variables);
    },
    ...options,
  });
}

const buildSeatQuery = ({ api }, roomCode) => ({
  queryKey: ['roomSeats', roomCode],
  queryFn: async () => (await api.listRoomSeats({ path: { roomCode } })).items,
  // Each request counts as a guess, so the seat list reuses the one that checked the code.
  staleTime: 2000,
  retry: false,
});

export const useRoomSeats = (roomCode) => useQuery(buildSeatQuery(useRuntime(), roomCode));

/** Returns `checkRoomCode(roomCode)`, which rejects unless the room has a seat for the user. */
export function useCheckRoomCode() {
  const runtime = useRuntime();
  return (roomCode) => runtime.queryClient.fetchQuery(buildSeatQuery(runtime, roomCode));
}

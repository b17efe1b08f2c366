import { z } from 'zod';
import { applyLifeDelta } from './lifeSession.js';

/** Parses a code in any letter case, or a pasted invitation link. Its message is an i18n key. */
export const roomCodeSchema = z
  .string()
  .transform((text) => text.split('/').at(-1).replace(/[\s-]/g, '').toUpperCase())
  .pipe(z.string().regex(/^[A-Z0-9]{6}$/, 'rooms.join.invalidCode'));

/**
 * This phone's part in a room.
 * @typedef {object} RoomState
 * @property {string | null} userId The user who entered the room.
 * @property {object | null} room The server's newest snapshot.
 * @property {import('./lifeSession.js').LifeSession | null} session What the counter shows.
 * @property {number[]} pendingSeats Seats whose life in `session` the server has not confirmed.
 * @property {string | null} closingCode The error code with which the server refused the room.
 */
export const EMPTY_ROOM_STATE = {
  userId: null,
  room: null,
  session: null,
  pendingSeats: [],
  closingCode: null,
};

export const isRoomOpen = ({ room, closingCode }) => room?.status === 'active' && !closingCode;

export const isRoomHost = ({ room, userId }) => room?.hostUserId === userId;

export const findOwnPlayer = ({ room, userId }) =>
  room.players.find((player) => player.deviceUserId === userId);

/** Lists the user's own seat and, for the host, the free seats. */
export const listEditableSeats = ({ room, userId }) =>
  room.players
    .filter((player) => (player.deviceUserId ?? room.hostUserId) === userId)
    .map((player) => player.seat);

function createRoomSession(room, playId) {
  return {
    playId,
    gameId: room.gameId ?? null,
    startingLife: room.startingLife,
    startedAt: Date.parse(room.startedAt),
    players: room.players.map(({ name, color, pattern, life }) => ({ name, color, pattern, life })),
    changes: [],
  };
}

/**
 * Takes in a snapshot. An outdated one changes no total, and a pending seat keeps its local life,
 * so a number never rolls back.
 * @param {RoomState} state
 * @returns {RoomState}
 */
export function mergeRoomSnapshot(state, snapshot, { now, createUuid }) {
  const room = state.room?.version > snapshot.version ? state.room : snapshot;
  if (room.restartCount !== state.room?.restartCount) {
    return { ...state, room, session: createRoomSession(room, createUuid()), pendingSeats: [] };
  }

  const editableSeats = room.status === 'active' ? listEditableSeats({ ...state, room }) : [];
  const pendingSeats = state.pendingSeats.filter((seat) => editableSeats.includes(seat));
  const applyServerLife = (session, { seat, life }) =>
    applyLifeDelta(session, { seat, delta: life - session.players[seat].life, now });
  const session = room.players
    .filter(({ seat }) => !pendingSeats.includes(seat))
    .reduce(applyServerLife, state.session);
  return { ...state, room, session, pendingSeats };
}

const MAX_ELAPSED_SECONDS = 7 * 24 * 3600;

/** Builds the request that opens a room for a table setup, or for a session that is under way. */
export function buildRoomRequest(table, { hostSeat, game, now }) {
  const elapsedSeconds = Math.round((now - (table.startedAt ?? now)) / 1000);
  return {
    startingLife: table.startingLife,
    players: table.players,
    hostSeat,
    gameId: game?.id,
    gameName: game?.name,
    elapsedSeconds: Math.min(MAX_ELAPSED_SECONDS, Math.max(0, elapsedSeconds)),
  };
}

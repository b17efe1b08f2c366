import { buildUser, buildUuid, TEST_TIME } from './builders.js';
import { buildTable } from './tableBuilders.js';

export const HOST = buildUser({ id: buildUuid(1), isAnonymous: false, email: 'ada@example.com' });
export const GUEST = buildUser({ id: buildUuid(2), isAnonymous: false, email: 'ben@example.com' });

export const ROOM_CODE = 'CDF346';
export const ROOM_PATH = `/rooms/${ROOM_CODE}`;

const ROOM_ID = buildUuid(50);

export const getPlayerPath = (seat) => `${ROOM_PATH}/players/${buildUuid(60 + seat)}`;

/** Builds a snapshot in which HOST is Ada, GUEST is Ben, and the seat of Cleo is free. */
export function buildRoom({ lives = [20, 20, 20], holders = [HOST, GUEST], ...overrides } = {}) {
  const time = TEST_TIME.toISOString();
  return {
    id: ROOM_ID,
    hostUserId: HOST.id,
    roomCode: ROOM_CODE,
    startingLife: 20,
    status: 'active',
    version: 1,
    restartCount: 0,
    startedAt: time,
    updatedAt: time,
    createdAt: time,
    players: buildTable().players.map((player, seat) => ({
      ...player,
      id: buildUuid(60 + seat),
      sessionId: ROOM_ID,
      deviceUserId: holders[seat]?.id,
      life: lives[seat],
      seat,
    })),
    ...overrides,
  };
}

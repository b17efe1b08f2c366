import { openLogPlay } from '../counter/openLogPlay.js';

/**
 * The game lasted until the room's last change, so every member logs the same duration. While
 * changes are unsent, the last one is this phone's.
 */
export function logRoomPlay(roomCounter) {
  const { session, room, pendingSeats } = roomCounter.store.getState();
  const unsentChange = pendingSeats.length > 0 ? session.changes.at(-1) : undefined;
  openLogPlay(session, unsentChange?.changedAt ?? Date.parse(room.updatedAt));
}

import { openLogPlay } from '../counter/openLogPlay.js';

/** The game lasted until the room's last change, so every member logs the same duration. */
export function logRoomPlay(roomCounter) {
  const { session, room } = roomCounter.store.getState();
  openLogPlay(session, Date.parse(room.updatedAt));
}

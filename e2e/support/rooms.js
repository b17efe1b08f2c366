import { getButton } from './app.js';
import { seatPlayers } from './table.js';

/** Opens a room as the first of `names`, and returns its code with the invitation still showing. */
export async function openRoom(page, names) {
  await seatPlayers(page, names);
  await getButton(page, 'Open room').click();
  await getButton(page, `Play as ${names[0]}`).click();
  return page.getByTestId('room-code').textContent();
}

export async function submitRoomCode(page, roomCode) {
  await page.getByRole('textbox', { name: 'Room code' }).fill(roomCode);
  await getButton(page, 'Find room').click();
}

import { createEmail, signIn } from '../support/account.js';
import { getButton, getText } from '../support/app.js';
import { openRoom, submitRoomCode } from '../support/rooms.js';
import { test } from '../support/screenshots.js';
import { chooseMenuAction, tapLife } from '../support/table.js';

test('room', async ({ page: guest, secondPage: host, captureScreen }) => {
  await signIn(host, createEmail('ada'));
  const roomCode = await openRoom(host, ['Ada', 'Ben', 'Cleo', 'Dev']);
  await getButton(host, 'Share link').click({ trial: true });
  await captureScreen('room-invitation', { page: host });
  await getButton(host, 'Close').click();

  await guest.goto('/room/join');
  await guest.waitForURL(/sign-in/);
  await signIn(guest, createEmail('ben'));
  await submitRoomCode(guest, 'AAAAAA');
  await getText(guest, 'No room has this code').waitFor();
  await getText(guest, 'You’re signed in').waitFor({ state: 'hidden' });
  await captureScreen('room-wrong-code');
  await submitRoomCode(guest, roomCode);
  await getButton(guest, 'Play as Ben').waitFor();
  await captureScreen('room-seats');
  await getButton(guest, 'Play as Ben').click();

  await tapLife(host, 2, 4);
  await tapLife(guest, 1, -3);
  await captureScreen('room-guest');
  await captureScreen('room-host', { page: host });

  await guest.context().setOffline(true);
  await getText(guest, 'You’re offline').waitFor();
  await captureScreen('room-offline');
  await guest.context().setOffline(false);

  await chooseMenuAction(host, 'End game');
  await getButton(host, 'End game').click();
  await getButton(guest, 'Log play').waitFor();
  await captureScreen('room-ended');
});

import { createEmail, signIn } from '../support/account.js';
import { getButton, openTab } from '../support/app.js';
import { fillPlay, savePlay } from '../support/backup.js';
import { expect } from '../support/fixtures.js';
import { openRoom, submitRoomCode } from '../support/rooms.js';
import { getPanel, tapLife } from '../support/table.js';
import { test } from './serverFixture.js';

const RECOVERY_TIMEOUT = { timeout: 60_000 };

test('life counted while the server is down reaches the other phone unprompted', async ({
  server,
  page: host,
  secondPage: guest,
}) => {
  await signIn(host, createEmail('ada'));
  const roomCode = await openRoom(host, ['Ada', 'Ben']);
  await getButton(host, 'Close').click();
  await signIn(guest, createEmail('ben'));
  await guest.goto('/room/join');
  await submitRoomCode(guest, roomCode);
  await getButton(guest, 'Play as Ben').click();
  await getPanel(guest, 'Ben').waitFor();

  await server.kill();
  await tapLife(host, 0, 2);
  await tapLife(guest, 1, -3);
  await server.restart();

  await expect(getPanel(host, 'Ben')).toHaveAttribute('aria-valuenow', '17', RECOVERY_TIMEOUT);
  await expect(getPanel(guest, 'Ada')).toHaveAttribute('aria-valuenow', '22', RECOVERY_TIMEOUT);
});

test('a play logged while the server is down is backed up unprompted', async ({
  server,
  page,
  secondPage,
}) => {
  const email = createEmail();
  await signIn(page, email);
  await fillPlay(page, 'Chess', ['Ada']);

  await server.kill();
  await savePlay(page);
  await expect(getButton(page, /^Chess · .*Waiting to back up$/)).toBeVisible();
  await server.restart();

  await expect(getButton(page, /Waiting to back up$/)).toBeHidden(RECOVERY_TIMEOUT);
  await signIn(secondPage, email);
  await openTab(secondPage, 'Log');
  await expect(getButton(secondPage, /^Chess · /)).toBeVisible();
});

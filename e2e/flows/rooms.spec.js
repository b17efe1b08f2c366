import { createEmail, signIn } from '../support/account.js';
import { getButton, getText } from '../support/app.js';
import { expect, test } from '../support/fixtures.js';
import { openRoom, submitRoomCode } from '../support/rooms.js';
import { chooseMenuAction, getPanel, tapLife } from '../support/table.js';

test('acceptance 5: the host sees a guest change their own life, and no other', async ({
  page: host,
  secondPage: guest,
}) => {
  await signIn(host, createEmail('ada'));
  const roomCode = await openRoom(host, ['Ada', 'Ben']);
  await getButton(host, 'Close').click();
  await guest.goto('/room/join');
  await guest.waitForURL(/sign-in/);
  await signIn(guest, createEmail('ben'));
  await submitRoomCode(guest, roomCode.toLowerCase());
  await getButton(guest, 'Play as Ben').click();

  await tapLife(guest, 1, -3);
  await expect(getPanel(host, 'Ben')).toHaveAttribute('aria-valuenow', '17', { timeout: 2000 });

  const { x, y, height } = await getPanel(guest, 'Ada').boundingBox();
  await guest.touchscreen.tap(x + 30, y + height / 2);
  await chooseMenuAction(host, 'End game');
  await getButton(host, 'End game').click();
  await expect(getText(guest, 'The game has ended')).toBeVisible();
  await getButton(guest, 'Log play').click();
  for (const member of [host, guest]) {
    await expect(member.getByRole('textbox', { name: 'Score for Ada' })).toHaveValue('20');
    await expect(member.getByRole('textbox', { name: 'Score for Ben' })).toHaveValue('17');
  }
});

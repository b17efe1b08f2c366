import { randomUUID } from 'node:crypto';
import {
  buildLinkedAccount,
  buildRejection,
  buildReview,
} from '../../mobile/tests/support/communityBuilders.js';
import { createEmail, signIn } from '../support/account.js';
import { getButton, getText, sendApiRequest } from '../support/app.js';
import { submitLinkForm } from '../support/community.js';
import { API_URL } from '../support/environment.js';
import { test } from '../support/screenshots.js';

const FIRST_UPLOAD_COUNTS = {
  play: { addedCount: 148 },
  collectionItem: { addedCount: 9 },
  wishlistItem: { addedCount: 2, editedCount: 1 },
};

/** The states that take a failure of the site, or half an hour, to arise. */
const ACCOUNT_OVERRIDES = {
  importing: {
    lastSyncAt: undefined,
    syncedCounts: {},
    progress: { phase: 'plays', doneCount: 700, totalCount: 1284 },
  },
  'first-upload': { pendingCount: 160, reviews: [buildReview('firstUpload', FIRST_UPLOAD_COUNTS)] },
  'bulk-upload': { reviews: [buildReview('bulkUpload', { play: { editedCount: 64 } })] },
  removal: { missingCount: 23, reviews: [buildReview('removal', { play: { removedCount: 23 } })] },
  unreachable: { status: 'unreachable', pendingCount: 3, missingCount: 1 },
  'auth-failed': { status: 'authFailed', pendingCount: 1 },
  rejected: { rejectionCount: 1, rejections: [buildRejection()] },
};

test('linking an account', async ({ page, context, captureScreen }) => {
  await page.goto('/profile');
  await getButton(page, /^BoardGameGeek/).click();
  await getText(page, /^Sign in to Quibble first/).waitFor();
  await captureScreen('community-signed-out');
  await getButton(page, 'Sign in').click();
  await page.waitForURL(/sign-in/);
  await signIn(page, createEmail());
  await getButton(page, 'Link and import').waitFor();
  await getText(page, 'You’re signed in').waitFor({ state: 'hidden' });
  await captureScreen('community-form');
  await submitLinkForm(page, 'wrong');
  await getText(page, /didn’t accept/).waitFor();
  await captureScreen('community-form-error');
  await submitLinkForm(page, '');
  await getText(page, 'Synced just now').waitFor();
  await captureScreen('community-import-only');
  await getButton(page, 'Enter password').click();
  await page.getByLabel('Password', { exact: true }).fill('meeple-password');
  await getButton(page, 'Log in').click({ trial: true });
  await captureScreen('community-password');
  await getButton(page, 'Log in').click();
  await getButton(page, 'Start sending').click({ trial: true });
  await captureScreen('community-start-sending');
  await getButton(page, 'Start sending').click();
  await getText(page, 'Synced just now').waitFor();
  await captureScreen('community-synced');
  await getButton(page, 'Unlink').click();
  await getButton(page, 'Cancel').click({ trial: true });
  await captureScreen('community-unlink');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Back').click();
  await getButton(page, /^BoardGameGeek/).scrollIntoViewIfNeeded();
  await captureScreen('community-profile');
  await getButton(page, /^BoardGameGeek/).click();
  await context.setOffline(true);
  await getText(page, /^Your changes are safe/).waitFor();
  await captureScreen('community-offline');
});

test('a wish that differs on the two sides', async ({ page, captureScreen }) => {
  const gameId = '900003';
  const data = {
    gameId,
    gameNames: { [gameId]: 'Orbital Drift' },
    level: 3,
    note: 'Wait for a sale',
    updatedAt: new Date(),
  };
  const change = { changeId: randomUUID(), type: 'wishlistItem', id: gameId, baseVersion: 0, data };
  await signIn(page, createEmail());
  await sendApiRequest(page, 'POST', '/sync', { changes: [change] });
  await page.goto('/link-account');
  await submitLinkForm(page, '');
  await getButton(page, 'Compare versions').waitFor();
  await captureScreen('community-conflict');
  await getButton(page, 'Compare versions').click();
  await getText(page, 'Birthday list').waitFor();
  await captureScreen('community-conflict-choice');
});

test('the states of a link', async ({ page, captureScreen }) => {
  let state = { isAvailable: false };
  await page.route(`${API_URL}/community`, (route) => route.fulfill({ json: state }));
  await page.goto('/link-account');
  await getButton(page, 'Import a file').waitFor();
  await captureScreen('community-unavailable');

  for (const [name, overrides] of Object.entries(ACCOUNT_OVERRIDES)) {
    state = { isAvailable: true, account: buildLinkedAccount(overrides) };
    await page.reload();
    await getButton(page, 'Sync now').waitFor();
    await captureScreen(`community-${name}`);
  }
});

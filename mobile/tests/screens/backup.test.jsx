import { act, screen } from '@testing-library/react-native';
import { saveWishlistItems } from '../../src/db/wishlist.js';
import { saveSession } from '../../src/state/session.js';
import { runFullSync } from '../../src/state/sync/runs.js';
import { buildUser, TEST_TIME } from '../support/builders.js';
import { dropConnection } from '../support/fakeServer.js';
import { CHESS, storePlays } from '../support/playBuilders.js';
import { pullToRefresh } from '../support/pullToRefresh.js';
import { enterText, pressButton, renderApp } from '../support/renderApp.jsx';
import { ACCOUNT, buildPlayRecord, PLAY_ID } from '../support/syncBuilders.js';
import { createSyncRoute } from '../support/syncRoute.js';

const WISH = { gameId: CHESS.id, level: 1, note: '', updatedAt: TEST_TIME.toISOString() };
const REMOTE_WISH_RECORD = {
  type: 'wishlistItem',
  id: CHESS.id,
  data: { ...WISH, note: 'Club set', gameNames: { [CHESS.id]: CHESS.name } },
};

/** Renders a signed-in phone that has an unsent play and wishlist item. */
function renderSignedIn(url, handleRequest) {
  return renderApp({
    url,
    user: ACCOUNT,
    routes: { 'POST /sync': handleRequest },
    prepare: ({ database }) =>
      database.write(async (connection) => {
        await storePlays(connection, [{ place: 'Home' }]);
        await saveWishlistItems(connection, [WISH]);
      }),
  });
}

test('Profile shows a failed backup with the number of waiting changes', async () => {
  await renderSignedIn('/profile', dropConnection);

  expect(await screen.findByText('Backup failed')).toBeOnTheScreen();
  expect(screen.getByText('4 changes waiting · No backup yet')).toBeOnTheScreen();
});

test('"Back up now" recovers from a failure', async () => {
  const { server } = await renderSignedIn('/backup', dropConnection);
  await screen.findByText(/can’t reach its server/);
  server.routes['POST /sync'] = createSyncRoute().handleRequest;

  await pressButton('Back up now');

  expect(await screen.findByText('Everything is backed up')).toBeOnTheScreen();
});

test.each([
  ['/log', PLAY_ID],
  [`/play/${PLAY_ID}`, PLAY_ID],
  ['/wishlist', CHESS.id],
  ['/backup', CHESS.id],
])('%s shows why a record was refused', async (url, recordId) => {
  const backup = createSyncRoute();
  backup.errorCodesById[recordId] = 'backupFull';

  await renderSignedIn(url, backup.handleRequest);

  expect(await screen.findByText(/Not backed up\. Your backup is full/)).toBeOnTheScreen();
});

describe('a conflict', () => {
  async function renderConflict() {
    const backup = createSyncRoute();
    backup.putRecord(buildPlayRecord({ place: 'Club' }));
    await renderSignedIn('/backup', backup.handleRequest);
    return backup;
  }

  test('marks only the fields that differ', async () => {
    await renderConflict();

    const label = 'Place · differs · This phone: Home · Your backup: Club';
    expect(await screen.findByLabelText(label)).toBeOnTheScreen();
    expect(screen.getByLabelText('Duration · 30 min')).toBeOnTheScreen();
  });

  test('is settled by a confirmed choice', async () => {
    const backup = await renderConflict();

    await pressButton('Use this one: This phone');
    await pressButton('Use this version');
    await screen.findByText('Waiting to back up');
    await pressButton('Back up now');

    await screen.findByText('Everything is backed up');
    expect(backup.getRecord('play', PLAY_ID).data.place).toBe('Home');
  });
});

test('saving a form keeps an edit that arrived while it was open as a conflict', async () => {
  const backup = createSyncRoute();
  const { runtime } = await renderSignedIn(`/play/${PLAY_ID}`, backup.handleRequest);
  await screen.findByText('Backed up');
  await pressButton('Edit');
  await enterText('Note', 'Close game');
  backup.putRecord(buildPlayRecord({ place: 'Club' }));
  await act(() => runFullSync(runtime));

  await pressButton('Save play');

  expect(await screen.findByText('Changed in two places')).toBeOnTheScreen();
});

test('says that backup is paused after the session has ended', async () => {
  await renderApp({
    url: '/backup',
    user: ACCOUNT,
    async prepare({ runtime }) {
      await runFullSync(runtime);
      await saveSession(runtime, { token: 'device-token', user: buildUser() });
    },
  });

  expect(await screen.findByText('Backup is paused')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

describe('a wishlist edit that arrives while the sheet is open', () => {
  beforeEach(async () => {
    const backup = createSyncRoute();
    const { runtime } = await renderSignedIn('/wishlist', backup.handleRequest);
    await pressButton('Edit Chess');
    await act(() => runFullSync(runtime));
    await enterText('Note (optional)', 'Travel size');
    backup.putRecord(REMOTE_WISH_RECORD);
    await act(() => runFullSync(runtime));
    await act(() => jest.advanceTimersByTimeAsync(1));
  });

  test('leaves the typed note as it is', () => {
    expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('Travel size');
  });

  test('becomes a conflict on saving', async () => {
    await pressButton('Save');

    expect(await screen.findByText(/Changed in two places/)).toBeOnTheScreen();
  });
});

test.each([
  ['/log', /Home/, buildPlayRecord({ place: 'Club' })],
  ['/wishlist', 'Chess', REMOTE_WISH_RECORD],
])("pull to refresh on %s receives another device's edit", async (url, rowText, record) => {
  const backup = createSyncRoute();
  const { runtime } = await renderSignedIn(url, backup.handleRequest);
  await screen.findByText(rowText);
  await act(() => runFullSync(runtime));
  backup.putRecord(record);

  await pullToRefresh();

  expect(await screen.findByText(/Club/)).toBeOnTheScreen();
});

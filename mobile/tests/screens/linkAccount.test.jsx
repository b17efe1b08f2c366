import { act, screen, waitFor } from '@testing-library/react-native';
import { buildUuid, TEST_TIME } from '../support/builders.js';
import {
  buildLinkedAccount,
  buildRejection,
  buildReview,
  REVIEW_ID,
} from '../support/communityBuilders.js';
import { buildErrorReply } from '../support/fakeServer.js';
import { enterText, pressButton, renderApp } from '../support/renderApp.jsx';
import { ACCOUNT } from '../support/syncBuilders.js';

const CREDENTIAL_REF = buildUuid(9);
const LINK_ROUTE = 'PUT /community/account';
const REVIEW_ROUTE = `PUT /community/reviews/${REVIEW_ID}`;
const UNLINKED_STATE = { isAvailable: true };

const buildState = (overrides) => ({ isAvailable: true, account: buildLinkedAccount(overrides) });

const renderUnlinked = (routes) =>
  renderApp({
    url: '/link-account',
    user: ACCOUNT,
    routes: { 'GET /community': UNLINKED_STATE, ...routes },
  });

const renderLinked = (overrides, { routes, url = '/link-account' } = {}) =>
  renderApp({
    url,
    user: ACCOUNT,
    routes: { 'GET /community': buildState(overrides), ...routes },
    prepare: ({ services }) => services.secureStore.setItem('credentialRef', CREDENTIAL_REF),
  });

async function submitCredentials() {
  await enterText('BoardGameGeek username', ' meeple ');
  await enterText('Password (optional)', 'secret ');
  await pressButton('Link and sync');
}

test('linking with a password keeps its reference in the keychain', async () => {
  const { server, services } = await renderUnlinked({
    [LINK_ROUTE]: { ...buildState(), credentialRef: CREDENTIAL_REF },
  });

  await submitCredentials();

  expect(await screen.findByRole('button', { name: 'Sync now' })).toBeOnTheScreen();
  expect(server.listRequests(LINK_ROUTE)[0].body).toEqual({
    username: 'meeple',
    password: 'secret ',
  });
  expect(await services.secureStore.getItem('credentialRef')).toBe(CREDENTIAL_REF);
});

test('a wrong password is named and the username stays', async () => {
  await renderUnlinked({ [LINK_ROUTE]: buildErrorReply(400, 'authFailed') });

  await submitCredentials();

  expect(await screen.findByText(/didn’t accept that password/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('meeple')).toBeOnTheScreen();
});

test('Profile shows how long ago the last sync was', async () => {
  const lastSyncAt = new Date(TEST_TIME - 2 * 60_000).toISOString();

  await renderLinked({ lastSyncAt }, { url: '/profile' });

  expect(await screen.findByText('Synced 2 min ago')).toBeOnTheScreen();
});

test.each([
  ['Imports only', { canUpload: false }],
  ['Can’t be reached', { status: 'unreachable' }],
  ['Password needed', { status: 'authFailed' }],
  ['Lantern Harbor', { rejectionCount: 1, rejections: [buildRejection()] }],
])('the screen shows "%s" for that state', async (expectedText, overrides) => {
  await renderLinked(overrides);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('the phone fetches the records of an import once the server has written them', async () => {
  const progress = { phase: 'plays', doneCount: 300, totalCount: 1284 };
  const { server } = await renderLinked({ progress });
  await screen.findByText('Reading your plays · 300 of 1,284');
  const syncCount = server.listRequests('POST /sync').length;
  server.routes['GET /community'] = buildState({ revision: 1 });

  await act(() => jest.advanceTimersByTimeAsync(2000));

  await waitFor(() => expect(server.listRequests('POST /sync')).toHaveLength(syncCount + 1));
});

describe('the first upload', () => {
  const reviews = [buildReview('firstUpload', { play: { addedCount: 12 } })];

  test('is counted, and approved with the reference from the keychain', async () => {
    const { server } = await renderLinked(
      { reviews },
      { routes: { [REVIEW_ROUTE]: buildState() } },
    );
    await screen.findByText('12 to add');

    await pressButton('Send them');

    await waitFor(() => expect(screen.queryByText('12 to add')).toBeNull());
    expect(server.listRequests(REVIEW_ROUTE)[0].body).toEqual({
      isApproved: true,
      credentialRef: CREDENTIAL_REF,
    });
  });

  test('asks for the password on a phone that never had it', async () => {
    const routes = { [REVIEW_ROUTE]: buildErrorReply(403, 'passwordRequired') };
    await renderLinked({ reviews }, { routes });

    await pressButton('Send them');

    expect(await screen.findByText('Log in to BoardGameGeek')).toBeOnTheScreen();
  });
});

test('unlinking erases the reference from the keychain', async () => {
  const routes = { 'DELETE /community/account': UNLINKED_STATE };
  const { services } = await renderLinked({}, { routes });

  await pressButton('Unlink');
  await pressButton('Unlink account');

  expect(await screen.findByLabelText('BoardGameGeek username')).toBeOnTheScreen();
  expect(await services.secureStore.getItem('credentialRef')).toBeNull();
});

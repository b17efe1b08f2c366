import { act, screen, waitFor } from '@testing-library/react-native';
import { Button } from '../../src/components/ui/Button.jsx';
import { adoptRecords } from '../../src/db/sync/account.js';
import { getSessionStore } from '../../src/state/session.js';
import { buildUser, buildUuid } from '../support/builders.js';
import { buildErrorReply, dropConnection } from '../support/fakeServer.js';
import { storePlays } from '../support/playBuilders.js';
import { enterText, pressButton, renderApp } from '../support/renderApp.jsx';

const CODE = '042917';
const ADA = buildUser({ id: buildUuid(7), isAnonymous: false, email: 'ada@example.com' });
const BEN = buildUser({ id: buildUuid(8), isAnonymous: false, email: 'ben@example.com' });
const ADA_SESSION = { token: 'account-token', user: ADA };

function renderAccountApp({ routes, ...options }) {
  return renderApp({
    url: '/sign-in',
    routes: {
      'GET /auth/methods': { email: true, apple: true },
      'POST /auth/code': {},
      'POST /auth/verify': ({ body }) =>
        body.code === CODE ? ADA_SESSION : buildErrorReply(400, 'wrongSignInCode'),
      'POST /auth/apple': ADA_SESSION,
      'DELETE /auth/session': {},
      'POST /sync': dropConnection,
      ...routes,
    },
    ...options,
  });
}

const storeUnsentPlay =
  (owner) =>
  ({ database }) =>
    database.write(async (connection) => {
      await storePlays(connection, [{ players: [] }]);
      if (owner) await adoptRecords(connection, owner);
    });

const countPlays = async ({ database }) =>
  (await database.read((connection) => connection.getAllAsync('SELECT id FROM plays'))).length;

const getToken = ({ runtime }) => getSessionStore(runtime).getState().token;

async function submitEmail(email = ADA.email) {
  await enterText('Email', email);
  await pressButton('Email me a code');
}

async function signInAsAda() {
  await submitEmail();
  await enterText('Six-digit code', CODE);
}

describe('signing in', () => {
  test('sends the anonymous token, keeps local plays and resumes at next', async () => {
    const app = await renderAccountApp({ url: '/sign-in?next=/stats', prepare: storeUnsentPlay() });

    await signInAsAda();

    await waitFor(() => expect(app.getPathname()).toBe('/stats'));
    const [request] = app.server.listRequests('POST /auth/verify');
    expect(request.headers.Authorization).toBe('Bearer stored-token');
    expect(getToken(app)).toBe('account-token');
    expect(await countPlays(app)).toBe(1);
  });

  test('refuses a malformed email beside its field', async () => {
    const { server } = await renderAccountApp({});

    await submitEmail('ada@example');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Enter an email address/);
    expect(server.listRequests('POST /auth/code')).toEqual([]);
  });

  test('clears a wrong code and says so', async () => {
    await renderAccountApp({});
    await submitEmail();

    await enterText('Six-digit code', '111 111');

    expect(await screen.findByText(/That code isn’t right/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
  });

  test('offers a new code after 30 seconds', async () => {
    const { server } = await renderAccountApp({ services: { clock: { now: () => new Date() } } });
    await submitEmail();
    expect(await screen.findByRole('button', { name: /Send a new code in/ })).toBeDisabled();

    await act(() => jest.advanceTimersByTimeAsync(30_000));
    await pressButton('Send a new code');

    await screen.findByText('A new code is on its way');
    expect(server.listRequests('POST /auth/code')).toHaveLength(2);
  });

  test('shows a toast and keeps the email when the server is unreachable', async () => {
    await renderAccountApp({ routes: { 'POST /auth/code': dropConnection } });

    await submitEmail();

    expect(await screen.findByText(/keeps working on this phone/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(ADA.email);
  });

  test('says when the server has no email sign-in', async () => {
    await renderAccountApp({ routes: { 'GET /auth/methods': { email: false, apple: false } } });

    expect(await screen.findByText(/Email sign-in isn’t available/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Email')).toBeNull();
  });

  test('works with Apple where the phone offers it', async () => {
    const appleSignIn = {
      isAvailable: async () => true,
      requestCredential: async () => ({ identityToken: 'token', nonce: 'nonce' }),
      Button: ({ onPress }) => <Button label="Continue with Apple" onPress={onPress} />,
    };
    const app = await renderAccountApp({ services: { appleSignIn } });

    await pressButton('Continue with Apple');

    await screen.findByText('You’re signed in');
    expect(getToken(app)).toBe('account-token');
  });

  test.each([
    ['Cancel', 'stored-token', 1],
    ['Delete and switch', 'account-token', 0],
  ])('over another account’s unsent play, asks and obeys %j', async (label, token, playCount) => {
    const app = await renderAccountApp({ prepare: storeUnsentPlay(BEN) });
    await signInAsAda();
    await screen.findByText(/has 1 change on this phone/);

    await pressButton(label);

    await waitFor(() => expect(screen.queryByText(/has 1 change/)).toBeNull());
    expect([getToken(app), await countPlays(app)]).toEqual([token, playCount]);
  });
});

describe('an account', () => {
  const renderAccount = (options) =>
    renderAccountApp({ url: '/account', user: ADA, prepare: storeUnsentPlay(ADA), ...options });

  test('reopens Sign In after a 401, with its email and its plays intact', async () => {
    const routes = { 'GET /me': buildErrorReply(401, 'unauthenticated') };
    const app = await renderAccount({ url: '/settings', routes });

    await screen.findByText('You’ve been signed out');

    expect(screen.getByLabelText('Email')).toHaveDisplayValue(ADA.email);
    expect(await countPlays(app)).toBe(1);
  });

  test('keeps an open play form through a 401 and the next sign-in', async () => {
    const { runtime, server } = await renderAccount({ url: '/play/new' });
    await enterText('Note', 'Close game');
    server.routes['GET /me'] = buildErrorReply(401, 'unauthenticated');
    await act(() => runtime.api.getCurrentUser().catch(() => {}));
    server.routes['GET /me'] = ADA;

    await signInAsAda();

    await waitFor(() => expect(getToken({ runtime })).toBe(ADA_SESSION.token));
    expect(await screen.findByDisplayValue('Close game')).toBeOnTheScreen();
  });

  test('signs out only after naming its unsent changes', async () => {
    const app = await renderAccount();
    await pressButton('Sign out');
    await screen.findByText('1 change isn’t backed up');

    await pressButton('Discard and sign out');

    await screen.findByText('You’re signed out');
    const [request] = app.server.listRequests('DELETE /auth/session');
    expect(request.headers.Authorization).toBe('Bearer stored-token');
    expect(await countPlays(app)).toBe(0);
  });

  test('is deleted from the server and the phone', async () => {
    const app = await renderAccount({ routes: { 'DELETE /me': {} } });
    await pressButton('Delete account');

    await pressButton('Delete everything');

    await screen.findByText('Your account is deleted');
    expect(getToken(app)).not.toBe('stored-token');
    expect(await countPlays(app)).toBe(0);
  });

  test('stays on the phone when its deletion fails', async () => {
    const app = await renderAccount({ routes: { 'DELETE /me': dropConnection } });
    await pressButton('Delete account');

    await pressButton('Delete everything');

    await screen.findByText(/can’t reach its server/);
    expect([getToken(app), await countPlays(app)]).toEqual(['stored-token', 1]);
  });

  test('tells the server the interface language', async () => {
    const localization = { getLanguageTags: () => ['de-AT'] };
    const { server } = await renderAccount({ services: { localization } });

    await waitFor(() => expect(server.listRequests('PATCH /me')).toHaveLength(1));

    expect(server.listRequests('PATCH /me')[0].body).toEqual({ language: 'de' });
  });
});

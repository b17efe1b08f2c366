import { buildUser } from '../../tests/support/builders.js';
import { buildErrorReply, dropConnection } from '../../tests/support/fakeServer.js';
import { createTestRuntime } from '../../tests/support/testRuntime.js';
import { createRuntime } from './createRuntime.js';
import { clearSession, getSessionStore, saveSession } from './session.js';

test('concurrent first requests create one anonymous user', async () => {
  const { runtime, server } = await createTestRuntime({ user: null });

  await Promise.all([runtime.api.getCurrentUser(), runtime.api.getCurrentUser()]);

  expect(server.listRequests('POST /auth/device')).toHaveLength(1);
});

test('a public request creates no user', async () => {
  const { runtime, server } = await createTestRuntime({ user: null });

  await runtime.api.searchGames();

  expect(server.listRequests('POST /auth/device')).toEqual([]);
});

test('a relaunch restores the session', async () => {
  const { services } = await createTestRuntime();

  const relaunchedRuntime = await createRuntime(services);

  expect(getSessionStore(relaunchedRuntime).getState().token).toBe('stored-token');
});

test('a refused anonymous token is replaced and the request repeated', async () => {
  const replyByToken = ({ headers }) =>
    headers.Authorization === 'Bearer device-token'
      ? buildUser()
      : buildErrorReply(401, 'unauthenticated');
  const { runtime } = await createTestRuntime({ routes: { 'GET /me': replyByToken } });

  expect(await runtime.api.getCurrentUser()).toEqual(buildUser());
});

test('an unreachable server leaves the session intact', async () => {
  const { runtime } = await createTestRuntime({ routes: { 'GET /me': dropConnection } });

  await expect(runtime.api.getCurrentUser()).rejects.toMatchObject({ code: 'unreachable' });

  expect(getSessionStore(runtime).getState().token).toBe('stored-token');
});

test('the refused requests of an account clear its token and are not repeated', async () => {
  const { runtime, server, services } = await createTestRuntime({
    user: buildUser({ isAnonymous: false }),
    routes: { 'GET /me': buildErrorReply(401, 'unauthenticated') },
  });

  await Promise.allSettled([runtime.api.getCurrentUser(), runtime.api.getCurrentUser()]);

  expect(server.listRequests('GET /me')).toHaveLength(2);
  expect(server.listRequests('POST /auth/device')).toEqual([]);
  expect(await services.secureStore.getItem('session')).toBeNull();
});

test('a late anonymous session does not replace a sign-in', async () => {
  const { runtime, server } = await createTestRuntime({ user: null });
  server.routes['POST /auth/device'] = async () => {
    await saveSession(runtime, { token: 'account-token', user: buildUser({ isAnonymous: false }) });
    return { token: 'device-token', user: buildUser() };
  };

  await runtime.api.getCurrentUser();

  expect(getSessionStore(runtime).getState().token).toBe('account-token');
});

test.each([
  ['this week', '2027-01-04', '7'],
  ['last week', '2026-12-28', '0'],
])(
  'a sign-out after 7 questions %s (from %s) carries %s',
  async (_week, weekStart, expectedCount) => {
    const user = buildUser({ isAnonymous: false, questionsUsedThisWeek: 7, weekStart });
    const { runtime, server } = await createTestRuntime({ user });
    await clearSession(runtime);

    await runtime.api.getCurrentUser();

    const [request] = server.listRequests('POST /auth/device');
    expect(request.query.carriedQuestionCount).toBe(expectedCount);
  },
);

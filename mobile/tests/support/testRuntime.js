import { createRuntime } from '../../src/state/createRuntime.js';
import { saveSession } from '../../src/state/session.js';
import { buildUser } from './builders.js';
import { createFakeServer } from './fakeServer.js';
import { createSyncRoute } from './syncRoute.js';
import { createTestServices } from './testServices.js';

/**
 * Creates the real runtime on test services.
 * @param {object} [options]
 * @param {object} [options.routes] See createFakeServer.
 * @param {object} [options.services] Replacements for test services.
 * @param {object | null} [options.user] The stored user. Null is a first launch.
 */
export async function createTestRuntime({ routes, services: overrides, user = buildUser() } = {}) {
  const server = createFakeServer({
    'POST /auth/device': { token: 'device-token', user: buildUser() },
    'GET /me': user ?? buildUser(),
    'GET /community': { isAvailable: true },
    'GET /games': { items: [] },
    'POST /sync': createSyncRoute().handleRequest,
    ...routes,
  });
  const services = { ...createTestServices(server), ...overrides };
  const runtime = await createRuntime(services);
  // Cache expiry timers would keep the Jest process alive.
  runtime.queryClient.setQueryDefaults([], { gcTime: Infinity });
  services.network.emit(true);
  if (user) await saveSession(runtime, { token: 'stored-token', user });
  return { runtime, services, server, database: runtime.database };
}

import { readPlays, savePlays } from '../../src/db/plays/records.js';
import { readRecordStatuses } from '../../src/db/sync/status.js';
import { runFullSync } from '../../src/state/sync/runs.js';
import { buildUser, buildUuid } from './builders.js';
import { BACKGAMMON, buildPlay, storePlays } from './playBuilders.js';
import { createSyncRoute } from './syncRoute.js';
import { createTestRuntime } from './testRuntime.js';

export const ACCOUNT = buildUser({
  id: buildUuid(7),
  isAnonymous: false,
  email: 'ada@example.com',
});

export const PLAY_ID = buildUuid(0);

/** Builds the server's record of the play PLAY_ID. */
export const buildPlayRecord = (overrides) => ({
  type: 'play',
  id: PLAY_ID,
  data: { gameNames: { [BACKGAMMON.id]: BACKGAMMON.name }, ...buildPlay(0, overrides) },
});

/** Creates a signed-in phone, with `backup` as its server and shortcuts for the play PLAY_ID. */
export async function createSyncApp({ routes, ...options } = {}) {
  const backup = createSyncRoute();
  const app = await createTestRuntime({
    user: ACCOUNT,
    routes: { 'POST /sync': backup.handleRequest, ...routes },
    ...options,
  });
  const { read, write } = app.database;
  return {
    ...app,
    backup,
    runSync: () => runFullSync(app.runtime),
    logPlay: (overrides) => write((connection) => storePlays(connection, [overrides])),
    editPlay: (overrides) =>
      write((connection) => savePlays(connection, [buildPlay(0, overrides)])),
    readPlay: async () => (await read((connection) => readPlays(connection, [PLAY_ID])))[0],
    async readPlayStatus() {
      const statuses = await read((connection) => readRecordStatuses(connection, 'play'));
      return statuses.statusesById[PLAY_ID] ?? statuses.defaultStatus;
    },
  };
}

export async function createAppWithSyncedPlay() {
  const app = await createSyncApp();
  await app.logPlay();
  await app.runSync();
  return app;
}

export const getBackedUpPlay = (app) => app.backup.getRecord('play', PLAY_ID)?.data;

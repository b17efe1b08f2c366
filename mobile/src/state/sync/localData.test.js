import { buildUser, buildUuid } from '../../../tests/support/builders.js';
import { buildRoom, HOST } from '../../../tests/support/roomBuilders.js';
import {
  ACCOUNT,
  buildPlayRecord,
  createSyncApp,
  PLAY_ID,
} from '../../../tests/support/syncBuilders.js';
import { readPreferences } from '../../db/preferences.js';
import { getPhotoPath } from '../../lib/plays/playRecord.js';
import { getRecentSearchStore } from '../discover.js';
import { enterRoom } from '../rooms/roomStore.js';
import { getRulebookPreferencesStore } from '../rulebooks/preferences.js';
import { clearSession, saveSession } from '../session.js';
import { clearLocalData, countUnsentChanges, getLocalDataOwner } from './localData.js';
import { getSyncStore } from './runs.js';

const signIn = ({ runtime }, user) => saveSession(runtime, { token: 'account-token', user });

test('the first sign-in adopts what was made without an account', async () => {
  const app = await createSyncApp({ user: buildUser() });
  await app.logPlay();
  await app.runSync();
  expect(await app.readPlayStatus()).toEqual({ syncState: 'local' });

  await signIn(app, ACCOUNT);
  await app.runSync();

  expect(app.backup.getRecord('play', PLAY_ID).data.id).toBe(PLAY_ID);
  expect(await getLocalDataOwner(app.runtime)).toEqual({ id: ACCOUNT.id, email: ACCOUNT.email });
});

test('sends no record of an expired session to another account', async () => {
  const app = await createSyncApp();
  await app.runSync();
  await clearSession(app.runtime);
  await app.logPlay();

  await signIn(app, { ...ACCOUNT, id: buildUuid(8) });

  await expect(app.runSync()).rejects.toMatchObject({ code: 'accountMismatch' });
  expect(app.backup.getRecord('play', PLAY_ID)).toBeUndefined();
});

test('ignores a reply that arrives after signing out', async () => {
  const app = await createSyncApp();
  app.backup.putRecord(buildPlayRecord());
  app.server.routes['POST /sync'] = async (request) => {
    await clearSession(app.runtime);
    await clearLocalData(app.runtime);
    return app.backup.handleRequest(request);
  };

  await expect(app.runSync()).rejects.toMatchObject({ code: 'accountMismatch' });

  expect(await app.readPlay()).toBeUndefined();
});

test('counts a play whose photo has not been uploaded as unsent', async () => {
  const app = await createSyncApp();
  await app.services.files.writeFile(getPhotoPath(buildUuid(50)), 'jpeg');
  await app.logPlay({ photoIds: [buildUuid(50)] });

  await app.runSync();

  expect(await countUnsentChanges(app.runtime)).toBe(1);
});

test('clearing the phone keeps only the files of public rulebooks', async () => {
  const { runtime, services, logPlay } = await createSyncApp();
  const privatePaths = [
    getPhotoPath(buildUuid(50)),
    'rulebooks/own/1.jpg',
    'cache/rulebooks/own/2.jpg',
  ];
  const paths = [...privatePaths, 'rulebooks/public/1.jpg'];
  await Promise.all(paths.map((path) => services.files.writeFile(path, 'jpeg')));
  await logPlay({ photoIds: [buildUuid(50)] });
  getRulebookPreferencesStore(runtime).setState({
    savedRulebooks: [
      { id: 'own', origin: 'player' },
      { id: 'public', origin: 'library' },
    ],
  });

  await clearLocalData(runtime);

  expect(paths.filter(services.files.hasFile)).toEqual(['rulebooks/public/1.jpg']);
});

test('clearing the phone deletes nothing from the backup', async () => {
  const app = await createSyncApp();
  await app.logPlay();
  await app.runSync();

  await clearLocalData(app.runtime);
  expect(await app.readPlay()).toBeUndefined();

  await app.runSync();
  expect(await app.readPlay()).toMatchObject({ id: PLAY_ID });
});

test('clearing the phone during a sync leaves no run counted as active', async () => {
  const app = await createSyncApp();

  await Promise.allSettled([app.runSync(), clearLocalData(app.runtime)]);

  expect(getSyncStore(app.runtime).getState().activeRunCount).toBe(0);
});

test.each([
  ['a room', (runtime) => enterRoom(runtime, { room: buildRoom(), userId: HOST.id })],
  ['a recent search', (runtime) => getRecentSearchStore(runtime).setState({ searches: ['Cleo'] })],
])('clearing the phone erases the name in %s', async (_source, storeName) => {
  const { runtime, database } = await createSyncApp();
  storeName(runtime);

  await clearLocalData(runtime);

  expect(JSON.stringify([...(await database.read(readPreferences))])).not.toContain('Cleo');
});

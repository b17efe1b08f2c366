import {
  buildPlayRecord,
  createAppWithSyncedPlay,
  getBackedUpPlay,
  PLAY_ID,
} from '../../tests/support/syncBuilders.js';
import { listConflicts } from '../db/sync/status.js';
import { resolveConflict } from './conflicts.js';

async function chooseVersion({ database, runSync }, choice) {
  const [conflict] = await database.read((connection) => listConflicts(connection, 1));
  await database.write((connection) => resolveConflict(connection, conflict, choice));
  await runSync();
}

async function createAppWithConflict() {
  const app = await createAppWithSyncedPlay();
  app.backup.putRecord(buildPlayRecord({ note: 'There' }));
  await app.editPlay({ note: 'Here' });
  await app.runSync();
  return app;
}

test('keeps both versions of a play that changed on both sides', async () => {
  const app = await createAppWithConflict();

  expect(await app.readPlayStatus()).toMatchObject({ syncState: 'conflict' });
  expect([(await app.readPlay()).note, getBackedUpPlay(app).note]).toEqual(['Here', 'There']);
});

test.each([
  ['local', 'Here'],
  ['other', 'There'],
])('gives both sides the %s version once it is chosen', async (choice, note) => {
  const app = await createAppWithConflict();

  await chooseVersion(app, choice);

  expect([(await app.readPlay()).note, getBackedUpPlay(app).note]).toEqual([note, note]);
  expect(await app.readPlayStatus()).toEqual({ syncState: 'synced' });
});

test('refuses a choice between versions that are out of date', async () => {
  const app = await createAppWithConflict();
  const [conflict] = await app.database.read((connection) => listConflicts(connection, 1));
  app.backup.putRecord(buildPlayRecord({ note: 'Newer' }));
  await app.runSync();

  const choice = app.database.write((connection) => resolveConflict(connection, conflict, 'local'));

  await expect(choice).rejects.toMatchObject({ code: 'conflictChanged' });
});

test('keeps an edited play that another device has deleted', async () => {
  const app = await createAppWithSyncedPlay();
  app.backup.putRecord({ type: 'play', id: PLAY_ID });
  await app.editPlay({ note: 'Here' });

  await app.runSync();

  expect(await app.readPlay()).toMatchObject({ note: 'Here' });
  expect(await app.readPlayStatus()).toMatchObject({ syncState: 'conflict' });
});

test.each([
  ['local', ''],
  ['other', 'On the site'],
])('sends the %s choice in a conflict with BoardGameGeek', async (choice, note) => {
  const app = await createAppWithSyncedPlay();
  const { data } = buildPlayRecord({ note: 'On the site' });
  app.backup.putRecord({ ...buildPlayRecord(), communityConflict: { data } });
  await app.runSync();

  await chooseVersion(app, choice);

  expect(getBackedUpPlay(app).note).toBe(note);
  expect(app.backup.getRecord('play', PLAY_ID).communityConflict).toBeUndefined();
});

import { buildUuid, TEST_TIME } from '../../tests/support/builders.js';
import { buildErrorReply } from '../../tests/support/fakeServer.js';
import { buildPlayRecord, createSyncApp, PLAY_ID } from '../../tests/support/syncBuilders.js';
import { deletePlays, listReferencedPhotoIds } from '../db/plays/records.js';
import { getPhotoPath } from '../lib/plays/playRecord.js';

const PHOTO_ID = buildUuid(50);
const PHOTO_PATH = getPhotoPath(PHOTO_ID);
const PHOTO_RECORD = { type: 'photo', id: PHOTO_ID, data: { playId: PLAY_ID, remoteKey: 'key' } };
const UPLOAD_ROUTE = `PUT /plays/${PLAY_ID}/photos/0`;

async function createAppWithPhoto() {
  const app = await createSyncApp();
  app.server.routes[UPLOAD_ROUTE] = () => app.backup.putRecord(PHOTO_RECORD);
  await app.services.files.writeFile(PHOTO_PATH, 'jpeg');
  await app.logPlay({ photoIds: [PHOTO_ID] });
  return app;
}

test('uploads a photo once, with its id', async () => {
  const app = await createAppWithPhoto();

  await app.runSync();
  await app.runSync();

  expect(app.server.listRequests(UPLOAD_ROUTE)).toMatchObject([{ query: { photoId: PHOTO_ID } }]);
  expect(await app.readPlayStatus()).toEqual({ syncState: 'synced' });
});

test('marks the play as pendingUpload when its photo is refused', async () => {
  const app = await createAppWithPhoto();
  app.server.routes[UPLOAD_ROUTE] = buildErrorReply(400, 'invalidPhoto');

  await app.runSync();

  expect(await app.readPlayStatus()).toEqual({
    syncState: 'pendingUpload',
    errorCode: 'invalidPhoto',
  });
});

test('waits twice as long before each retry of an upload', async () => {
  const app = await createAppWithPhoto();
  const attemptTimesMs = [];
  app.server.routes[UPLOAD_ROUTE] = () => {
    attemptTimesMs.push(app.services.clock.now() - TEST_TIME);
    return buildErrorReply(503, 'unavailable');
  };

  for (let elapsedMs = 0; elapsedMs <= 21_000; elapsedMs += 1000) {
    app.services.clock.now = () => new Date(TEST_TIME.getTime() + elapsedMs);
    await app.runSync();
  }

  expect(attemptTimesMs).toEqual([0, 3000, 9000, 21_000]);
});

test('downloads a photo only once the server has it', async () => {
  const app = await createSyncApp();
  app.backup.putRecord(buildPlayRecord({ photoIds: [PHOTO_ID] }));
  await app.runSync();
  expect(app.services.files.downloadFile).not.toHaveBeenCalled();

  app.backup.putRecord(PHOTO_RECORD);
  await app.runSync();

  expect(app.services.files.hasFile(PHOTO_PATH)).toBe(true);
});

test('keeps the file of a deleted play until the deletion is acknowledged', async () => {
  const app = await createAppWithPhoto();
  await app.runSync();

  await app.database.write((connection) => deletePlays(connection, [PLAY_ID]));
  expect(await app.database.read(listReferencedPhotoIds)).toEqual([PHOTO_ID]);

  await app.runSync();
  expect(app.services.files.hasFile(PHOTO_PATH)).toBe(false);
});

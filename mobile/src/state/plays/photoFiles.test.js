import { buildUuid } from '../../../tests/support/builders.js';
import { storePlays } from '../../../tests/support/playBuilders.js';
import { createTestRuntime } from '../../../tests/support/testRuntime.js';
import { getPhotoPath } from '../../lib/plays/playRecord.js';
import { leasePhotos, sweepOrphanedPhotos } from './photoFiles.js';

const PHOTO_ID = buildUuid(1);
const PHOTO_PATH = getPhotoPath(PHOTO_ID);

let runtime, database, services;
beforeEach(async () => {
  ({ runtime, database, services } = await createTestRuntime());
  await services.files.writeFile(PHOTO_PATH, 'JPEG');
});

test('deletes a file that nothing refers to', async () => {
  await sweepOrphanedPhotos(runtime);

  expect(services.files.hasFile(PHOTO_PATH)).toBe(false);
});

test('keeps the file of a saved play', async () => {
  await database.write((connection) => storePlays(connection, [{ photoIds: [PHOTO_ID] }]));

  await sweepOrphanedPhotos(runtime);

  expect(services.files.hasFile(PHOTO_PATH)).toBe(true);
});

test('keeps a leased file', async () => {
  leasePhotos(runtime, new Set([PHOTO_ID]));

  await sweepOrphanedPhotos(runtime);

  expect(services.files.hasFile(PHOTO_PATH)).toBe(true);
});

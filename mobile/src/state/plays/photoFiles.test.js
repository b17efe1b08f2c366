import { buildUuid } from '../../../tests/support/builders.js';
import { storePlays } from '../../../tests/support/playBuilders.js';
import { createTestRuntime } from '../../../tests/support/testRuntime.js';
import { getPhotoPath } from '../../lib/plays/playRecord.js';
import { leasePhotos, sweepOrphanedPhotos } from './photoFiles.js';

test('deletes an orphaned file, and keeps a saved one and a leased one', async () => {
  const { runtime, database, services } = await createTestRuntime();
  const photoIds = [1, 2, 3].map(buildUuid);
  const [savedId, leasedId] = photoIds;
  const paths = photoIds.map(getPhotoPath);
  await Promise.all(paths.map((path) => services.files.writeFile(path, 'JPEG')));
  await database.write((connection) => storePlays(connection, [{ photoIds: [savedId] }]));
  leasePhotos(runtime, new Set([leasedId]));

  await sweepOrphanedPhotos(runtime);

  expect(paths.map(services.files.hasFile)).toEqual([true, true, false]);
});

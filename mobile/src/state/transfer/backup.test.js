import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { buildUuid, TEST_TIME } from '../../../tests/support/builders.js';
import { CHESS, ECARTE, getPlayerId, storePlays } from '../../../tests/support/playBuilders.js';
import { createTestRuntime } from '../../../tests/support/testRuntime.js';
import { ignoreProgress, importContent, listStoredPlays } from '../../../tests/support/transfer.js';
import { saveCollectionItems } from '../../db/collection.js';
import { setOwnPlayer } from '../../db/plays/players.js';
import { saveQuestions } from '../../db/questions.js';
import { readProfileLists } from '../../db/transfer.js';
import { saveWishlistItems } from '../../db/wishlist.js';
import { getPhotoPath } from '../../lib/plays/playRecord.js';
import { resetAnswer } from '../../lib/questions.js';
import { sweepOrphanedPhotos } from '../plays/photoFiles.js';
import { exportBackup } from './exportFiles.js';

const PHOTO_IDS = [900, 901].map(buildUuid);
const [FIRST_PHOTO_PATH, LAST_PHOTO_PATH] = PHOTO_IDS.map(getPhotoPath);
// The bytes of a JPEG can contain the ZIP signatures.
const PHOTO_CONTENT = 'JPEG PK\x03\x04 PK\x07\x08 PK\x01\x02';
const timestamp = TEST_TIME.toISOString();
const question = {
  ...resetAnswer({ id: buildUuid(7), gameId: CHESS.id, text: 'Who starts?', createdAt: timestamp }),
  status: 'answered',
  answerSegments: [{ text: 'White.', isRuling: true, sourceIndex: 0 }],
};

let source;
let sourcePlays;
let archive;
let target;

beforeAll(async () => {
  source = await createTestRuntime();
  const { files } = source.services;
  await files.writeFile(FIRST_PHOTO_PATH, PHOTO_CONTENT);
  await files.writeFile(LAST_PHOTO_PATH, 'LAST');
  await source.database.write(async (connection) => {
    sourcePlays = await storePlays(connection, [
      { photoIds: PHOTO_IDS, expansionIds: [ECARTE.id], note: '“Ça va” 🎲\n"}' },
      ...Array(110).fill({}),
    ]);
    await setOwnPlayer(connection, getPlayerId('Ben'), TEST_TIME);
    await saveCollectionItems(connection, [{ gameId: CHESS.id, addedAt: timestamp }]);
    await saveWishlistItems(connection, [
      { gameId: ECARTE.id, level: 2, note: 'Used', updatedAt: timestamp },
    ]);
    await saveQuestions(connection, [question]);
  });
  const { path } = await exportBackup(source.runtime, ignoreProgress);
  archive = await files.readBytes(files.getUri(path));
});

beforeEach(async () => {
  target = await createTestRuntime();
});

const replaceEntries = (entries) => zipSync({ ...unzipSync(archive), ...entries });

function replaceJsonFields(fields) {
  const json = JSON.parse(strFromU8(unzipSync(archive)['quibble.json']));
  return replaceEntries({ 'quibble.json': strToU8(JSON.stringify({ ...json, ...fields })) });
}

/** Overwrites the uncompressed size in every central directory header. */
function declareEntrySizes(bytes, size) {
  const buffer = Buffer.from(bytes);
  const directoryOffset = buffer.readUInt32LE(buffer.length - 6);
  const directory = buffer.toString('latin1', directoryOffset);
  for (const { index } of directory.matchAll('PK\x01\x02')) {
    buffer.writeUInt32LE(size, directoryOffset + index + 24);
  }
  return buffer;
}

test('restores every record and photo on another phone', async () => {
  await importContent(target, archive);

  expect((await listStoredPlays(target)).reverse()).toMatchObject(sourcePlays);
  expect(await target.database.read(readProfileLists)).toEqual(
    await source.database.read(readProfileLists),
  );
  const { files } = target.services;
  expect(strFromU8(await files.readBytes(files.getUri(FIRST_PHOTO_PATH)))).toBe(PHOTO_CONTENT);
});

test('finds nothing new in a backup that was already imported', async () => {
  await importContent(target, archive);

  const { plan } = await importContent(target, archive);

  expect(Object.values(plan).flat().filter(Boolean)).toEqual([]);
});

test('imports the unpacked JSON without its photos, and lists them as skipped', async () => {
  const { plan, skipped } = await importContent(target, unzipSync(archive)['quibble.json']);

  expect(plan.plays[0].photoIds).toEqual([]);
  expect(skipped).toEqual([
    { listName: 'photos', label: 'Backgammon · 2027-01-09', reason: 'missingPhoto' },
  ]);
});

test('skips a play whose photo id is a path', async () => {
  const plays = [{ ...sourcePlays[0], photoIds: ['../quibble'] }];

  const { skipped } = await importContent(target, replaceJsonFields({ plays }));

  expect(skipped).toMatchObject([{ listName: 'plays', reason: 'invalid' }]);
});

test('keeps the text after a U+0000', async () => {
  const plays = [{ ...sourcePlays[1], note: 'Close\0 game' }];

  await importContent(target, replaceJsonFields({ plays }));

  expect(await listStoredPlays(target)).toMatchObject([{ note: 'Close game' }]);
});

test.each([
  ['a truncated archive', 'damagedFile', () => archive.slice(0, -30)],
  ['a corrupt deflate stream', 'damagedFile', () => archive.slice().fill(0xff, 42, 60)],
  ['another ZIP file', 'unrecognizedFile', () => zipSync({ 'notes.txt': strToU8('Hello') })],
  ['a newer version', 'newerBackup', () => replaceJsonFields({ version: 2 })],
  ['a parent path', 'unsafeArchive', () => replaceEntries({ 'photos/../../x': strToU8('x') })],
  ['an absolute path', 'unsafeArchive', () => replaceEntries({ '/x': strToU8('x') })],
  ['entries that outgrow their size', 'unsafeArchive', () => declareEntrySizes(archive, 100)],
  ['an entry over the size limit', 'importTooLarge', () => declareEntrySizes(archive, 2 ** 31)],
  [
    'entries that together dwarf the archive',
    'unsafeArchive',
    () => declareEntrySizes(replaceEntries({ ...Array(9).fill(strToU8('x')) }), 19_000_000),
  ],
])('refuses %s with the code %s', async (_, code, buildArchive) => {
  await expect(importContent(target, buildArchive())).rejects.toMatchObject({ code });
});

test('keeps no play and no file when the last photo is damaged', async () => {
  const damagedArchive = Buffer.from(archive);
  damagedArchive.write('LOST', damagedArchive.indexOf('LAST'));

  await expect(importContent(target, damagedArchive)).rejects.toMatchObject({
    code: 'damagedFile',
  });

  await sweepOrphanedPhotos(target.runtime);
  expect(await listStoredPlays(target)).toEqual([]);
  expect(await target.services.files.listFiles('photos')).toEqual([]);
});

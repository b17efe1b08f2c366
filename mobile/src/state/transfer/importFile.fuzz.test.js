// FUZZ_RUN_COUNT sets the number of files that each test imports.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import { buildBgStatsExport, buildBgStatsGame } from '../../../tests/support/bgStatsBuilders.js';
import { createTestRuntime } from '../../../tests/support/testRuntime.js';
import { ignoreProgress, importContent } from '../../../tests/support/transfer.js';
import { deleteOwnedRecords } from '../../db/sync/account.js';
import { readBackupSummary } from '../../db/sync/status.js';
import { CodedError } from '../../lib/CodedError.js';
import { exportBackup } from './exportFiles.js';
import { previewImport } from './importFile.js';

const OPTIONS = { seed: 1, numRuns: Number(process.env.FUZZ_RUN_COUNT ?? 100) };

const ARCHIVE = readFileSync(path.join(__dirname, '../../../tests/releases/1.0.0/backup.zip'));
const BACKUP = JSON.parse(strFromU8(unzipSync(new Uint8Array(ARCHIVE))['quibble.json']));
const WISHED_COPY = {
  statusOwned: 1,
  statusWishlist: 1,
  wishlistStatus: 2,
  metaData: '{"WishlistComment":"Used"}',
};
const BG_STATS_EXPORT = buildBgStatsExport({
  games: [buildBgStatsGame(1, { bggYear: 1475, maxPlayTime: 60, copies: [WISHED_COPY] })],
});

const BOUNDARY_VALUES = [
  ...[undefined, null, [], {}, '', ' ', '\0', '\ud800', 'null', 'x'.repeat(201), '__proto__'],
  ...[0, -1, 0.5, 2 ** 31, 2 ** 53 - 1, 1e21, '0000-01-01', '2027-02-30', '9999-12-31 24:00:00'],
];

/** Lists the key path of each value in `node`. */
const listKeyPaths = (node) =>
  Object.entries(typeof node === 'object' && node !== null ? node : {}).flatMap(([key, child]) => [
    [key],
    ...listKeyPaths(child).map((keyPath) => [key, ...keyPath]),
  ]);

const getValue = (json, keyPath) => keyPath.reduce((node, key) => node[key], json);

/** Generates the text of `json` with one value replaced, possibly by another of its own. */
function createJsonMutations(json) {
  const keyPaths = fc.constantFrom(...listKeyPaths(json));
  const values = fc.oneof(
    fc.constantFrom(...BOUNDARY_VALUES),
    fc.jsonValue({ maxDepth: 1 }),
    keyPaths.map((keyPath) => getValue(json, keyPath)),
  );
  return fc.tuple(keyPaths, values).map(([keyPath, value]) => {
    const copy = structuredClone(json);
    getValue(copy, keyPath.slice(0, -1))[keyPath.at(-1)] = value;
    return JSON.stringify(copy);
  });
}

const archiveMutations = fc
  .array(fc.tuple(fc.nat(ARCHIVE.length - 1), fc.nat(255)), { minLength: 1, maxLength: 3 })
  .map((edits) => Object.assign(Buffer.from(ARCHIVE), Object.fromEntries(edits)));

/** Counts the records that a refused file left behind, or that a new backup would not restore. */
async function countDefectiveRecords(app, content) {
  await app.database.write(deleteOwnedRecords);
  try {
    await importContent(app, content);
  } catch (error) {
    if (!(error instanceof CodedError)) throw error;
    return (await app.database.read(readBackupSummary)).unsentCount;
  }
  const file = await exportBackup(app.runtime, ignoreProgress);
  const uri = app.services.files.getUri(file.path);
  return (await previewImport(app.runtime, uri, ignoreProgress)).skipped.length;
}

test.each([
  ['ZIP archive', archiveMutations],
  ['backup', createJsonMutations(BACKUP)],
  ['BG Stats export', createJsonMutations(BG_STATS_EXPORT)],
])('a damaged %s is refused with a cause, or stores valid records', async (_format, contents) => {
  const app = await createTestRuntime();

  await fc.assert(
    fc.asyncProperty(contents, async (content) => {
      expect(await countDefectiveRecords(app, content)).toBe(0);
    }),
    OPTIONS,
  );
});

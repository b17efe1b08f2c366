// Each directory here holds the database and the backup file that one release wrote for the same records.
import { copyFileSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { strFromU8, unzipSync } from 'fflate';
import { readBackupSummary } from '../../src/db/sync/status.js';
import { exportBackup } from '../../src/state/transfer/exportFiles.js';
import { openMigratedConnection, openTestConnection } from '../support/testDatabase.js';
import { createTestRuntime } from '../support/testRuntime.js';
import { ignoreProgress, importContent } from '../support/transfer.js';

const RELEASES = readdirSync(__dirname).filter((name) => /^[\d.]+$/.test(name));
const UNSENT_RECORD_COUNT = 11;

function readRecords(archive) {
  const { format, version, exportedAt, ...records } = JSON.parse(
    strFromU8(unzipSync(archive)['quibble.json']),
  );
  return records;
}

async function exportRecords({ runtime, services: { files } }) {
  const file = await exportBackup(runtime, ignoreProgress);
  return readRecords(await files.readBytes(files.getUri(file.path)));
}

const readSchema = (connection) =>
  connection.getAllAsync('SELECT name, sql FROM sqlite_schema ORDER BY name');

describe.each(RELEASES)('release %s', (release) => {
  const archive = new Uint8Array(readFileSync(path.join(__dirname, release, 'backup.zip')));
  let temporaryDirectory;
  let upgradedApp;

  beforeAll(async () => {
    temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'quibble-release-'));
    const databasePath = path.join(temporaryDirectory, 'quibble.db');
    copyFileSync(path.join(__dirname, release, 'quibble.db'), databasePath);
    const openSqlite = async () => openTestConnection(databasePath);
    upgradedApp = await createTestRuntime({ services: { openSqlite } });
  });

  afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

  test('its database opens with every record', async () => {
    expect(await exportRecords(upgradedApp)).toMatchObject(readRecords(archive));
  });

  test('its unsent records stay unsent', async () => {
    const { unsentCount } = await upgradedApp.database.read(readBackupSummary);

    expect(unsentCount).toBe(UNSENT_RECORD_COUNT);
  });

  test('its settings stay in effect', () => {
    expect(upgradedApp.runtime.i18n.resolvedLanguage).toBe('de');
  });

  test('its database gets the schema of a new installation', async () => {
    const expectedSchema = await readSchema(await openMigratedConnection());

    expect(await upgradedApp.database.read(readSchema)).toEqual(expectedSchema);
  });

  test('its backup file imports with every record', async () => {
    const app = await createTestRuntime();

    await importContent(app, archive);

    expect(await exportRecords(app)).toMatchObject(readRecords(archive));
  });
});

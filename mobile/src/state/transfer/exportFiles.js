import { strToU8, Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import { readGamesById } from '../../db/games.js';
import { listPlayIds, readPlaysWithGames } from '../../db/plays/list.js';
import { readPlays } from '../../db/plays/records.js';
import { countSeats, readProfileLists } from '../../db/transfer.js';
import { formatCalendarDate } from '../../lib/calendarDate.js';
import { getPhotoPath, PHOTO_DIRECTORY } from '../../lib/plays/playRecord.js';
import { sumField } from '../../lib/plays/stats.js';
import { checkLimit, TRANSFER_LIMITS } from '../../lib/transfer/limits.js';
import { createCsvFormatter } from '../../lib/transfer/playsCsv.js';
import { collectGameIds, gameRecordSchema } from '../../lib/transfer/records.js';
import { BACKUP_HEADER, BACKUP_JSON_PATH } from './backupFormat.js';
import { forEachBatch, scaleProgress, yieldToEventLoop } from './batches.js';

const EXPORT_DIRECTORY = 'cache/exports';

/** Creates an empty export file, and deletes earlier ones of its type. */
async function createExportFile({ clock, files }, baseName, extension) {
  for (const { path } of await files.listFiles(EXPORT_DIRECTORY)) {
    if (path.endsWith(extension)) await files.deleteFile(path);
  }
  const fileName = `${baseName}-${formatCalendarDate(clock.now())}${extension}`;
  const path = `${EXPORT_DIRECTORY}/${fileName}`;
  await files.writeFile(path, '');
  return { path, fileName };
}

/** @returns {Promise<import('../../lib/transfer/records.js').Dataset>} */
async function readDataset(connection) {
  const lists = { plays: [], ...(await readProfileLists(connection)) };
  await forEachBatch(await listPlayIds(connection, { sort: 'oldest' }), async (playIds) => {
    lists.plays.push(...(await readPlays(connection, playIds)));
  });
  const gamesById = await readGamesById(connection, [...collectGameIds(lists)]);
  return { games: [...gamesById.values()].map((game) => gameRecordSchema.parse(game)), ...lists };
}

/** Writes one JSON object with a line for each record, a batch at a time. */
async function writeJsonEntry(zip, { exportedAt, dataset, onProgress }) {
  const entry = new ZipDeflate(BACKUP_JSON_PATH, { level: 1 });
  const writeText = (text) => entry.push(strToU8(text));
  zip.add(entry);
  writeText(JSON.stringify({ ...BACKUP_HEADER, exportedAt }).replace(/}$/, ''));
  for (const [listName, records] of Object.entries(dataset)) {
    let separator = '\n';
    writeText(`,\n"${listName}":[`);
    await forEachBatch(records, (batch, completedRatio) => {
      writeText(separator + batch.map((record) => JSON.stringify(record)).join(',\n'));
      separator = ',\n';
      if (listName === 'plays') onProgress(completedRatio);
    });
    writeText(']');
  }
  entry.push(strToU8('}\n'), true);
  checkLimit('jsonBytes', entry.size, 'exportTooLarge');
}

/** Writes a ZIP of all records and photos, with one photo in memory at a time. */
export async function exportBackup({ database, services }, onProgress) {
  const { clock, files } = services;
  const dataset = await database.read(readDataset);
  const photoPaths = new Set(dataset.plays.flatMap((play) => play.photoIds).map(getPhotoPath));
  const photos = (await files.listFiles(PHOTO_DIRECTORY)).filter(({ path }) =>
    photoPaths.has(path),
  );
  checkLimit(
    'archiveBytes',
    sumField(photos, 'size') + TRANSFER_LIMITS.jsonBytes,
    'exportTooLarge',
  );
  checkLimit('entryCount', photos.length + 1, 'exportTooLarge');

  const file = await createExportFile(services, 'quibble-backup', '.zip');
  const pendingChunks = [];
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    pendingChunks.push(bytes);
  });
  async function flushChunks() {
    for (const bytes of pendingChunks.splice(0)) await files.appendFile(file.path, bytes);
  }

  const jsonShare = photos.length > 0 ? 0.2 : 1;
  const exportedAt = clock.now().toISOString();
  await writeJsonEntry(zip, {
    exportedAt,
    dataset,
    onProgress: scaleProgress(onProgress, 0, jsonShare),
  });
  const reportPhotoProgress = scaleProgress(onProgress, jsonShare, 1);
  for (const [index, { path }] of photos.entries()) {
    const entry = new ZipPassThrough(path);
    zip.add(entry);
    entry.push(await files.readBytes(files.getUri(path)), true);
    await flushChunks();
    reportPhotoProgress((index + 1) / photos.length);
    await yieldToEventLoop();
  }
  zip.end();
  await flushChunks();
  return { ...file, mimeType: 'application/zip' };
}

/** Writes all plays as CSV, with the column titles and number format of the interface language. */
export async function exportPlaysCsv({ database, i18n, services }, onProgress) {
  const file = await createExportFile(services, 'quibble-plays', '.csv');
  const appendText = (text) => services.files.appendFile(file.path, strToU8(text));
  await database.read(async (connection) => {
    const { header, formatPlays } = createCsvFormatter({
      seatCount: await countSeats(connection),
      decimalSeparator: new Intl.NumberFormat(i18n.language).format(1.5)[1],
      getColumnTitle: (column, number) => i18n.t(`transfer.csvColumn.${column}`, { number }),
    });
    await appendText(header);
    await forEachBatch(await listPlayIds(connection, {}), async (playIds, completedRatio) => {
      await appendText(formatPlays(await readPlaysWithGames(connection, playIds)));
      onProgress(completedRatio);
    });
  });
  return { ...file, mimeType: 'text/csv' };
}

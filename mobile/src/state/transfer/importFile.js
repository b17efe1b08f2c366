import { saveCollectionItems } from '../../db/collection.js';
import { saveGameSummaries } from '../../db/games.js';
import { savePlayers, setOwnPlayer } from '../../db/plays/players.js';
import { savePlays } from '../../db/plays/records.js';
import { saveQuestions } from '../../db/questions.js';
import { readStoredKeys } from '../../db/transfer.js';
import { saveWishlistItems } from '../../db/wishlist.js';
import { CodedError } from '../../lib/CodedError.js';
import { buildMinimalGame } from '../../lib/games.js';
import { getPhotoPath } from '../../lib/plays/playRecord.js';
import { planImport } from '../../lib/transfer/importPlan.js';
import { checkLimit, TRANSFER_LIMITS } from '../../lib/transfer/limits.js';
import { leasePhotos } from '../plays/photoFiles.js';
import { BACKUP_HEADER, BACKUP_JSON_PATH, readBackup } from './backupFormat.js';
import { forEachBatch, scaleProgress } from './batches.js';
import { createJsonReader } from './jsonReader.js';
import { readBgStats } from './readBgStats.js';
import { isZipArchive, listZipEntries, readChunks, readZipEntry } from './zipReader.js';

/** JPEGs hardly compress, so an archive whose photos expand more than this is a ZIP bomb. */
const MAX_EXPANSION_RATIO = 2;
/** SQLite works off the JavaScript thread, and its cost for each play falls with the batch size. */
const SAVED_PLAY_BATCH_SIZE = 500;

async function listBackupEntries(source) {
  checkLimit('archiveBytes', source.size);
  const entriesByPath = await listZipEntries(source);
  if (!entriesByPath.has(BACKUP_JSON_PATH)) {
    throw new CodedError('unrecognizedFile', `The archive has no ${BACKUP_JSON_PATH}`);
  }
  let totalSize = 0;
  for (const { path, size, compressedSize } of entriesByPath.values()) {
    checkLimit(path === BACKUP_JSON_PATH ? 'jsonBytes' : 'photoBytes', size);
    totalSize += Math.max(size, compressedSize);
  }
  if (totalSize > TRANSFER_LIMITS.jsonBytes + MAX_EXPANSION_RATIO * source.size) {
    throw new CodedError('unsafeArchive', `${source.size} bytes expand to ${totalSize}`);
  }
  return entriesByPath;
}

async function readJson(source, entry) {
  const { addChunk, parseDocument } = createJsonReader();
  if (entry) {
    await readZipEntry(source, entry, addChunk);
  } else {
    checkLimit('jsonBytes', source.size);
    await readChunks(source, { offset: 0, length: source.size }, addChunk);
  }
  return parseDocument();
}

/**
 * Reads a BG Stats export or a Quibble backup, and changes nothing. `dataset` is what the file
 * holds, `plan` the part that an import would add, and `skipped` what it would leave out.
 * @throws {CodedError}
 */
export async function previewImport({ database, services }, uri, onProgress) {
  const { clock, files } = services;
  const source = {
    size: await files.getSize(uri),
    readRange: (offset, length) => files.readRange(uri, offset, length),
  };
  const entriesByPath = (await isZipArchive(source)) ? await listBackupEntries(source) : new Map();
  const json = await readJson(source, entriesByPath.get(BACKUP_JSON_PATH));
  const isBackup = json?.format === BACKUP_HEADER.format;
  const { dataset, skipped } = await (isBackup ? readBackup : readBgStats)(json, {
    hasPhoto: (photoId) => entriesByPath.has(getPhotoPath(photoId)),
    importedAt: clock.now().toISOString(),
    onProgress,
  });
  const plan = planImport(dataset, await database.read(readStoredKeys));
  return { isBackup, source, entriesByPath, dataset, plan, skipped };
}

async function extractPhoto(files, { source, entriesByPath }, photoId) {
  const path = getPhotoPath(photoId);
  const chunks = [];
  await readZipEntry(source, entriesByPath.get(path), (bytes) => chunks.push(bytes));
  await files.writeFile(path, '');
  for (const bytes of chunks) await files.appendFile(path, bytes);
}

async function savePlan(connection, plan, { now, onProgress }) {
  await saveGameSummaries(
    connection,
    plan.games.map((game) => ({ ...buildMinimalGame(game), ...game })),
  );
  await savePlayers(connection, plan.players);
  if (plan.ownPlayerId) await setOwnPlayer(connection, plan.ownPlayerId, now);
  await saveCollectionItems(connection, plan.collection);
  await saveWishlistItems(connection, plan.wishlist);
  await forEachBatch(plan.questions, (questions) => saveQuestions(connection, questions));
  async function savePlayBatch(plays, completedRatio) {
    await savePlays(connection, plays);
    onProgress(completedRatio);
  }
  await forEachBatch(plan.plays, savePlayBatch, SAVED_PLAY_BATCH_SIZE);
}

/** Stores the result of previewImport: all of it, or after an error none of it. */
export async function commitImport(runtime, preview, onProgress) {
  const { clock, files } = runtime.services;
  const photoIds = preview.plan.plays.flatMap((play) => play.photoIds);
  const photoShare = photoIds.length > 0 ? 0.8 : 0;
  const endLease = leasePhotos(runtime, new Set(photoIds));
  try {
    for (const [index, photoId] of photoIds.entries()) {
      await extractPhoto(files, preview, photoId);
      onProgress((photoShare * (index + 1)) / photoIds.length);
    }
    await runtime.database.write(async (connection) => {
      // Sync may have stored some of the records since the preview.
      const plan = planImport(preview.dataset, await readStoredKeys(connection));
      await savePlan(connection, plan, {
        now: clock.now(),
        onProgress: scaleProgress(onProgress, photoShare, 1),
      });
    });
  } finally {
    endLease();
  }
}

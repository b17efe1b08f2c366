import { listDueTransfers, saveFilePresence, saveTransferFailure } from '../db/sync/photos.js';
import { getPhotoPath } from '../lib/plays/playRecord.js';
import { computeRetryDelay } from '../lib/sync/backoff.js';

// iOS uploads in a background session, which would wait days for an unreachable server.
const UPLOAD_TIMEOUT_MS = 120_000;

async function uploadPhoto({ api, database, services: { files } }, { id, playId, order }) {
  const path = getPhotoPath(id);
  if (!files.hasFile(path)) {
    await database.write((connection) => saveFilePresence(connection, id, false));
    return;
  }
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), UPLOAD_TIMEOUT_MS);
  try {
    await api.uploadFile(files.getUri(path), `/plays/${playId}/photos/${order}?photoId=${id}`, {
      method: 'PUT',
      headers: { 'Content-Type': 'image/jpeg' },
      signal: controller.signal,
    });
  } finally {
    clearTimeout(timer);
  }
}

async function downloadPhoto({ api, database, services: { files } }, { id }) {
  const headers = await api.getAuthHeaders();
  await files.downloadFile(api.resolveUrl(`/photos/${id}`), getPhotoPath(id), { headers });
  await database.write((connection) => saveFilePresence(connection, id, true));
}

function postponeTransfer({ database, services }, { id, failureCount }, error) {
  const delayMs = computeRetryDelay(failureCount + 1, services.random);
  const retryAt = new Date(services.clock.now().getTime() + delayMs);
  const errorCode = error.code ?? 'unknown';
  return database.write((connection) =>
    saveTransferFailure(connection, { id, errorCode, retryAt }),
  );
}

/**
 * Uploads and downloads each photo that is due, one at a time. One that fails is postponed and
 * blocks no other. Calls must not overlap.
 * @param {() => Promise<void>} syncRecords Follows each upload, which counts as done only once its
 *   record has arrived. It also follows each failure, and ends the run by throwing if the cause is
 *   the connection or the session.
 */
export async function transferPhotos(runtime, syncRecords) {
  const now = runtime.services.clock.now();
  const photos = await runtime.database.read((connection) => listDueTransfers(connection, now));
  for (const photo of photos) {
    try {
      if (!photo.hasFile) {
        await downloadPhoto(runtime, photo);
        continue;
      }
      await uploadPhoto(runtime, photo);
    } catch (error) {
      await postponeTransfer(runtime, photo, error);
    }
    await syncRecords();
  }
}

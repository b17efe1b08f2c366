import axios from 'axios';
import { listReferencedPhotoIds } from '../../../mobile/src/db/plays/records.js';
import { addLocalData } from '../../../mobile/src/db/sync/recordData.js';
import { getPhotoPath } from '../../../mobile/src/lib/plays/playRecord.js';
import { syncRecords } from '../../../mobile/src/sync/syncRecords.js';
import { transferPhotos } from '../../../mobile/src/sync/transferPhotos.js';
import { createSyncDevice } from '../../../mobile/tests/support/syncDevice.js';
import { openTestConnection } from '../../../mobile/tests/support/testDatabase.js';
import { API_URL } from '../environment.js';

const START_TIME_MS = Date.UTC(2027, 0, 9);

/** Lists the stored records with their `localData`, from the app's own tables. */
export async function listStoredRecords(connection) {
  const records = await connection.getAllAsync(`
    SELECT 'play' AS type, id FROM plays
    UNION SELECT 'player', id FROM players
    UNION SELECT 'collectionItem', gameId FROM collectionItems
    UNION SELECT 'wishlistItem', gameId FROM wishlistItems
    UNION SELECT 'question', id FROM questions
    UNION SELECT 'game', id FROM games WHERE id LIKE 'custom-%'
    ORDER BY type, id`);
  return addLocalData(connection, records);
}

function createFiles(contentsByPath, sendUnreliably) {
  return {
    getUri: (path) => path,
    hasFile: (path) => contentsByPath.has(path),
    async uploadFile(path, url, { method, headers }) {
      const data = contentsByPath.get(path);
      const request = { method, headers, data, responseType: 'text', validateStatus: null };
      const response = await sendUnreliably(() => axios(url, request));
      return { status: response.status, body: response.data };
    },
    async downloadFile(url, path, { headers }) {
      const request = { headers, responseType: 'arraybuffer' };
      contentsByPath.set(path, (await sendUnreliably(() => axios(url, request))).data);
    },
  };
}

/** Creates a phone with the app's own database and sync engine. */
export async function createDevice({ session, random, faults, clockSkewMs, editRecords }) {
  const contentsByPath = new Map();
  const editOwnRecords = () => editRecords(device);
  let timeMs = START_TIME_MS + clockSkewMs;

  const runtime = await createSyncDevice({
    apiUrl: API_URL,
    session,
    connection: faults.wrapConnection(openTestConnection()),
    clock: { now: () => new Date((timeMs += 1000)) },
    createUuid: random.drawUuid,
    files: createFiles(contentsByPath, (send) => faults.sendUnreliably(send, editOwnRecords)),
    http: { axiosAdapter: faults.createAxiosAdapter(editOwnRecords) },
    random: random.drawFraction,
  });
  const syncAccountRecords = () => syncRecords(runtime, session.user.id);

  const device = {
    ...runtime,
    contentsByPath,
    async runSync() {
      await syncAccountRecords();
      await transferPhotos(runtime, syncAccountRecords);
    },
    async sweepPhotos() {
      const keptPaths = (await runtime.database.read(listReferencedPhotoIds)).map(getPhotoPath);
      for (const path of contentsByPath.keys()) {
        if (!keptPaths.includes(path)) contentsByPath.delete(path);
      }
    },
  };
  return device;
}

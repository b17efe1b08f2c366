import { readSyncAccount, resetVersions } from '../db/sync/account.js';
import { listStagedRecords } from '../db/sync/trackedRecords.js';
import { CodedError } from '../lib/CodedError.js';
import { applyReply } from './applyReply.js';
import { stageChanges } from './stageChanges.js';

/** A full page takes longer than the API client's default on a slow connection. */
const REQUEST_TIMEOUT_MS = 60_000;

/** Reads what the next request carries. Throws `accountMismatch` unless `userId` is the owner. */
async function readOutbox(connection, userId) {
  const { ownerId, cursor } = await readSyncAccount(connection);
  if (ownerId !== userId) {
    const message = `The local records belong to ${ownerId}, not to user ${userId}`;
    throw new CodedError('accountMismatch', message);
  }
  const stagedRecords = await listStagedRecords(connection);
  const changes = stagedRecords.map((record) => record.stagedChange);
  return { stagedRecords, request: { userId, cursor: cursor ?? '', changes } };
}

const getRequestKey = ({ cursor, changes }) =>
  [cursor, ...changes.map((change) => change.changeId)].join();

/** Sends one request and stores its reply. Returns true when another request is needed. */
async function exchangePage({ api, database, services }, userId) {
  const { request } = await database.read((connection) => readOutbox(connection, userId));
  const reply = await api.syncRecords({ body: request, timeout: REQUEST_TIMEOUT_MS });
  return database.write(async (connection) => {
    // The local records may have been cleared while the request was in flight.
    const outbox = await readOutbox(connection, userId);
    if (getRequestKey(outbox.request) !== getRequestKey(request)) return true;

    await applyReply(connection, outbox.stagedRecords, reply, services.clock.now());
    return reply.hasMore || stageChanges(connection, services.createUuid);
  });
}

async function exchangeAllPages(runtime, userId) {
  let isIncomplete = true;
  while (isIncomplete) isIncomplete = await exchangePage(runtime, userId);
}

/**
 * Receives every change of the account `userId`, then sends every local edit. All progress is in
 * SQLite, so it may be interrupted anywhere. Calls must not overlap.
 */
export async function syncRecords(runtime, userId) {
  try {
    await exchangeAllPages(runtime, userId);
  } catch (error) {
    if (error.code !== 'cursorExpired') throw error;
    await runtime.database.write(resetVersions);
    await exchangeAllPages(runtime, userId);
  }
}

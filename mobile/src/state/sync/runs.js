import { Mutex } from 'async-mutex';
import { adoptRecords, readSyncAccount } from '../../db/sync/account.js';
import { eraseDeletedQuestions } from '../../sync/eraseQuestions.js';
import { syncRecords } from '../../sync/syncRecords.js';
import { transferPhotos } from '../../sync/transferPhotos.js';
import { sweepOrphanedPhotos } from '../plays/photoFiles.js';
import { isDeviceOnline, throwIfOffline } from '../queries.js';
import { memoizePerRuntime } from '../runtime.js';
import { getSessionStore, isSignedIn } from '../session.js';
import { defineStore } from '../stores.js';

/** `error` is the failure of the latest run, or null. */
export const getSyncStore = defineStore({ activeRunCount: 0, error: null });

// Photos have a mutex of their own, so that a long upload never delays a record.
const getRecordMutex = memoizePerRuntime(() => new Mutex());
const getPhotoMutex = memoizePerRuntime(() => new Mutex());

/** Returns the signed-in user of `session`, or null for an anonymous one. */
export const selectAccount = ({ user }) => (isSignedIn(user) ? user : null);

const getAccount = (runtime) => selectAccount(getSessionStore(runtime).getState());

/** Runs `task()` and reports it in the store, unless another account has signed in since. */
async function reportRun(runtime, task) {
  const { setState } = getSyncStore(runtime);
  const accountId = getAccount(runtime)?.id;
  setState(({ activeRunCount }) => ({ activeRunCount: activeRunCount + 1 }));
  try {
    await task();
    setState({ error: null });
  } catch (error) {
    if (getAccount(runtime)?.id === accountId) setState({ error });
    throw error;
  } finally {
    setState(({ activeRunCount }) => ({ activeRunCount: activeRunCount - 1 }));
  }
}

/** The session is read in the transaction, so records that a sign-out cleared stay ownerless. */
const adoptLocalRecords = (runtime) =>
  runtime.database.write(async (connection) => {
    const account = getAccount(runtime);
    if (account) await adoptRecords(connection, account);
  });

async function syncSessionRecords(runtime) {
  const { ownerId } = await runtime.database.read(readSyncAccount);
  const account = getAccount(runtime);
  if (!account) {
    if (!ownerId && isDeviceOnline()) await eraseDeletedQuestions(runtime);
    return;
  }
  if (!ownerId) await adoptLocalRecords(runtime);
  throwIfOffline();
  await runtime.database.runJob((database) => syncRecords({ ...runtime, database }, account.id));
}

/** Syncs the records of the signed-in account, which first adopts any that have no owner. */
export const runRecordSync = (runtime) =>
  reportRun(runtime, () => getRecordMutex(runtime).runExclusive(() => syncSessionRecords(runtime)));

const transferAccountPhotos = (runtime, accountId) =>
  runtime.database.runJob((database) => {
    const jobRuntime = { ...runtime, database };
    return transferPhotos(jobRuntime, () =>
      getRecordMutex(runtime).runExclusive(() => syncRecords(jobRuntime, accountId)),
    );
  });

/** Transfers the photos that are due, and deletes the files that are no longer needed. */
export async function runPhotoSync(runtime) {
  const account = getAccount(runtime);
  if (!account) return;

  await reportRun(runtime, () =>
    getPhotoMutex(runtime).runExclusive(async () => {
      await transferAccountPhotos(runtime, account.id);
      await sweepOrphanedPhotos(runtime);
    }),
  );
}

export async function runFullSync(runtime) {
  await runRecordSync(runtime);
  await runPhotoSync(runtime);
}

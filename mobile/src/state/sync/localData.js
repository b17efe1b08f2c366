import { deleteOwnedRecords, readSyncAccount } from '../../db/sync/account.js';
import { readBackupSummary } from '../../db/sync/status.js';
import { getConversationStore } from '../ask/conversation.js';
import { eraseCredentialRef } from '../community.js';
import { getRecentSearchStore } from '../discover.js';
import { sweepOrphanedPhotos } from '../plays/photoFiles.js';
import { getPlayFilterStore } from '../plays/plays.js';
import { getRoomStore } from '../rooms/roomStore.js';
import { deletePrivatePages } from '../rulebooks/pages.js';
import { getEntrantStore } from '../table/drawEntrants.js';
import { getSetupStore } from '../table/setup.js';
import { getSyncStore } from './runs.js';

/** The stores that hold an account's questions, searches or players' names. */
const STORE_GETTERS = [
  getConversationStore,
  getEntrantStore,
  getPlayFilterStore,
  getRecentSearchStore,
  getRoomStore,
  getSetupStore,
];

/**
 * Returns the account to which this phone's records belong. It outlasts that account's session.
 * @returns {Promise<{ id: string, email: string | null } | null>}
 */
export async function getLocalDataOwner({ database }) {
  const { ownerId, ownerEmail } = await database.read(readSyncAccount);
  return ownerId && { id: ownerId, email: ownerEmail };
}

/** Counts the records of which clearLocalData would discard an edit or a photo. */
export async function countUnsentChanges({ database }) {
  const { unsentCount } = await database.read(readBackupSummary);
  return unsentCount;
}

/** Removes the owner, with their records and files, from this phone. The server keeps its own. */
export async function clearLocalData(runtime) {
  await runtime.database.write(deleteOwnedRecords);
  for (const store of STORE_GETTERS.map((getStore) => getStore(runtime))) {
    store.setState(store.getInitialState());
  }
  getSyncStore(runtime).setState({ error: null });
  await eraseCredentialRef(runtime);
  await sweepOrphanedPhotos(runtime);
  await deletePrivatePages(runtime);
}

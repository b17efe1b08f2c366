import { deleteUnsentRecord, listDeletedQuestions } from '../db/sync/trackedRecords.js';

/** Has the server erase the questions that a user without an account has deleted from History. */
export async function eraseDeletedQuestions({ api, database }) {
  for (const record of await database.read(listDeletedQuestions)) {
    await api.eraseQuestion({ path: { questionId: record.id } });
    await database.write((connection) => deleteUnsentRecord(connection, record), {
      isSilent: true,
    });
  }
}

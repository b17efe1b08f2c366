import * as englishFiles from './locales/en/index.js';

const STORAGE_FULL_PATTERN = /disk is full|no space left|isn.t enough space/i;

/** Words `error` for the user. Each locale file may list its own codes under `errors`. */
export function describeError(t, error) {
  // The native SQLite and file modules report a full disk in the message only.
  const code = STORAGE_FULL_PATTERN.test(error.message) ? 'storageFull' : error.code;
  const subjectKeys = Object.keys(englishFiles).map((subject) => `${subject}.errors.${code}`);
  return t([`errors.${code}`, ...subjectKeys, 'errors.unknown']);
}

const STORAGE_FULL_PATTERN = /disk is full|no space left|isn.t enough space/i;

/** Words `error` for the user from its `code`. */
export function describeError(t, error) {
  // The native SQLite and file modules report a full disk in the message only.
  const code = STORAGE_FULL_PATTERN.test(error.message) ? 'storageFull' : error.code;
  return t([`errors.${code}`, 'errors.unknown']);
}

import { CodedError } from '../CodedError.js';

/** The archive limits are those of ZIP without its 64-bit extension. */
export const TRANSFER_LIMITS = {
  archiveBytes: 4_000_000_000,
  entryCount: 60_000,
  directoryBytes: 16_000_000,
  jsonBytes: 100_000_000,
  photoBytes: 20_000_000,
  recordCount: 200_000,
};

/** Throws a CodedError with `code` when `value` exceeds the limit called `limitName`. */
export function checkLimit(limitName, value, code = 'importTooLarge') {
  const limit = TRANSFER_LIMITS[limitName];
  if (value > limit) throw new CodedError(code, `${limitName} ${value} exceeds ${limit}`);
}

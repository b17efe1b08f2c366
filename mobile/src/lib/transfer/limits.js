/** The archive limits are those of ZIP without its 64-bit extension. */
export const TRANSFER_LIMITS = {
  archiveBytes: 4_000_000_000,
  entryCount: 60_000,
  directoryBytes: 16_000_000,
  jsonBytes: 100_000_000,
  photoBytes: 20_000_000,
  recordCount: 200_000,
};

/** A refused file. `code` names its text under `transfer.errors`. */
export class TransferError extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'TransferError';
    this.code = code;
  }
}

/** Throws a TransferError with `code` when `value` exceeds the limit called `limitName`. */
export function checkLimit(limitName, value, code = 'importTooLarge') {
  const limit = TRANSFER_LIMITS[limitName];
  if (value > limit) throw new TransferError(code, `${limitName} ${value} exceeds ${limit}`);
}

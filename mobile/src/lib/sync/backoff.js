const BASE_DELAY_MS = 4000;
const MAX_DELAY_MS = 15 * 60_000;

/**
 * Returns the delay after `failureCount` consecutive failures. It doubles with each one, and
 * `random` shortens it by up to half, so that devices don't return from an outage together.
 */
export function computeRetryDelay(failureCount, random) {
  const delayMs = Math.min(BASE_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return Math.round(delayMs * (1 - random() / 2));
}

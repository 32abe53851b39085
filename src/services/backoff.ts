const FIRST_DELAY_MS = 2000;
const MAX_DELAY_MS = 60_000;

/** The delay before a retry. It doubles with each of `failureCount` consecutive failures. */
export function computeBackoffMs(failureCount: number): number {
  return Math.min(FIRST_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
}

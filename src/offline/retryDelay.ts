const INITIAL_RETRY_DELAY_MS = 1000;
const MAXIMUM_RETRY_DELAY_MS = 30_000;

/** Exponential backoff. `failureCount` starts at 1. */
export function getRetryDelayMs(failureCount: number): number {
  return Math.min(
    INITIAL_RETRY_DELAY_MS * 2 ** (failureCount - 1),
    MAXIMUM_RETRY_DELAY_MS,
  );
}

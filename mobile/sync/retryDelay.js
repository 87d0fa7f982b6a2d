const BASE_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Exponential backoff. `randomFraction` (0 to 1) spreads devices over the delay's upper half. */
export function getRetryDelayMs(failureCount, randomFraction) {
  const delayMs = Math.min(BASE_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return (delayMs * (1 + randomFraction)) / 2;
}

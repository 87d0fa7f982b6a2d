import { REQUEST_TIMEOUT_MS } from '../api/httpClient.js';

const MAX_REQUEST_TIMEOUT_MS = 160_000;

/** Doubles with each timeout, since a slow link never carries a full batch or page in 10 s. */
export function getRequestTimeoutMs(timeoutCount) {
  return Math.min(REQUEST_TIMEOUT_MS * 2 ** timeoutCount, MAX_REQUEST_TIMEOUT_MS);
}

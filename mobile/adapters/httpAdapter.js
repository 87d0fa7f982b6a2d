import { AxiosError, getAdapter } from 'axios';

/** An axios adapter over XHR, since the global fetch refuses an upload's `{ uri, name, type }` part. */
export async function sendXhrRequest(config) {
  const startedAtMs = Date.now();
  try {
    return await getAdapter('xhr')(config);
  } catch (error) {
    // Android reports OkHttp's call timeout as a network error, because it is not a socket timeout.
    const hasTimedOut = Date.now() - startedAtMs >= config.timeout;
    if (error.code === AxiosError.ERR_NETWORK && hasTimedOut) error.code = AxiosError.ETIMEDOUT;
    throw error;
  }
}

/**
 * Runs `execute(operation)`, then its cleanups in reverse order. Resolves to null once `signal`
 * aborts. `execute` awaits each step through `operation.waitFor`, which rejects as soon as the
 * operation is aborted or `operation.fail` is called, so that no later step starts.
 */
export async function runOperation(signal, execute) {
  if (signal?.aborted) return null;

  const cleanups = [];
  let fail;
  const failure = new Promise((_resolve, reject) => {
    fail = reject;
  });
  const waitFor = (promise) => Promise.race([failure, promise]);
  const addCleanup = (cleanup) => cleanups.unshift(cleanup);

  const handleAbort = () => fail(new Error('signal was aborted'));
  signal?.addEventListener('abort', handleAbort);
  addCleanup(() => signal?.removeEventListener('abort', handleAbort));

  try {
    return await execute({ waitFor, addCleanup, fail, waitUntilStopped: () => failure });
  } catch (error) {
    if (signal?.aborted) return null;
    throw error;
  } finally {
    cleanups.forEach((cleanup) => cleanup());
  }
}

import { once } from 'node:events';
import { createServer } from 'node:http';
import { CommandError } from './errors/commandError.js';
import { scheduleTokenCleanup } from './tasks/tokenCleanup.js';

const SHUTDOWN_TIMEOUT_MS = 20_000;
const IDLE_CHECK_INTERVAL_MS = 100;

async function closeServer(server) {
  // `close` leaves a keep-alive connection open when its request is still running.
  const interval = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  await once(server.close(), 'close');
  clearInterval(interval);
}

// The listeners stay, because npm forwards a Ctrl-C that the terminal has already delivered.
function waitForStopSignal() {
  return new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
}

/** Serves `app` until SIGTERM or SIGINT, then finishes the running requests and closes `pool`. */
export async function runServer({ app, pool, logger, port, host, onListening }) {
  const stopSignal = waitForStopSignal();
  const server = createServer(app);
  try {
    await once(server.listen(port, host), 'listening');
  } catch (error) {
    throw new CommandError(`Cannot listen on PORT ${port}: ${error.message}`);
  }
  const cleanupTask = scheduleTokenCleanup({ pool, logger });
  onListening(server.address());

  logger.info({ signal: await stopSignal }, 'shutting down');
  setTimeout(() => {
    logger.error(`shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`);
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();
  await Promise.all([closeServer(server), cleanupTask.destroy()]);
  await pool.end();
}

import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 5000;

export function createPool(databaseUrl, logger) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });

  // An 'error' event without a listener ends the process. The pool emits it for an idle client,
  // and a checked-out client emits its own.
  function logConnectionError({ code, message }) {
    logger.warn({ code }, `PostgreSQL connection lost: ${message}`);
  }
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

/** Runs `callback(client)` in one transaction and returns its result. */
export async function runInTransaction(pool, callback) {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    const result = await callback(client);
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    // Closing the connection rolls the transaction back, also when the connection is broken.
    client.release(true);
    throw error;
  }
}

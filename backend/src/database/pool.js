import pg from 'pg';
import { CommandError } from '../errors/commandError.js';

const CONNECTION_TIMEOUT_MS = 5000;

// Without statistics the planner overestimates a batch's look-ups, and JIT then takes longer than
// the query. The timeout frees a kitchen's row lock when this process's host disappears.
const BEGIN_TRANSACTION = `
  BEGIN;
  SET LOCAL jit = off;
  SET LOCAL idle_in_transaction_session_timeout = '60s'`;

export async function pingDatabase(pool) {
  await pool.query({ text: 'SELECT 1', query_timeout: CONNECTION_TIMEOUT_MS });
}

/** Returns a pool whose database has answered once, or throws a `CommandError`. */
export async function connectPool(databaseUrl, logger) {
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

  try {
    await pingDatabase(pool);
  } catch (error) {
    const { host } = new URL(databaseUrl);
    // A host with several addresses fails with an AggregateError, whose message is empty.
    const reason = error.message || error.code;
    throw new CommandError(`Cannot connect to PostgreSQL at DATABASE_URL (${host}): ${reason}`);
  }
  return pool;
}

/** Runs `callback(client)` in one transaction and returns its result. */
export async function runInTransaction(pool, callback) {
  const client = await pool.connect();
  try {
    await client.query(BEGIN_TRANSACTION);
    const result = await callback(client);
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    // Releasing with an error closes the connection, which also rolls the transaction back.
    await client.query('ROLLBACK').then(() => client.release(), client.release);
    throw error;
  }
}

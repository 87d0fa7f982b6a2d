import { parseDatabaseUrl } from '@apronlog/backend/src/config.js';
import { connectPool } from '@apronlog/backend/src/database/pool.js';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/apronlog_dev';

/** Returns `DATABASE_URL` or its default. `databaseName` selects another database on that server. */
export function getDatabaseUrl(databaseName) {
  const DATABASE_URL = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
  const url = new URL(parseDatabaseUrl({ DATABASE_URL }));
  if (databaseName) url.pathname = databaseName;
  return url.href;
}

/** Runs `callback(pool)` on the server's `postgres` database, from which others are created. */
export async function runOnMaintenanceDatabase(logger, callback) {
  const pool = await connectPool(getDatabaseUrl('postgres'), logger);
  try {
    return await callback(pool);
  } finally {
    await pool.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl, logger) {
  const databaseName = decodeURI(new URL(databaseUrl).pathname.slice(1));
  await runOnMaintenanceDatabase(logger, async (pool) => {
    const { rows } = await pool.query(
      `SELECT format('CREATE DATABASE %I ENCODING UTF8 TEMPLATE template0', $1::text) AS statement
      WHERE NOT EXISTS (SELECT FROM pg_database WHERE datname = $1)`,
      [databaseName],
    );
    if (rows.length > 0) await pool.query(rows[0].statement);
  });
}

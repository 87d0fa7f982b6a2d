import { randomBytes } from 'node:crypto';
import { runMigrations } from '../../backend/src/database/migrations.js';
import { connectPool } from '../../backend/src/database/pool.js';
import { createLogger } from '../../backend/src/logger.js';
import {
  createDatabaseIfMissing,
  getDatabaseUrl,
  runOnMaintenanceDatabase,
} from '../../dev/backend/database.js';

const logger = createLogger({ level: 'silent' });

function runStatements(...statements) {
  return runOnMaintenanceDatabase(logger, async (pool) => {
    for (const statement of statements) await pool.query(statement);
  });
}

/** Creates a database with a random name on the server of `DATABASE_URL`. End with `drop()`. */
export async function createTestDatabase({ isMigrated = true } = {}) {
  const name = `apronlog_test_${randomBytes(8).toString('hex')}`;
  const backupName = `${name}_backup`;
  const databaseUrl = getDatabaseUrl(name);
  await createDatabaseIfMissing(databaseUrl, logger);
  if (isMigrated) await runMigrations(databaseUrl, logger);
  const pool = await connectPool(databaseUrl, logger);

  const dropStatement = `DROP DATABASE ${name} WITH (FORCE)`;
  const terminateStatement = `
    SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
    WHERE datname = '${name}' AND backend_type = 'client backend'`;

  return {
    databaseUrl,
    pool,
    terminateConnections: () => runStatements(terminateStatement),
    refuseConnections: () =>
      runStatements(`ALTER DATABASE ${name} ALLOW_CONNECTIONS false`, terminateStatement),
    /** Copies the database. Like `restoreBackup`, it ends every connection to the database. */
    createBackup: () =>
      runStatements(terminateStatement, `CREATE DATABASE ${backupName} TEMPLATE ${name}`),
    /** Replaces the database with the copy, which can be restored once. */
    restoreBackup: () =>
      runStatements(dropStatement, `ALTER DATABASE ${backupName} RENAME TO ${name}`),
    async drop() {
      await pool.end();
      await runStatements(dropStatement, `DROP DATABASE IF EXISTS ${backupName}`);
    },
  };
}

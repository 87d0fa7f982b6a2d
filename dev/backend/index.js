import { networkInterfaces } from 'node:os';
import { createApp } from '@apronlog/backend/src/app.js';
import { runMigrations } from '@apronlog/backend/src/database/migrations.js';
import { connectPool } from '@apronlog/backend/src/database/pool.js';
import { runCommand } from '@apronlog/backend/src/errors/commandError.js';
import { createLogger } from '@apronlog/backend/src/logger.js';
import { runServer } from '@apronlog/backend/src/server.js';
import { createRandomToken } from '@apronlog/backend/src/services/tokens.js';
import { buildDemoKitchen } from '../demo/buildDemoKitchen.js';
import { DEMO_LOGIN } from '../demo/demoLogin.js';
import { createDatabaseIfMissing, getDatabaseUrl } from './database.js';
import { fakeReceiptVerifier } from './fakeReceiptVerifier.js';
import { printingMailer } from './printingMailer.js';
import { seedKitchen } from './seedKitchen.js';

const port = Number(process.env.PORT || 3001);
const publicUrl = `http://${getLanHost()}:${port}`;

function getLanHost() {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  return lanAddress?.address ?? 'localhost';
}

function printTestLogin(address) {
  const pins = Object.entries(DEMO_LOGIN.pins).map(([name, pin]) => `${name} ${pin}`);
  console.log(`API:        http://localhost:${address.port} (from a phone: ${publicUrl})`);
  console.log(`Test login: ${DEMO_LOGIN.email} / ${DEMO_LOGIN.password}`);
  console.log(`PINs:       ${pins.join(', ')}`);
}

await runCommand(async () => {
  const logger = createLogger({ level: 'warn' });
  const databaseUrl = getDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl, logger);
  const pool = await connectPool(databaseUrl, logger);
  await runMigrations(databaseUrl, logger);
  await seedKitchen(pool, DEMO_LOGIN, buildDemoKitchen);

  const app = createApp({
    pool,
    logger,
    publicUrl,
    // After a restart the app gets a new access token with its refresh token.
    jwtSecret: createRandomToken(),
    mailer: printingMailer,
    receiptVerifier: fakeReceiptVerifier,
  });
  // Without a host the server listens on every interface, so that a phone can reach it.
  await runServer({ app, pool, logger, port, onListening: printTestLogin });
});

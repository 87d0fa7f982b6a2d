import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import request from 'supertest';
import { createApp } from '../../backend/src/app.js';
import { createLogger } from '../../backend/src/logger.js';
import { createSmtpMailer } from '../../backend/src/mail/smtpMailer.js';
import { DEFAULT_RATE_LIMITS } from '../../backend/src/middlewares/rateLimiters.js';
import { fakeReceiptVerifier } from '../../dev/backend/fakeReceiptVerifier.js';
import { createTestDatabase } from './testDatabase.js';
import { startTestMailServer } from './testMailServer.js';

export const TEST_PASSWORD = 'correct horse battery';
export const TEST_JWT_SECRET = 'test-secret-with-at-least-32-characters';
export const TEST_MAIL_FROM = 'no-reply@apronlog.test';

const NO_RATE_LIMITS = Object.fromEntries(
  Object.keys(DEFAULT_RATE_LIMITS).map((name) => [name, Number.MAX_SAFE_INTEGER]),
);

export function createUniqueEmail() {
  return `owner-${randomUUID()}@example.test`;
}

/** Registers with the API at `server.url`. Returns the login body plus `email` and `password`. */
export async function registerAccount(server, fields) {
  const input = { email: createUniqueEmail(), password: TEST_PASSWORD, ...fields };
  const { body } = await request(server.url).post('/auth/register').send(input).expect(201);
  return { ...input, ...body };
}

/**
 * Starts the API in this process, with its own database and SMTP server, the fake receipt verifier
 * and no rate limits. `appOptions` override the arguments of `createApp`.
 */
export async function startTestServer({ port = 0, ...appOptions } = {}) {
  const database = await createTestDatabase();
  const mailServer = await startTestMailServer();
  const httpServer = createServer().listen(port, '127.0.0.1');
  await once(httpServer, 'listening');
  const url = `http://127.0.0.1:${httpServer.address().port}`;

  const app = createApp({
    pool: database.pool,
    mailer: createSmtpMailer({ smtpUrl: mailServer.smtpUrl, mailFrom: TEST_MAIL_FROM }),
    logger: createLogger({ level: 'silent' }),
    jwtSecret: TEST_JWT_SECRET,
    publicUrl: url,
    rateLimits: NO_RATE_LIMITS,
    receiptVerifier: fakeReceiptVerifier,
    ...appOptions,
  });
  httpServer.on('request', app);

  async function stopServer() {
    httpServer.close().closeAllConnections();
    await Promise.all([mailServer.stop(), database.drop()]);
  }

  return { url, database, pool: database.pool, mailServer, stop: stopServer };
}

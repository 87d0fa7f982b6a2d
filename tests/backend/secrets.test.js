import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import request from 'supertest';
import { createLogger } from '../../backend/src/logger.js';
import {
  createUniqueEmail,
  registerAccount,
  startTestServer,
  TEST_PASSWORD,
} from '../support/testServer.js';
import {
  createApiClient,
  postJson,
  refreshSession,
  requestSignInMail,
} from './support/apiClient.js';
import { dumpTables } from './support/dumpTables.js';

const logLines = [];
const logger = createLogger({ destination: { write: (line) => logLines.push(line) } });
const server = await startTestServer({ logger });
after(server.stop);

/** Sends each kind of secret in a body, a header, a query or a path, and returns the secrets. */
async function sendSecrets() {
  const account = await registerAccount(server);
  const confirmationMail = await server.mailServer.waitForMail(account.email, 'confirm-email');
  const signInMail = await requestSignInMail(server, account);
  await createApiClient(server, account).pullPage().expect(200);
  await refreshSession(server, account).expect(200);
  await request(server.url)
    .post('/auth/login')
    .type('json')
    .send(`{"password":${account.password}`)
    .expect(400);
  for (const { link } of [confirmationMail, signInMail]) {
    await request(server.url)
      .get(link.pathname + link.search)
      .set('Referer', link.href)
      .expect(200);
    await request(server.url)
      .get(link.pathname + encodeURIComponent(link.search))
      .expect(404);
  }
  const { password, accessToken, refreshToken } = account;
  return [password, accessToken, refreshToken, confirmationMail.token, signInMail.token];
}

function findSubstrings(text, candidates) {
  return candidates.filter((candidate) => text.includes(candidate));
}

test("the log has a request's method, path, address and status", async () => {
  await request(server.url).get('/health?a=1');
  const { req, res } = JSON.parse(logLines.at(-1));
  assert.deepEqual(
    { ...req, ...res },
    { method: 'GET', path: '/health', ip: '127.0.0.1', statusCode: 200 },
  );
});

test('the log has no password or token', async () => {
  const secrets = await sendSecrets();
  assert.deepEqual(findSubstrings(logLines.join(), secrets), []);
});

test('the database has no password or token', async () => {
  const secrets = await sendSecrets();
  assert.deepEqual(findSubstrings(await dumpTables(server.pool), secrets), []);
});

test('the log names a failed constraint without the password hash in its row', async () => {
  const email = createUniqueEmail();
  await server.pool.query(
    `ALTER TABLE users ADD CONSTRAINT test_check CHECK (email <> '${email}')`,
  );
  await postJson(server, '/auth/register', { email, password: TEST_PASSWORD }).expect(500);
  assert.deepEqual(findSubstrings(logLines.at(-1), ['test_check', '$2b$', email]), ['test_check']);
});

test('the log names an SMTP rejection without the link that it quotes', async () => {
  const email = createUniqueEmail();
  server.mailServer.rejectMailTo(email);
  await postJson(server, '/auth/magic-link', { email }).expect(503);
  const { token } = await server.mailServer.waitForMail(email, 'sign-in');
  assert.deepEqual(findSubstrings(logLines.at(-1), ['failed with 450', token]), [
    'failed with 450',
  ]);
});

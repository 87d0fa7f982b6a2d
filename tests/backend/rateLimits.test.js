import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { createUniqueEmail, registerAccount, startTestServer } from '../support/testServer.js';
import {
  assertError,
  postJson,
  refreshSession,
  registerApiClient,
  signInWithPassword,
} from './support/apiClient.js';

async function collectStatuses(requestCount, sendRequest) {
  const statuses = new Set();
  for (let index = 0; index < requestCount; index += 1) statuses.add((await sendRequest()).status);
  return [...statuses];
}

function failLogin(server, email = createUniqueEmail()) {
  return signInWithPassword(server, { email, password: 'wrong' });
}

function requestLink(server, email = createUniqueEmail()) {
  return postJson(server, '/auth/magic-link', { email });
}

describe('the default limits', async () => {
  const server = await startTestServer({ rateLimits: {} });
  after(server.stop);

  test('refuse even the right password after 10 failed logins', async () => {
    const account = await registerAccount(server);
    await collectStatuses(10, () => failLogin(server, account.email.toUpperCase()).expect(401));
    assertError(await signInWithPassword(server, account), 429, 'rate_limited');
  });

  test('still send a sign-in link after 10 failed logins', async () => {
    const { email } = await registerAccount(server);
    await collectStatuses(10, () => failLogin(server, email));
    assert.equal((await requestLink(server, email)).status, 202);
  });

  test('do not count successful logins', async () => {
    const account = await registerAccount(server);
    assert.deepEqual(await collectStatuses(11, () => signInWithPassword(server, account)), [200]);
  });

  test('refuse a sixth mail to one email, and say when to retry', async () => {
    const email = createUniqueEmail();
    await collectStatuses(5, () => requestLink(server, email).expect(202));
    const response = await requestLink(server, email).expect(429);
    assert.match(response.headers['retry-after'], /^\d+$/);
  });

  test('do not count a mail that was not sent', async () => {
    const email = createUniqueEmail();
    server.mailServer.rejectMailTo(email);
    assert.deepEqual(await collectStatuses(6, () => requestLink(server, email)), [503]);
  });

  test('allow 40 registrations from one address', async () => {
    const accounts = await Promise.all(Array.from({ length: 40 }, () => registerAccount(server)));
    assert.equal(new Set(accounts.map(({ kitchenId }) => kitchenId)).size, 40);
  });
});

describe('a limit of 1', () => {
  async function startLimitedServer(testContext, limitName, trustedProxyCount) {
    const server = await startTestServer({ rateLimits: { [limitName]: 1 }, trustedProxyCount });
    testContext.after(server.stop);
    return server;
  }

  for (const [limitName, sendRequest] of [
    ['failedLoginsPerAddress', failLogin],
    ['mailsPerAddress', requestLink],
    ['anonymousRequestsPerAddress', (server) => refreshSession(server, { refreshToken: 'a' })],
  ]) {
    test(`for ${limitName} refuses a second request, despite a forged address`, async (testContext) => {
      const server = await startLimitedServer(testContext, limitName);
      await sendRequest(server);
      assertError(
        await sendRequest(server).set('X-Forwarded-For', '192.0.2.1'),
        429,
        'rate_limited',
      );
    });
  }

  test('counts each client of a trusted proxy separately', async (testContext) => {
    const server = await startLimitedServer(testContext, 'failedLoginsPerAddress', 1);
    await failLogin(server).set('X-Forwarded-For', '192.0.2.1');
    const response = await failLogin(server).set('X-Forwarded-For', '192.0.2.2');
    assertError(response, 401, 'invalid_credentials');
  });

  test('for requestsPerKitchen refuses only the kitchen that exceeds it', async (testContext) => {
    const server = await startLimitedServer(testContext, 'requestsPerKitchen');
    const clients = [await registerApiClient(server), await registerApiClient(server)];
    await clients[0].pullPage();
    const responses = await Promise.all(clients.map((api) => api.pullPage()));
    assert.deepEqual(
      responses.map(({ status }) => status),
      [429, 200],
    );
  });
});

import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import request from 'supertest';
import { createSmtpMailer } from '../../backend/src/mail/smtpMailer.js';
import { createUniqueEmail, startTestServer, TEST_MAIL_FROM } from '../support/testServer.js';
import {
  assertError,
  createApiClient,
  getIds,
  postJson,
  setUpKitchen,
} from './support/apiClient.js';
import { startApiProcess, waitUntil } from './support/childProcess.js';
import { startTcpServer } from './support/tcpServer.js';

const server = await startTestServer();
// Inserting a write with the note 'pause' waits for advisory lock 1, which a test can hold.
await server.pool.query(`
  CREATE FUNCTION pause_insert() RETURNS trigger LANGUAGE plpgsql AS
    'BEGIN PERFORM pg_advisory_xact_lock(1); RETURN NEW; END';
  CREATE TRIGGER pause_insert BEFORE INSERT ON record_versions
  FOR EACH ROW WHEN (NEW.payload ->> 'note' = 'pause') EXECUTE FUNCTION pause_insert()`);
after(server.stop);

const FROM_PAUSED_CONNECTION = `
  FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'advisory'`;

/** Runs `injectFault(apiProcess)` when the production entry has inserted half of a batch. */
async function pushWithFault(testContext, injectFault) {
  const apiProcess = await startApiProcess(testContext, server);
  const { account, api, buildReading, buildReadings } = await setUpKitchen(apiProcess);
  const cursor = await api.getCursor();
  const writes = [...buildReadings(50), buildReading({ note: 'pause' }), ...buildReadings(50)];

  const lockClient = await server.pool.connect();
  await lockClient.query('SELECT pg_advisory_lock(1)');
  const push = Promise.allSettled([api.pushBatch(writes)]);
  try {
    await waitUntil(
      async () => (await server.pool.query(`SELECT ${FROM_PAUSED_CONNECTION}`)).rowCount > 0,
    );
    await injectFault(apiProcess);
  } finally {
    lockClient.release(true);
  }
  const [{ value: response }] = await push;

  const otherProcessApi = createApiClient(server, account);
  const pullStoredIds = async () => getIds(await otherProcessApi.pullAllWrites(cursor));
  return { apiProcess, api, otherProcessApi, writes, response, pullStoredIds };
}

describe('SIGTERM during a batch', () => {
  async function requestShutdown(apiProcess) {
    apiProcess.sendSignal('SIGTERM');
    await apiProcess.waitForOutput(/shutting down/);
  }

  test('lets the batch finish', async (testContext) => {
    const { response, writes, pullStoredIds } = await pushWithFault(testContext, requestShutdown);
    assert.deepEqual([response.status, await pullStoredIds()], [200, getIds(writes)]);
  });

  test('ends the process with exit code 0', async (testContext) => {
    const { apiProcess } = await pushWithFault(testContext, requestShutdown);
    assert.equal((await apiProcess.exit).exitCode, 0);
  });
});

describe('SIGKILL during a batch', () => {
  async function killProcess(apiProcess) {
    apiProcess.sendSignal('SIGKILL');
    await apiProcess.exit;
  }

  test('stores none of it', async (testContext) => {
    const { otherProcessApi, pullStoredIds } = await pushWithFault(testContext, killProcess);
    // An empty push waits for the row lock of the orphaned transaction.
    await otherProcessApi.pushBatch([]);
    assert.deepEqual(await pullStoredIds(), []);
  });

  test('lets a retry on another process store it once', async (testContext) => {
    const { otherProcessApi, writes, pullStoredIds } = await pushWithFault(
      testContext,
      killProcess,
    );
    await otherProcessApi.pushAllWrites(writes);
    assert.deepEqual(await pullStoredIds(), getIds(writes));
  });
});

describe('a dropped database connection', () => {
  const dropConnection = () =>
    server.pool.query(`SELECT pg_terminate_backend(pid, 5000) ${FROM_PAUSED_CONNECTION}`);

  test('fails its batch with an error that the app retries', async (testContext) => {
    const { response } = await pushWithFault(testContext, dropConnection);
    assertError(response, 500, 'internal_error');
  });

  test('lets a retry on the same process store the batch once', async (testContext) => {
    const { api, writes, pullStoredIds } = await pushWithFault(testContext, dropConnection);
    await api.pushAllWrites(writes);
    assert.deepEqual(await pullStoredIds(), getIds(writes));
  });

  test('is replaced when it was idle', async (testContext) => {
    const apiProcess = await startApiProcess(testContext, server);
    const { api } = await setUpKitchen(apiProcess);
    await server.database.terminateConnections();
    await apiProcess.waitForOutput(/connection lost/);
    assert.equal((await api.pullPage()).status, 200);
  });
});

test('two processes that receive the same writes at once store them once', async (testContext) => {
  const { account, api, setupWrites, buildReadings } = await setUpKitchen(server);
  const writes = buildReadings(400);
  const processes = await Promise.all([
    startApiProcess(testContext, server),
    startApiProcess(testContext, server),
  ]);

  await Promise.all(
    processes.map((apiProcess) => createApiClient(apiProcess, account).pushAllWrites(writes, 20)),
  );

  assert.deepEqual(getIds(await api.pullAllWrites()), getIds([...setupWrites, ...writes]));
});

test('GET /health fails when the database does not answer', async (testContext) => {
  const { url, database, stop } = await startTestServer();
  testContext.after(stop);
  await database.refuseConnections();
  assertError(await request(url).get('/health'), 503, 'database_unavailable');
});

test('a link request fails when the SMTP server never greets', async (testContext) => {
  const host = await startTcpServer(testContext, () => {});
  const mailer = createSmtpMailer({ smtpUrl: `smtp://${host}`, mailFrom: TEST_MAIL_FROM });
  const isolatedServer = await startTestServer({ mailer });
  testContext.after(isolatedServer.stop);
  const response = await postJson(isolatedServer, '/auth/magic-link', {
    email: createUniqueEmail(),
  });
  assertError(response, 503, 'mail_unavailable');
});

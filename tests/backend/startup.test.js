import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import request from 'supertest';
import { parseConfig } from '../../backend/src/config.js';
import { createTestDatabase } from '../support/testDatabase.js';
import { createUniqueEmail, startTestServer } from '../support/testServer.js';
import { assertError, registerApiClient, requestSignInMail } from './support/apiClient.js';
import { buildSettings, spawnScript, startApiProcess } from './support/childProcess.js';
import { startTcpServer } from './support/tcpServer.js';

const server = await startTestServer();
const validSettings = buildSettings(server);
after(server.stop);

function runEntry(testContext, settings) {
  return spawnScript(testContext, 'backend/src/index.js', settings).exit;
}

describe('parseConfig', () => {
  for (const [name, value, expectedMessage] of [
    [
      'DATABASE_URL',
      'mysql://root:secret@db.test',
      'must be a URL that starts with postgres:// or postgresql://',
    ],
    ['JWT_SECRET', ' ', 'is required'],
    ['JWT_SECRET', 'secret', 'length must be at least 32 characters long'],
    ['SMTP_URL', 'mail.test:25', 'must be a URL that starts with smtp:// or smtps://'],
    ['MAIL_FROM', 'Apronlog', 'must contain an email address'],
    ['PUBLIC_URL', 'apronlog.test', 'must be a URL that starts with https:// or http://'],
    ['PUBLIC_URL', 'https://apronlog.test/?a', 'must not have a query string or a fragment'],
    ['PORT', '70000', 'must be a valid port'],
    ['TRUST_PROXY', 'true', 'must be a number'],
  ]) {
    test(`refuses ${name}="${value}"`, () => {
      const settings = { ...validSettings, [name]: value };
      assert.throws(() => parseConfig(settings), { message: `${name} ${expectedMessage}` });
    });
  }

  test('listens on loopback and trusts no proxy by default', () => {
    const { host, trustedProxyCount } = parseConfig(validSettings);
    assert.deepEqual([host, trustedProxyCount], ['127.0.0.1', 0]);
  });
});

describe('the production entry', () => {
  test('names every missing setting and fails', async (testContext) => {
    const names = ['DATABASE_URL', 'JWT_SECRET', 'SMTP_URL', 'MAIL_FROM', 'PUBLIC_URL'];
    const stderr = names.map((name) => `${name} is required\n`).join('');
    assert.deepEqual(await runEntry(testContext, {}), { exitCode: 1, stdout: '', stderr });
  });

  test('reports an unreachable database in one line, without its password', async (testContext) => {
    const host = await startTcpServer(testContext, (socket) => socket.end());
    const settings = { ...validSettings, DATABASE_URL: `postgres://user:secret@${host}/apronlog` };
    assert.deepEqual(await runEntry(testContext, settings), {
      exitCode: 1,
      stdout: '',
      stderr: `Cannot connect to PostgreSQL at DATABASE_URL (${host}): Connection terminated unexpectedly\n`,
    });
  });

  test('reports a port that is in use', async (testContext) => {
    const { stderr } = await runEntry(testContext, {
      ...validSettings,
      PORT: new URL(server.url).port,
    });
    assert.match(stderr, /^Cannot listen on PORT \d+: .*EADDRINUSE.*\n$/);
  });

  test('has no purchase route', async (testContext) => {
    const api = await registerApiClient(await startApiProcess(testContext, server));
    assertError(await api.purchasePlan('pro'), 404, 'not_found');
  });

  test('keeps the path of PUBLIC_URL in a link', async (testContext) => {
    const apiProcess = await startApiProcess(testContext, server);
    const { link } = await requestSignInMail(apiProcess, { email: createUniqueEmail() });
    assert.equal(link.origin + link.pathname, 'https://apronlog.test/api/links/sign-in');
  });

  test('starts twice at once on an empty database', async (testContext) => {
    const database = await createTestDatabase({ isMigrated: false });
    testContext.after(database.drop);
    async function startAndGetHealth() {
      const { url } = await startApiProcess(testContext, { ...server, database });
      return (await request(url).get('/health')).status;
    }
    assert.deepEqual(await Promise.all([startAndGetHealth(), startAndGetHealth()]), [200, 200]);
  });
});

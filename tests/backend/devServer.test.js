import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { printingMailer } from '../../dev/backend/printingMailer.js';
import { seedKitchen } from '../../dev/backend/seedKitchen.js';
import { DEMO_LOGIN } from '../../dev/demo/demoLogin.js';
import { createTestKitchen } from '../support/testKitchen.js';
import { createUniqueEmail, startTestServer, TEST_PASSWORD } from '../support/testServer.js';
import {
  assertError,
  createApiClient,
  createPdf,
  getFileKey,
  signInWithLink,
  signInWithPassword,
} from './support/apiClient.js';
import { spawnScript } from './support/childProcess.js';

const server = await startTestServer();
after(server.stop);

describe('seedKitchen', () => {
  const bytes = createPdf();

  function buildKitchen({ kitchenId, ownerUserId }) {
    return { writes: createTestKitchen({ kitchenId, ownerUserId }).writes, files: [{ bytes }] };
  }

  function createLogin() {
    return { email: createUniqueEmail(), password: TEST_PASSWORD };
  }

  async function seedAndSignIn(login = createLogin()) {
    await seedKitchen(server.pool, login, buildKitchen);
    return createApiClient(server, (await signInWithPassword(server, login)).body);
  }

  test('creates the kitchen on Pro', async () => {
    const api = await seedAndSignIn();
    assert.equal(await api.getPlan(), 'pro');
  });

  test('stores the files', async () => {
    const api = await seedAndSignIn();
    assert.deepEqual((await api.downloadFile(getFileKey(bytes))).body, bytes);
  });

  test('stores the writes once when it runs twice', async () => {
    const login = createLogin();
    await seedAndSignIn(login);
    const api = await seedAndSignIn(login);
    assert.deepEqual(
      (await api.pullAllWrites()).map(({ table }) => table),
      ['kitchens', 'staff'],
    );
  });

  test('creates a password that survives a sign-in by link', async () => {
    const login = createLogin();
    await seedAndSignIn(login);
    await signInWithLink(server, login);
    assert.equal((await signInWithPassword(server, login)).status, 200);
  });

  test('leaves no account when a write is rejected', async () => {
    const login = createLogin();
    const seeding = seedKitchen(server.pool, login, () => buildKitchen({}));
    await assert.rejects(seeding, /kitchens was rejected: unknown_staff/);
    assertError(await signInWithPassword(server, login), 401, 'invalid_credentials');
  });
});

test('printingMailer prints a sign-in link for the browser', async (testContext) => {
  const { mock } = testContext.mock.method(console, 'log', () => {});
  await printingMailer.sendMail({
    text: 'Open http://api.test/links/sign-in?token=abc&language=en',
  });
  assert.match(mock.calls[0].arguments[0], /http:\/\/localhost:8081\/sign-in\?token=abc$/);
});

test('the dev entry accepts the test login', async (testContext) => {
  const env = { DATABASE_URL: server.database.databaseUrl, PORT: '0' };
  const script = spawnScript(testContext, 'dev/backend/index.js', env);
  const [url] = await script.waitForOutput(/http:\/\/localhost:\d+/);
  assert.equal((await signInWithPassword({ url }, DEMO_LOGIN)).status, 200);
});

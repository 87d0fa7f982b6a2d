import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { registerAccount, startTestServer } from '../support/testServer.js';
import {
  assertError,
  createApiClient,
  createPdf,
  redeemLink,
  refreshSession,
  requestSignInMail,
  setUpKitchen,
  signInWithLink,
  signInWithPassword,
  submitConfirmation,
} from './support/apiClient.js';
import { dumpTables } from './support/dumpTables.js';

const NEW_PASSWORD = 'a new password';

const server = await startTestServer();
after(server.stop);

describe('PUT /account/password', async () => {
  const account = await registerAccount(server);
  const { body: otherSession } = await signInWithPassword(server, account);
  const signInMail = await requestSignInMail(server, account);
  const { body: newSession } = await createApiClient(server, account).changePassword(NEW_PASSWORD);

  test('makes the new password work', async () => {
    const response = await signInWithPassword(server, { ...account, password: NEW_PASSWORD });
    assert.equal(response.status, 200);
  });

  test('revokes the old password', async () => {
    assertError(await signInWithPassword(server, account), 401, 'invalid_credentials');
  });

  test("revokes another device's refresh token", async () => {
    assertError(await refreshSession(server, otherSession), 401, 'invalid_token');
  });

  test("revokes another device's access token", async () => {
    assertError(await createApiClient(server, otherSession).pullPage(), 401, 'invalid_token');
  });

  test('revokes an unused sign-in link', async () => {
    assertError(await redeemLink(server, signInMail), 401, 'invalid_link');
  });

  test('keeps the confirmation link', async () => {
    const response = await submitConfirmation(server, { ...account, password: NEW_PASSWORD });
    assert.equal(response.status, 200);
  });

  test('returns a session for the same kitchen', async () => {
    assert.equal((await refreshSession(server, newSession)).body.kitchenId, account.kitchenId);
  });

  test('refuses a short password', async () => {
    const response = await createApiClient(server, newSession).changePassword('short');
    assertError(response, 400, 'invalid_request');
  });

  test('resets a forgotten password after a sign-in by link', async () => {
    const { email } = await registerAccount(server);
    const session = await signInWithLink(server, { email });
    await createApiClient(server, session).changePassword(NEW_PASSWORD);
    assert.equal((await signInWithPassword(server, { email, password: NEW_PASSWORD })).status, 200);
  });
});

describe('DELETE /account', async () => {
  const { account, api } = await setUpKitchen(server);
  await api.uploadFile(createPdf()).expect(201);
  await api.deleteAccount().expect(204);

  test('leaves no row of the account in any table', async () => {
    const dump = await dumpTables(server.pool);
    const keys = [account.email, account.userId, account.kitchenId];
    assert.deepEqual(
      keys.filter((key) => dump.includes(key)),
      [],
    );
  });

  test('revokes the access token', async () => {
    assertError(await api.pushBatch([]), 401, 'invalid_token');
  });

  test('frees the email for a new, empty kitchen', async () => {
    const newAccount = await registerAccount(server, { email: account.email });
    assert.deepEqual(await createApiClient(server, newAccount).pullAllWrites(), []);
  });
});

describe('a refreshed session', () => {
  async function createRefreshedClient(signInAge) {
    const account = await registerAccount(server);
    await server.pool.query(
      'UPDATE refresh_tokens SET signed_in_at = signed_in_at - $2::interval WHERE user_id = $1',
      [account.userId, signInAge],
    );
    return createApiClient(server, (await refreshSession(server, account)).body);
  }

  test('can change the password 14 minutes after the sign-in', async () => {
    const api = await createRefreshedClient('14 minutes');
    assert.equal((await api.changePassword(NEW_PASSWORD)).status, 200);
  });

  test('cannot change the password 16 minutes after the sign-in', async () => {
    const api = await createRefreshedClient('16 minutes');
    assertError(await api.changePassword(NEW_PASSWORD), 403, 'recent_sign_in_required');
  });

  test('cannot delete the account 16 minutes after the sign-in', async () => {
    const api = await createRefreshedClient('16 minutes');
    assertError(await api.deleteAccount(), 403, 'recent_sign_in_required');
  });
});

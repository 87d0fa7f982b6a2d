import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import jwt from 'jsonwebtoken';
import request from 'supertest';
import { createLogger } from '../../backend/src/logger.js';
import { scheduleTokenCleanup } from '../../backend/src/tasks/tokenCleanup.js';
import { registerAccount, startTestServer, TEST_JWT_SECRET } from '../support/testServer.js';
import {
  assertError,
  createApiClient,
  postJson,
  refreshSession,
  signInWithPassword,
} from './support/apiClient.js';

const server = await startTestServer();
after(server.stop);

function backdateRefreshTokens({ userId }, interval) {
  return server.pool.query(
    'UPDATE refresh_tokens SET expires_at = expires_at - $2::interval WHERE user_id = $1',
    [userId, interval],
  );
}

describe('access token', () => {
  test('lasts 15 minutes', async () => {
    const { iat, exp } = jwt.decode((await registerAccount(server)).accessToken);
    assert.equal(exp - iat, 15 * 60);
  });

  for (const [description, signClaims] of [
    ['expired', (claims) => jwt.sign({ ...claims, exp: claims.iat - 1 }, TEST_JWT_SECRET)],
    ['signed with another secret', (claims) => jwt.sign(claims, 'another secret')],
    ['unsigned', (claims) => jwt.sign(claims, null, { algorithm: 'none' })],
  ]) {
    test(`is refused when ${description}`, async () => {
      const claims = jwt.decode((await registerAccount(server)).accessToken);
      const api = createApiClient(server, { accessToken: signClaims(claims) });
      assertError(await api.pullPage(), 401, 'invalid_token');
    });
  }

  for (const [method, path] of [
    ['get', '/sync'],
    ['post', '/sync'],
    ['post', '/files'],
    ['get', '/files/key'],
    ['put', '/account/password'],
    ['delete', '/account'],
    ['post', '/billing/purchases'],
  ]) {
    test(`is required by ${method.toUpperCase()} ${path}`, async () => {
      assertError(await request(server.url)[method](path), 401, 'invalid_token');
    });
  }
});

describe('POST /auth/refresh', () => {
  test('returns a working access token', async () => {
    const { body } = await refreshSession(server, await registerAccount(server));
    assert.equal((await createApiClient(server, body).pullPage()).status, 200);
  });

  test('does not rotate the refresh token', async () => {
    const account = await registerAccount(server);
    await refreshSession(server, account);
    assert.equal((await refreshSession(server, account)).body.refreshToken, account.refreshToken);
  });

  test('refuses a token that was unused for 90 days', async () => {
    const account = await registerAccount(server);
    await backdateRefreshTokens(account, '90 days');
    assertError(await refreshSession(server, account), 401, 'invalid_token');
  });

  test('counts the 90 days from the last use', async () => {
    const account = await registerAccount(server);
    await backdateRefreshTokens(account, '89 days');
    await refreshSession(server, account);
    await backdateRefreshTokens(account, '89 days');
    assert.equal((await refreshSession(server, account)).status, 200);
  });
});

describe('POST /auth/logout', () => {
  const endSession = ({ refreshToken }) => postJson(server, '/auth/logout', { refreshToken });

  test('revokes the refresh token', async () => {
    const account = await registerAccount(server);
    await endSession(account).expect(204);
    assertError(await refreshSession(server, account), 401, 'invalid_token');
  });

  test('leaves another device signed in', async () => {
    const account = await registerAccount(server);
    await endSession((await signInWithPassword(server, account)).body);
    assert.equal((await refreshSession(server, account)).status, 200);
  });

  test('succeeds for an unknown token', async () => {
    assert.equal((await endSession({ refreshToken: 'unknown' })).status, 204);
  });
});

describe('token cleanup', () => {
  for (const [table, column, field] of [
    ['refresh_tokens', 'user_id', 'userId'],
    ['magic_links', 'email', 'email'],
  ]) {
    test(`deletes only the expired rows of ${table}`, async (testContext) => {
      const expiredKey = (await registerAccount(server))[field];
      const validKey = (await registerAccount(server))[field];
      const { pool } = server;
      await pool.query(`UPDATE ${table} SET expires_at = now() WHERE ${column} = $1`, [expiredKey]);
      const task = scheduleTokenCleanup({ pool, logger: createLogger({ level: 'silent' }) });
      testContext.after(() => task.destroy());

      await task.execute();

      const sql = `SELECT ${column} AS key FROM ${table} WHERE ${column} IN ($1, $2)`;
      assert.deepEqual((await pool.query(sql, [expiredKey, validKey])).rows, [{ key: validKey }]);
    });
  }
});

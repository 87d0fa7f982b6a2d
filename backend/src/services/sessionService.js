import { runInTransaction } from '../database/pool.js';
import { AuthenticationError } from '../errors/httpErrors.js';
import * as kitchenRepository from '../repositories/kitchenRepository.js';
import * as refreshTokenRepository from '../repositories/refreshTokenRepository.js';
import { createRandomToken, hashToken, signAccessToken } from './tokens.js';

function buildLoginBody(jwtKey, session, refreshToken) {
  const { userId, kitchenId } = session;
  return { accessToken: signAccessToken(jwtKey, session), refreshToken, userId, kitchenId };
}

/**
 * Returns a login body. Pass the `tokenVersion` that was read with the credentials, so that a
 * concurrent revocation also covers this session.
 */
export async function startSession(database, jwtKey, { userId, kitchenId, tokenVersion }) {
  const session = { userId, kitchenId, tokenVersion, signedInAt: new Date() };
  const refreshToken = createRandomToken();
  await refreshTokenRepository.insertRefreshToken(database, hashToken(refreshToken), session);
  return buildLoginBody(jwtKey, session, refreshToken);
}

/** The refresh token is not rotated, so a lost response never signs a kitchen out. */
export async function refreshSession({ pool, jwtKey }, refreshToken) {
  const session = await refreshTokenRepository.extendRefreshToken(pool, hashToken(refreshToken));
  if (!session) {
    throw new AuthenticationError('invalid_token', 'refreshToken is unknown, revoked or expired');
  }
  return buildLoginBody(jwtKey, session, refreshToken);
}

export async function endSession(pool, refreshToken) {
  await refreshTokenRepository.deleteRefreshToken(pool, hashToken(refreshToken));
}

function assertSessionActive({ kitchenId, tokenVersion }, kitchen) {
  if (!kitchen) throw new AuthenticationError('invalid_token', `kitchen ${kitchenId} was deleted`);
  if (kitchen.tokenVersion !== tokenVersion) {
    throw new AuthenticationError('invalid_token', 'accessToken is revoked');
  }
}

/** Returns the kitchen of `session`, or throws when the session is revoked. */
export async function getSessionKitchen(pool, session) {
  const kitchen = await kitchenRepository.findKitchen(pool, session.kitchenId);
  assertSessionActive(session, kitchen);
  return kitchen;
}

/** Like `getSessionKitchen`, and runs `callback(client, kitchen)` under the kitchen's row lock. */
export function runInKitchenTransaction(pool, session, callback) {
  return runInTransaction(pool, async (client) => {
    const kitchen = await kitchenRepository.lockKitchen(client, session.kitchenId);
    assertSessionActive(session, kitchen);
    return callback(client, kitchen);
  });
}

// A session is `{ userId, kitchenId, tokenVersion, signedInAt }`. `signedInAt` is the Date of the
// sign-in by password or link, and a refresh does not renew it.

import { createHash, randomBytes } from 'node:crypto';
import jwt from 'jsonwebtoken';
import { AuthenticationError } from '../errors/httpErrors.js';

const ACCESS_TOKEN_LIFETIME = '15m';
const RANDOM_TOKEN_BYTES = 32;

/** Hexadecimal, because mail clients leave a trailing "-" or "_" out of a link. */
export function createRandomToken() {
  return randomBytes(RANDOM_TOKEN_BYTES).toString('hex');
}

export function hashToken(token) {
  return createHash('sha256').update(token).digest();
}

export function signAccessToken(jwtKey, { userId, kitchenId, tokenVersion, signedInAt }) {
  const claims = { kitchenId, tokenVersion, auth_time: Math.floor(signedInAt.getTime() / 1000) };
  return jwt.sign(claims, jwtKey, { subject: userId, expiresIn: ACCESS_TOKEN_LIFETIME });
}

/** Returns the session in `accessToken`. Services check it against the kitchen's token version. */
export function verifyAccessToken(jwtKey, accessToken) {
  try {
    const claims = jwt.verify(accessToken, jwtKey, { algorithms: ['HS256'] });
    const { sub: userId, kitchenId, tokenVersion } = claims;
    return { userId, kitchenId, tokenVersion, signedInAt: new Date(claims.auth_time * 1000) };
  } catch (error) {
    throw new AuthenticationError('invalid_token', `accessToken is invalid: ${error.message}`);
  }
}

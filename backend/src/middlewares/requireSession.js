import { HttpError } from '../errors/httpErrors.js';
import { verifyAccessToken } from '../services/tokens.js';

const RECENT_SIGN_IN_MINUTES = 15;

/** Verifies the bearer token into `response.locals.session`. */
export function requireSession(jwtKey) {
  return (request, response, next) => {
    const accessToken = /^Bearer +(\S+)$/i.exec(request.get('Authorization') ?? '')?.[1];
    response.locals.session = verifyAccessToken(jwtKey, accessToken);
    next();
  };
}

/** A kitchen's shared device stays signed in, so its session alone does not identify the owner. */
export function requireRecentSignIn(request, response, next) {
  const { signedInAt } = response.locals.session;
  if (Date.now() - signedInAt.getTime() > RECENT_SIGN_IN_MINUTES * 60_000) {
    throw new HttpError(
      403,
      'recent_sign_in_required',
      `signedInAt must be in the last ${RECENT_SIGN_IN_MINUTES} minutes, received ${signedInAt.toISOString()}`,
    );
  }
  next();
}

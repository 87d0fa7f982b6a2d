import jwt from 'jsonwebtoken';
import { AuthenticationError } from '../errors/httpErrors.js';

/** Verifies the bearer token into `response.locals.session`: `{ userId, kitchenId }`. */
export function requireSession(jwtKey) {
  return (request, response, next) => {
    const accessToken = /^Bearer +(\S+)$/i.exec(request.get('Authorization') ?? '')?.[1];
    try {
      const claims = jwt.verify(accessToken, jwtKey, { algorithms: ['HS256'] });
      response.locals.session = { userId: claims.sub, kitchenId: claims.kitchenId };
    } catch (error) {
      throw new AuthenticationError('invalid_token', `accessToken is invalid: ${error.message}`);
    }
    next();
  };
}

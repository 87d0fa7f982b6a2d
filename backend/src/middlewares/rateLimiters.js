import { rateLimit } from 'express-rate-limit';
import { HttpError } from '../errors/httpErrors.js';

// No longer than a sign-in link lasts: whoever exhausts `mailsPerEmail` leaves its owner a valid link.
const WINDOW_MINUTES = 15;

/** Counts per window and per process. "Address" is the client's IP address. */
export const DEFAULT_RATE_LIMITS = {
  anonymousRequestsPerAddress: 3000,
  requestsPerKitchen: 30_000,
  failedLoginsPerAddress: 100,
  failedLoginsPerEmail: 10,
  mailsPerAddress: 200,
  mailsPerEmail: 5,
};

function getEmailKey(request, response) {
  return response.locals.input.email;
}

function getKitchenKey(request, response) {
  return response.locals.session.kitchenId;
}

function countOnlyStatuses(statuses) {
  return {
    skipSuccessfulRequests: true,
    requestWasSuccessful: (request, response) => !statuses.includes(response.statusCode),
  };
}

/** Builds the middlewares. Those keyed by email run after `validateRequest`. */
export function createRateLimiters(limitOverrides, logger) {
  const limits = { ...DEFAULT_RATE_LIMITS, ...limitOverrides };

  function createLimiter(name, options) {
    const message = `${name} must be <= ${limits[name]} in ${WINDOW_MINUTES} minutes`;
    return rateLimit({
      windowMs: WINDOW_MINUTES * 60_000,
      limit: limits[name],
      standardHeaders: 'draft-7',
      legacyHeaders: false,
      logger,
      handler: (request, response, next) => next(new HttpError(429, 'rate_limited', message)),
      ...options,
    });
  }

  return {
    limitAnonymousRequests: createLimiter('anonymousRequestsPerAddress'),
    limitKitchenRequests: createLimiter('requestsPerKitchen', { keyGenerator: getKitchenKey }),
    limitAddressLogins: createLimiter('failedLoginsPerAddress', countOnlyStatuses([401])),
    limitEmailLogins: createLimiter('failedLoginsPerEmail', {
      keyGenerator: getEmailKey,
      ...countOnlyStatuses([401]),
    }),
    limitMails: [
      createLimiter('mailsPerAddress'),
      createLimiter('mailsPerEmail', {
        keyGenerator: getEmailKey,
        ...countOnlyStatuses([201, 202]),
      }),
    ],
  };
}

import { createSecretKey } from 'node:crypto';
import compression from 'compression';
import cors from 'cors';
import express from 'express';
import helmet from 'helmet';
import { handleError, handleUnknownRoute } from './middlewares/handleError.js';
import { logRequests } from './middlewares/logRequests.js';
import { createRateLimiters } from './middlewares/rateLimiters.js';
import { requireSession } from './middlewares/requireSession.js';
import { createAccountRouter } from './routes/accountRoutes.js';
import { createAuthRouter } from './routes/authRoutes.js';
import { createBillingRouter } from './routes/billingRoutes.js';
import { createFileRouter } from './routes/fileRoutes.js';
import { createHealthRouter } from './routes/healthRoutes.js';
import { createLinkRouter } from './routes/linkRoutes.js';
import { createSyncRouter } from './routes/syncRoutes.js';

// The pages load nothing, and upgrading would break their form when `publicUrl` is plain HTTP.
const HELMET_OPTIONS = { contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } } };

function disableCaching(request, response, next) {
  response.set('Cache-Control', 'no-store');
  next();
}

/**
 * `mailer` is `{ sendMail({ to, subject, text, html }) }`. The optional `receiptVerifier` is
 * `{ verifyReceipt({ receipt, kitchenId }) }`, which resolves to `{ plan }`, or null to refuse.
 */
export function createApp({
  pool,
  mailer,
  logger,
  jwtSecret,
  publicUrl,
  trustedProxyCount = 0,
  fileQuotaBytes = 1024 ** 3,
  rateLimits,
  receiptVerifier,
}) {
  // With a string secret, jsonwebtoken parses the key again for every request.
  const jwtKey = createSecretKey(Buffer.from(jwtSecret));
  const rateLimiters = createRateLimiters(rateLimits, logger);
  const dependencies = {
    pool,
    mailer,
    logger,
    jwtKey,
    publicUrl,
    fileQuotaBytes,
    rateLimiters,
    receiptVerifier,
  };
  const { limitAnonymousRequests, limitKitchenRequests } = rateLimiters;
  const sessionGuards = [requireSession(jwtKey), limitKitchenRequests];

  const app = express();
  app.set('etag', false);
  app.set('trust proxy', trustedProxyCount);
  app.use(logRequests(logger), helmet(HELMET_OPTIONS), cors(), compression(), disableCaching);
  app.use('/health', createHealthRouter(dependencies));
  app.use('/auth', limitAnonymousRequests, createAuthRouter(dependencies));
  app.use('/links', limitAnonymousRequests, createLinkRouter(dependencies));
  app.use('/sync', sessionGuards, createSyncRouter(dependencies));
  app.use('/files', sessionGuards, createFileRouter(dependencies));
  app.use('/account', sessionGuards, createAccountRouter(dependencies));
  if (receiptVerifier) app.use('/billing', sessionGuards, createBillingRouter(dependencies));
  app.use(handleUnknownRoute, handleError);
  return app;
}

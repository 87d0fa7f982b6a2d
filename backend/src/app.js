import { createSecretKey } from 'node:crypto';
import compression from 'compression';
import cors from 'cors';
import express from 'express';
import helmet from 'helmet';
import { handleError, handleUnknownRoute } from './middlewares/handleError.js';
import { requireSession } from './middlewares/requireSession.js';
import { createSyncRouter } from './routes/syncRoutes.js';

export function createApp({ pool, logger, jwtSecret }) {
  // With a string secret, jsonwebtoken parses the key again for every request.
  const jwtKey = createSecretKey(Buffer.from(jwtSecret));
  const dependencies = { pool, logger, jwtKey };

  const app = express();
  app.set('etag', false);
  app.use(helmet(), cors(), compression());
  app.use('/sync', requireSession(jwtKey), createSyncRouter(dependencies));
  app.use(handleUnknownRoute, handleError(logger));
  return app;
}

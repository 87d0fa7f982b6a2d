import { pinoHttp } from 'pino-http';
import { serializeError } from '../logger.js';

// A mail client that escapes a link's "?" moves the token into the path.
const TOKEN_PATTERN = /[\w-]{32,}/g;

/** Logs one line per request, without its query string, headers or body. */
export function logRequests(logger) {
  return pinoHttp({
    logger,
    wrapSerializers: false,
    serializers: {
      req: ({ method, path, ip }) => ({ method, path: path.replace(TOKEN_PATTERN, '*'), ip }),
      res: ({ statusCode }) => ({ statusCode }),
      err: serializeError,
    },
    customLogLevel: (request, response) => (response.statusCode >= 500 ? 'error' : 'info'),
  });
}

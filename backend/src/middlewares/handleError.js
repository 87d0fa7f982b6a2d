import { HttpError, NotFoundError } from '../errors/httpErrors.js';

function convertToHttpError(error) {
  if (error instanceof HttpError) return error;
  if (error.type === 'entity.too.large') {
    return new HttpError(413, 'request_too_large', `body must be <= ${error.limit} bytes`);
  }
  // Express and its body parser mark a malformed request with a 4xx `status`.
  if (error.status >= 400 && error.status < 500) {
    return new HttpError(error.status, 'invalid_request', error.message);
  }
  return new HttpError(500, 'internal_error', 'the server failed to handle the request');
}

export function handleUnknownRoute(request) {
  throw new NotFoundError(`no route matches ${request.method} ${request.path}`);
}

export function handleError(error, request, response, next) {
  if (response.headersSent) return next(error);
  const { status, code, message } = convertToHttpError(error);
  // pino-http adds `response.err` to the request's log line.
  if (status >= 500) response.err = error;
  response.status(status).json({ error: { code, message } });
}

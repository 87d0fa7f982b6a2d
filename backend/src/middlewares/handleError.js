import { HttpError } from '../errors/httpErrors.js';

function convertToHttpError(error) {
  if (error instanceof HttpError) return error;
  // Express and its body parser mark a malformed request with a 4xx `status`.
  if (error.status === 413) {
    return new HttpError(413, 'request_too_large', `body must be <= ${error.limit} bytes`);
  }
  if (error.status >= 400 && error.status < 500) {
    return new HttpError(error.status, 'invalid_request', error.message);
  }
  return new HttpError(500, 'internal_error', 'the server failed to handle the request');
}

export function handleUnknownRoute(request) {
  throw new HttpError(404, 'not_found', `no route matches ${request.method} ${request.path}`);
}

export function handleError(logger) {
  return (error, request, response, next) => {
    if (response.headersSent) return next(error);
    const { status, code, message } = convertToHttpError(error);
    if (status >= 500) logger.error({ stack: error.stack }, 'request failed');
    response.status(status).json({ error: { code, message } });
  };
}

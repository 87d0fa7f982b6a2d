/** An error that the API reports as `{ error: { code, message } }`. The app translates `code`. */
export class HttpError extends Error {
  constructor(status, code, message) {
    super(message);
    this.status = status;
    this.code = code;
  }
}

export class InvalidRequestError extends HttpError {
  constructor(code, message) {
    super(400, code, message);
  }
}

export class AuthenticationError extends HttpError {
  constructor(code, message) {
    super(401, code, message);
  }
}

export class StateConflictError extends HttpError {
  constructor(code, message) {
    super(409, code, message);
  }
}

export class NotFoundError extends HttpError {
  constructor(message) {
    super(404, 'not_found', message);
  }
}

export class UnavailableError extends HttpError {
  constructor(code, message, cause) {
    super(503, code, message);
    this.cause = cause;
  }
}

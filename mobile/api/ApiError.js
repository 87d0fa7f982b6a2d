import { AppError } from '../errors/AppError.js';

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/** A failed request. `status` is undefined when no usable response arrived. */
export class ApiError extends AppError {
  constructor(code, message, status) {
    super(code, message);
    this.status = status;
  }
}

/** True when the server refused the request itself, so that sending it again cannot succeed. */
export function isPermanentError(error) {
  const isClientError = error.status >= 400 && error.status < 500;
  return isClientError && !RETRYABLE_CLIENT_STATUSES.includes(error.status);
}

import { pino } from 'pino';

// Other properties can hold secrets: pg puts row values in `detail` and `where`.
export function serializeError({ code, stack, cause }) {
  return { code, stack, cause: cause && serializeError(cause) };
}

/** Writes JSON lines to `destination`, by default standard output. */
export function createLogger({ level = 'info', destination } = {}) {
  return pino({ level, serializers: { err: serializeError } }, destination);
}

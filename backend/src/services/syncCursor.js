import { InvalidRequestError } from '../errors/httpErrors.js';

const CURSOR_PATTERN = /^(\d{1,9})\/([\d:.TZ-]*)$/;

/** The position before a kitchen's first write. */
export const INITIAL_POSITION = { sequence: 0, receivedAt: '' };

export function encodeCursor({ sequence, receivedAt }) {
  return Buffer.from(`${sequence}/${receivedAt}`).toString('base64url');
}

export function decodeCursor(cursor) {
  const match = CURSOR_PATTERN.exec(Buffer.from(cursor, 'base64url').toString());
  if (!match) {
    throw new InvalidRequestError('invalid_request', 'since must be a cursor from GET /sync');
  }
  return { sequence: Number(match[1]), receivedAt: match[2] };
}

import { utf8ToBytes } from '@noble/hashes/utils.js';
import { getTextError } from './text.js';

export const MIN_PASSWORD_LENGTH = 8;

// bcrypt ignores every byte after the 72nd.
const MAX_PASSWORD_BYTES = 72;
const MAX_EMAIL_LENGTH = 254;

// One unquoted ASCII mailbox, so that a mail library cannot read it as a list or a display name.
const EMAIL_PATTERN =
  /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*@([a-z\d]([a-z\d-]*[a-z\d])?\.)+[a-z][a-z\d-]*[a-z\d]$/;

/** Trims and lowercases `text`. A Turkish keyboard capitalizes i as İ, which maps back to i. */
export function normalizeEmail(text) {
  return text.trim().replaceAll('İ', 'i').toLowerCase();
}

/** Returns null, or `{ code, count? }` with 'required', 'too_long' or 'invalid_email'. */
export function getEmailError(text) {
  const lengthError = getTextError(text, { maxLength: MAX_EMAIL_LENGTH });
  if (lengthError) return lengthError;
  return EMAIL_PATTERN.test(normalizeEmail(text)) ? null : { code: 'invalid_email' };
}

/**
 * Checks a new password, which is never trimmed. Returns null, or `{ code, count? }` with
 * 'required', 'too_short' (`count` in characters) or 'too_long' (`count` in UTF-8 bytes).
 */
export function getPasswordError(text) {
  if (text === '') return { code: 'required' };
  if (utf8ToBytes(text).length > MAX_PASSWORD_BYTES) {
    return { code: 'too_long', count: MAX_PASSWORD_BYTES };
  }
  if ([...text].length < MIN_PASSWORD_LENGTH) {
    return { code: 'too_short', count: MIN_PASSWORD_LENGTH };
  }
  return null;
}

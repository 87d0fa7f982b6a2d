import { FILE_EXTENSIONS, removeUnstorableCharacters } from '@apronlog/domain';

// Reserved on some file system, or refused by java.net.URI, which parses file URIs on Android.
const RESERVED_CHARACTERS = /[\\/:*?"<>|#%^`[\]{}]/g;
const CONTROL_CHARACTERS = /[\0-\x1F\x7F-\x9F\u202A-\u202E\u2066-\u2069]/g;

// A file name holds 255 bytes, and a UTF-16 code unit takes at most 3 in UTF-8.
const MAX_STEM_LENGTH = 80;
const DEFAULT_STEM = 'Apronlog';

/** Converts user text to one path segment that ends with the extension of `mime`. Idempotent. */
export function buildSafeFileName(name, mime) {
  const suffix = `.${FILE_EXTENSIONS[mime]}`;
  const stem = (name.toLowerCase().endsWith(suffix) ? name.slice(0, -suffix.length) : name)
    .replace(RESERVED_CHARACTERS, ' ')
    .replace(CONTROL_CHARACTERS, ' ')
    .slice(0, MAX_STEM_LENGTH);
  const trimmedStem = removeUnstorableCharacters(stem)
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+|[. ]+$/g, '');
  return `${trimmedStem || DEFAULT_STEM}${suffix}`;
}

export function getStoredFileName({ fileKey, mime }) {
  return `${fileKey}.${FILE_EXTENSIONS[mime]}`;
}

import { compareValues } from './collections.js';

export const LANGUAGES = ['en', 'tr'];

/** Maximum lengths in UTF-16 code units, shared by the forms and the schemas. */
export const TEXT_LIMITS = { name: 100, line: 200, note: 1000, body: 6000 };

// PostgreSQL's jsonb refuses NUL and unpaired surrogates. With the `u` flag, the range matches only
// surrogates that are not part of a pair.
const UNSTORABLE_CHARACTERS = /[\0\uD800-\uDFFF]/gu;
const COMBINING_MARKS = /[\u0300-\u036F]/g;

export function removeUnstorableCharacters(text) {
  return text.replace(UNSTORABLE_CHARACTERS, '');
}

/** Ignores case, accents and repeated spaces, and maps İ, I, ı and i to one letter. */
export function normalizeText(text) {
  return text
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .toLowerCase()
    .replaceAll('ı', 'i')
    .replace(/[‘’]/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
}

/** True when `text` contains every word of `query`, after `normalizeText`. */
export function matchesSearch(text, query) {
  const normalizedText = normalizeText(text);
  return normalizeText(query)
    .split(' ')
    .every((term) => normalizedText.includes(term));
}

/** Returns a copy of `items` in the alphabetical order of `getText(item)`, after `normalizeText`. */
export function sortByText(items, getText) {
  return items
    .map((item) => ({ item, sortKey: normalizeText(getText(item)) }))
    .sort((first, second) => compareValues(first.sortKey, second.sortKey))
    .map(({ item }) => item);
}

/**
 * Checks the length of `text` after trimming. Returns null, or `{ code, count? }` with 'required',
 * 'too_short' or 'too_long', where `count` is the limit.
 */
export function getTextError(text, { minLength = 1, maxLength }) {
  const { length } = text.trim();
  if (length === 0 && minLength > 0) return { code: 'required' };
  if (length < minLength) return { code: 'too_short', count: minLength };
  if (length > maxLength) return { code: 'too_long', count: maxLength };
  return null;
}

import { getRecords } from '../records/queries.js';
import { getNextSortIndex } from '../records/writeBuilders.js';
import { LANGUAGES } from '../text.js';
import { buildBilingualFields, getBilingualText, getLocalizedText } from '../translations.js';

export const SAFE_METHOD_TEXT_FIELDS = ['title', 'body', 'correctiveGuidance', 'localProcedure'];

// A hyphen before a temperature is a minus sign, as in "-18°C" and "- 18 C".
const LIST_MARKER = /^(?:-(?!\s*[\d.,]+\s*(?:°|C\b))|[*•]|\d{1,2}[.)])\s+/i;

/**
 * Splits `body` into `{ point, reason }` items. A blank line or a list marker starts a point, and
 * the lines that follow it are its `reason`, which may be empty.
 */
export function parseSafetyPoints(body) {
  const blocks = [];
  let isBlockOpen = false;
  for (const line of (body ?? '').split(/\r\n?|\n/).map((text) => text.trim())) {
    if (line && isBlockOpen && !LIST_MARKER.test(line)) blocks.at(-1).push(line);
    else if (line) blocks.push([line.replace(LIST_MARKER, '')]);
    isBlockOpen = line !== '';
  }
  return blocks.map(([point, ...reasonLines]) => ({ point, reason: reasonLines.join('\n') }));
}

/** Finds the current method that a `safeMethodKey` refers to. */
export function findSafeMethodByKey(recordSet, safeMethodKey) {
  if (!safeMethodKey) return undefined;
  return getRecords(recordSet, 'safeMethods').find(({ presetKey }) => presetKey === safeMethodKey);
}

/** `section` is optional in a payload. */
export function getSafeMethodSection({ section = 'management' }) {
  return section;
}

/** True for relevant starter text that no manager has saved. */
export function isSafeMethodUnreviewed({ presetKey, reviewedAt, notRelevant }) {
  return Boolean(presetKey) && !reviewedAt && !notRelevant;
}

/** True when two method payloads display the same text in every language. */
export function haveSameText(first, second) {
  return LANGUAGES.every((language) =>
    SAFE_METHOD_TEXT_FIELDS.every(
      (field) =>
        getLocalizedText(first, field, language).trim() ===
        getLocalizedText(second, field, language).trim(),
    ),
  );
}

/** Returns the form values `{ title, body, correctiveGuidance, localProcedure }` of `method`. */
export function getSafeMethodTexts(method, language) {
  return Object.fromEntries(
    SAFE_METHOD_TEXT_FIELDS.map((field) => [field, getBilingualText(method, field, language)]),
  );
}

function buildReviewedFields(method, { texts, language, staffId, now }) {
  const allTexts = { ...getSafeMethodTexts(method, language), ...texts };
  const textsByField = Object.fromEntries(
    SAFE_METHOD_TEXT_FIELDS.map((field) => [field, allTexts[field]]),
  );
  return { ...buildBilingualFields(textsByField, language), reviewedBy: staffId, reviewedAt: now };
}

/**
 * Returns the changes for a manager's save. `input` is `{ texts?, language, staffId, now }`, where
 * `texts` holds any of the values of `getSafeMethodTexts`. Only changed text raises `version`.
 */
export function buildSafeMethodChanges(method, input) {
  const fields = buildReviewedFields(method, input);
  if (haveSameText(method, fields)) return { ...fields, version: method.version };
  // A conflicting head can have a higher version than the displayed one.
  const versionNumbers = method.meta.versions.map(({ payload }) => payload.version);
  return { ...fields, version: Math.max(...versionNumbers) + 1 };
}

/** Returns the fields of a kitchen's own method. `input` is that of a save, plus `section`. */
export function buildSafeMethodFields(recordSet, { section, ...input }) {
  return {
    ...buildReviewedFields({}, input),
    section,
    sortIndex: getNextSortIndex(getRecords(recordSet, 'safeMethods')),
    notRelevant: false,
    version: 1,
  };
}

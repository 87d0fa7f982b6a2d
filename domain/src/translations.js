// Bilingual text is `{ en, tr }` in presets and forms. In a payload it is the plain field plus
// `translations: { en: { [field]: text }, tr: { [field]: text } }`.

import { LANGUAGES } from './text.js';

export function getOtherLanguage(language) {
  return LANGUAGES.find((candidate) => candidate !== language);
}

/** Returns `payload[field]` in `language`, or as it was typed when it has no translation. */
export function getLocalizedText(payload, field, language) {
  return payload.translations?.[language]?.[field] ?? payload[field] ?? '';
}

/** Returns `payload[field]` as a form value: `language` always, the other only if it is stored. */
export function getBilingualText(payload, field, language) {
  const otherLanguage = getOtherLanguage(language);
  const otherText = payload.translations?.[otherLanguage]?.[field];
  const text = { [language]: getLocalizedText(payload, field, language) };
  return otherText ? { ...text, [otherLanguage]: otherText } : text;
}

/**
 * Converts `{ [field]: { en, tr } }` to payload fields. The plain field prefers the `language` text.
 * `translations` holds the fields that have both languages, and is null when none has.
 */
export function buildBilingualFields(textsByField, language = 'en') {
  const fields = {};
  const translations = { en: {}, tr: {} };
  for (const [field, { en = '', tr = '' }] of Object.entries(textsByField)) {
    const text = { en: en.trim(), tr: tr.trim() };
    fields[field] = text[language] || text[getOtherLanguage(language)];
    if (text.en && text.tr) {
      translations.en[field] = text.en;
      translations.tr[field] = text.tr;
    }
  }
  const hasTranslations = Object.keys(translations.en).length > 0;
  return { ...fields, translations: hasTranslations ? translations : null };
}

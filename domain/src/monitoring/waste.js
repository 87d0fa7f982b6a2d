import { buildBilingualFields } from '../translations.js';
import { translateSuggestedText } from './suggestions.js';

export const WASTE_REASON_SUGGESTIONS = [
  { en: 'Past its use-by date', tr: 'Son tüketim tarihi geçti' },
  { en: 'Gone off', tr: 'Bozuldu' },
  { en: 'Left over', tr: 'Servisten arttı' },
  { en: 'Left out too long', tr: 'Dışarıda fazla bekledi' },
  { en: 'Dropped or contaminated', tr: 'Yere düştü veya kirlendi' },
  { en: 'Burnt or made wrong', tr: 'Yandı veya yanlış hazırlandı' },
];

/** Builds `{ reason, translations }`. An unedited suggestion is stored in both languages. */
export function buildWasteReasonFields(reason, language) {
  const text = translateSuggestedText(reason, WASTE_REASON_SUGGESTIONS, language);
  return buildBilingualFields({ reason: text }, language);
}

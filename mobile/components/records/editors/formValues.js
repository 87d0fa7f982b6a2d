import { getTextError, parseTemperature, TEXT_LIMITS } from '@apronlog/domain';
import { formatTemperatureValue } from '@/i18n/formatters';

/** Returns the `TemperatureField` text of `valueC`, which may be absent. */
export function getTemperatureText(valueC, language) {
  return typeof valueC === 'number' ? formatTemperatureValue(valueC, language) : '';
}

/** Returns null for empty or invalid `text`. */
export function parseOptionalTemperature(text) {
  return parseTemperature(text).valueC ?? null;
}

export function getNoteError(text, { isOptional = false } = {}) {
  return getTextError(text, { minLength: isOptional ? 0 : 1, maxLength: TEXT_LIMITS.note });
}

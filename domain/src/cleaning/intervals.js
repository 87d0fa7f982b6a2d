import { MAX_INTERVAL_DAYS } from '../schemas/configuration.js';

export const DEFAULT_INTERVAL_DAYS = { daily: 1, weekly: 7, deep: 30 };

/**
 * Parses a typed cleaning interval. Returns `{ intervalDays }`, or `{ error: { code, count? } }`
 * with 'required', 'not_an_integer' or 'out_of_bounds', where `count` is the maximum.
 */
export function parseIntervalDays(text) {
  const numberText = text.trim();
  if (numberText === '') return { error: { code: 'required' } };
  if (!/^[+-]?\d+$/.test(numberText)) return { error: { code: 'not_an_integer' } };

  const intervalDays = Number(numberText);
  if (intervalDays < 1 || intervalDays > MAX_INTERVAL_DAYS) {
    return { error: { code: 'out_of_bounds', count: MAX_INTERVAL_DAYS } };
  }
  return { intervalDays };
}

/**
 * Parses a typed integer from 1 to `maximum`. Returns `{ value }`, or
 * `{ error: { code: 'integer_out_of_bounds', count: maximum } }`.
 */
export function parsePositiveInteger(text, maximum) {
  const value = Number(text);
  if (/^\d+$/.test(text.trim()) && value >= 1 && value <= maximum) return { value };
  return { error: { code: 'integer_out_of_bounds', count: maximum } };
}

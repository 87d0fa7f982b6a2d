export const MIN_TEMPERATURE_C = -40;
export const MAX_TEMPERATURE_C = 120;

/** A reading must be strictly on the `direction` side of `limitC`. */
export const TEMPERATURE_LIMITS = {
  fridge: { direction: 'below', limitC: 5 },
  freezer: { direction: 'below', limitC: -18 },
  hot_hold: { direction: 'above', limitC: 63 },
};

export const EQUIPMENT_KINDS = Object.keys(TEMPERATURE_LIMITS);

const MINUS_SIGNS = /[\u2010-\u2015\u2212]/g;
const FORMAT_CHARACTERS = /[\u200B-\u200F\u202A-\u202E\u2060-\u2069]/g;
const CELSIUS_SUFFIX = /(℃|[°º˚] ?c?|c)$/i;
const DECIMAL_NUMBER = /^([+-]?) *(\d*)(?:[.,](\d*))?$/;

export function isTemperatureInRange(kind, valueC) {
  const { direction, limitC } = TEMPERATURE_LIMITS[kind];
  return direction === 'below' ? valueC < limitC : valueC > limitC;
}

/** Returns typed or pasted `text` with ASCII minus signs and spaces, and no invisible characters. */
export function normalizeTemperatureText(text) {
  return text.replace(FORMAT_CHARACTERS, '').replace(MINUS_SIGNS, '-').replace(/\s+/g, ' ').trim();
}

/**
 * Parses typed or pasted `text` without rounding. Returns `{ valueC }`, or `{ errorCode }` with
 * 'empty', 'not_a_number', 'too_many_decimals' or 'out_of_bounds'.
 */
export function parseTemperature(text) {
  const numberText = normalizeTemperatureText(String(text ?? ''))
    .replace(CELSIUS_SUFFIX, '')
    .trim();

  const match = DECIMAL_NUMBER.exec(numberText);
  if (!match) return { errorCode: 'not_a_number' };
  const [, sign, integerDigits, fractionDigits = ''] = match;
  if (integerDigits === '' && fractionDigits === '') return { errorCode: 'empty' };
  if (fractionDigits.length > 1) return { errorCode: 'too_many_decimals' };

  const valueC = Number(`${sign}${integerDigits}.${fractionDigits}`);
  if (valueC < MIN_TEMPERATURE_C || valueC > MAX_TEMPERATURE_C) {
    return { errorCode: 'out_of_bounds' };
  }
  return { valueC: Object.is(valueC, -0) ? 0 : valueC };
}

import Joi from 'joi';
import { MAX_TEMPERATURE_C, MIN_TEMPERATURE_C } from '../temperature.js';
import { TEXT_LIMITS } from '../text.js';

// Ids, dates and timestamps are compared as strings, so each has exactly one accepted spelling.
const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const DATE_PATTERN = /^2\d{3}-\d{2}-\d{2}$/;
const TIMESTAMP_PATTERN = /^2\d{3}-\d{2}-\d{2}T([01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/;

function assertCalendarDate(text) {
  if (new Date(text).getUTCDate() !== Number(text.slice(8, 10))) {
    throw new RangeError('it is not a calendar date');
  }
  return text;
}

function assertTimeZone(text) {
  // Throws a RangeError for an unknown zone.
  Intl.DateTimeFormat('en', { timeZone: text });
  return text;
}

function createRequiredText(maxLength, minLength = 1) {
  return Joi.string().min(minLength).max(maxLength).pattern(/\S/, 'non-blank').required();
}

function createOptionalText(maxLength) {
  return Joi.string().max(maxLength).allow('', null);
}

export function createEnum(values) {
  return Joi.string().valid(...values);
}

export const uuid = Joi.string().pattern(UUID_PATTERN, 'lowercase UUID');
export const date = Joi.string().pattern(DATE_PATTERN, 'YYYY-MM-DD').custom(assertCalendarDate);
export const timestamp = Joi.string()
  .pattern(TIMESTAMP_PATTERN, 'YYYY-MM-DDTHH:mm:ss.sssZ')
  .custom(assertCalendarDate);
export const timeOfDay = Joi.string().pattern(/^([01]\d|2[0-3]):[0-5]\d$/, 'HH:mm');
export const timeZone = Joi.string().max(64).custom(assertTimeZone);
export const weekdays = Joi.array().items(Joi.number().integer().min(0).max(6)).unique();
export const temperature = Joi.number().min(MIN_TEMPERATURE_C).max(MAX_TEMPERATURE_C).precision(1);
export const durationMinutes = Joi.number().integer().min(1).max(1440);
export const versionNumber = Joi.number().integer().min(1);
export const code = Joi.string().max(64);
export const fileKey = Joi.string().pattern(/^[0-9a-f]{64}$/, 'SHA-256');

export const requiredName = createRequiredText(TEXT_LIMITS.name);
export const requiredLine = createRequiredText(TEXT_LIMITS.line);
export const requiredNote = createRequiredText(TEXT_LIMITS.note);
export const optionalName = createOptionalText(TEXT_LIMITS.name);
export const optionalLine = createOptionalText(TEXT_LIMITS.line);
export const optionalNote = createOptionalText(TEXT_LIMITS.note);
export const optionalBody = createOptionalText(TEXT_LIMITS.body);

export const translations = Joi.object()
  .pattern(code, Joi.object().pattern(code, optionalBody))
  .allow(null);

/** Selects the schema of a `details` field by its sibling `type`. */
export function createDetailsSchema(keysByType) {
  const cases = Object.entries(keysByType).map(([type, keys]) => ({
    is: type,
    then: Joi.object(keys),
  }));
  return Joi.alternatives().conditional('type', { switch: cases }).required();
}

import Joi from 'joi';
import { removeUnstorableCharacters } from '../text.js';
import { configurationSchemas } from './configuration.js';
import * as fields from './fields.js';
import { logSchemas } from './logs.js';

const MAX_PAYLOAD_LENGTH = 65_536;
const MAX_PAYLOAD_DEPTH = 8;
const MAX_PARENT_COUNT = 100;
const MAX_MESSAGE_LENGTH = 300;

// Unknown fields pass, so that an older release keeps the fields that a newer one wrote.
const PREFERENCES = { convert: false, allowUnknown: true };

const payloadSchemas = new Map(
  Object.entries({ ...configurationSchemas, ...logSchemas }).map(([table, schema]) => [
    table,
    schema.prefs(PREFERENCES),
  ]),
);

const envelopeSchema = Joi.object({
  id: fields.uuid.required(),
  table: fields.createEnum([...payloadSchemas.keys()]).required(),
  parentIds: Joi.array().max(MAX_PARENT_COUNT).items(fields.uuid).required(),
  staffId: fields.uuid.required(),
  createdAt: fields.timestamp.required(),
  payload: Joi.object().required(),
})
  .required()
  .label('write')
  .prefs(PREFERENCES);

function createSchemaError(message) {
  return message ? { code: 'invalid_write', message: message.slice(0, MAX_MESSAGE_LENGTH) } : null;
}

/** Returns a message for the first part of `value` that `jsonb` cannot store, or null. */
function findUnstorableValue(value, fieldName, depth) {
  if (typeof value === 'string') {
    const isStorable = removeUnstorableCharacters(value) === value;
    return isStorable ? null : `"${fieldName}" contains a NUL character or a lone surrogate`;
  }
  if (typeof value !== 'object' || value === null) return null;
  if (depth > MAX_PAYLOAD_DEPTH) return `payload depth must be <= ${MAX_PAYLOAD_DEPTH}`;
  for (const key of Object.keys(value)) {
    const message =
      findUnstorableValue(key, fieldName, depth) ?? findUnstorableValue(value[key], key, depth + 1);
    if (message) return message;
  }
  return null;
}

function getLengthMessage(payload) {
  const { length } = JSON.stringify(payload);
  if (length <= MAX_PAYLOAD_LENGTH) return null;
  return `payload JSON length must be <= ${MAX_PAYLOAD_LENGTH}, received ${length}`;
}

/** Checks `payload` against the schema of a known `table`. Returns `{ code, message }` or null. */
export function getPayloadError({ table, payload }) {
  return createSchemaError(
    findUnstorableValue(payload, 'payload', 1) ??
      payloadSchemas.get(table).validate(payload).error?.message ??
      getLengthMessage(payload),
  );
}

/** Checks any JSON value as a write. Returns `{ code, message }` or null. */
export function getWriteSchemaError(write) {
  return createSchemaError(envelopeSchema.validate(write).error?.message) ?? getPayloadError(write);
}

import express from 'express';
import { InvalidRequestError } from '../errors/httpErrors.js';

const DEFAULT_MAX_BODY_BYTES = 100 * 1024;

/** Validates `request[source]` ('body', 'query' or 'params') into `response.locals.input`. */
export function validateRequest(source, schema) {
  const sourceSchema = schema.required().label(source);
  return (request, response, next) => {
    const { value, error } = sourceSchema.validate(request[source], { stripUnknown: true });
    if (error) throw new InvalidRequestError('invalid_request', error.message);
    response.locals.input = value;
    next();
  };
}

/** Parses a JSON body of at most `maxBodyBytes`, and validates it into `response.locals.input`. */
export function validateJsonBody(schema, maxBodyBytes = DEFAULT_MAX_BODY_BYTES) {
  return [express.json({ limit: maxBodyBytes }), validateRequest('body', schema)];
}

import { InvalidRequestError } from '../errors/httpErrors.js';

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

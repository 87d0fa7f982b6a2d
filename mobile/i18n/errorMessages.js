/** Translates the `code` of an AppError, or of a rejected write's error. */
export function getErrorMessage(t, error) {
  return t([`errors.${error.code}`, 'errors.unexpected']);
}

/** Translates a field's `{ code, count? }`. A string is a message that is already translated. */
export function getValidationMessage(t, error) {
  if (typeof error === 'string') return error;
  return t(`validation.${error.code}`, { count: error.count });
}

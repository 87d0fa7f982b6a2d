import { AppError } from '../../../mobile/errors/AppError.js';

/** Returns `fake[propertyName]` and resets it, so that a `next…` property applies to one call. */
export function takeNextValue(fake, propertyName) {
  const value = fake[propertyName];
  fake[propertyName] = undefined;
  return value;
}

/** Throws an AppError, once, when `fake[propertyName]` holds its code. */
export function throwNextError(fake, propertyName = 'nextErrorCode') {
  const code = takeNextValue(fake, propertyName);
  if (code) throw new AppError(code, `${propertyName} is "${code}"`);
}

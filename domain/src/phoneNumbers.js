const SEPARATORS = /[\s()./\u2010-\u2015\u202A-\u202E-]/g;

/** Returns the dialable form of a typed phone number, or null when `text` is not one number. */
export function parsePhoneNumber(text) {
  // In "+44 (0)20 …" the zero is not dialed.
  const phoneNumber = text.replace(/(\+\d+\s*)\(0\)/, '$1').replace(SEPARATORS, '');
  return /^\+?\d{3,15}$/.test(phoneNumber) ? phoneNumber : null;
}

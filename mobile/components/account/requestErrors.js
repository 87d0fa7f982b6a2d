const INPUT_ERROR_CODES = ['email_taken', 'invalid_credentials', 'invalid_link', 'wrong_account'];

/** False when sending the same input again cannot succeed. */
export function canRetryRequest(error) {
  return !INPUT_ERROR_CODES.includes(error.code);
}

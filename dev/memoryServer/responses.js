export function createErrorResponse(status, code) {
  return { status, data: { error: { code, message: `request failed with code ${code}` } } };
}

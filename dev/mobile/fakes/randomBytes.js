export function getRandomBytes(count) {
  return crypto.getRandomValues(new Uint8Array(count));
}

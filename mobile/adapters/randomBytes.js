import { getRandomValues } from 'expo-crypto';

// expo-crypto's own getRandomBytes falls back to Math.random in development builds.
export function getRandomBytes(count) {
  return getRandomValues(new Uint8Array(count));
}

import { createMemoryStorage } from './storage.js';

const KEY_PATTERN = /^[\w.-]+$/;

// expo-secure-store refuses the same keys.
function validateKey(key) {
  if (!KEY_PATTERN.test(key)) throw new Error(`key must match ${KEY_PATTERN}, received "${key}"`);
  return key;
}

export function createFakeSecureStore(storage = createMemoryStorage()) {
  return {
    getItem: async (key) => storage.getItem(validateKey(key)),
    setItem: async (key, value) => storage.setItem(validateKey(key), value),
    removeItem: async (key) => storage.removeItem(validateKey(key)),
  };
}

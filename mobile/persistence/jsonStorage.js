import { splitIntoChunks } from '@apronlog/domain';
import { AppError } from '../errors/AppError.js';

// Bounds the size of one native result.
const READ_CHUNK_KEY_COUNT = 200;

function throwStorageError(cause) {
  throw new AppError('storage_failed', `device storage failed: ${cause.message}`, { cause });
}

/** Stores JSON values in AsyncStorage, with keys relative to `prefix`. */
export function createJsonStorage(storage, prefix) {
  function readText(key) {
    return storage.getItem(prefix + key).catch(throwStorageError);
  }

  return {
    readText,

    async listKeys(keyPrefix = '') {
      const keys = await storage.getAllKeys().catch(throwStorageError);
      const fullPrefix = prefix + keyPrefix;
      return keys
        .filter((key) => key.startsWith(fullPrefix))
        .map((key) => key.slice(prefix.length));
    },

    /** Returns null for a missing key. */
    async readValue(key) {
      return JSON.parse(await readText(key));
    },

    /** Returns the values of the `keys` that exist. */
    async readValues(keys) {
      const values = [];
      for (const chunk of splitIntoChunks(keys, READ_CHUNK_KEY_COUNT)) {
        const entries = await storage
          .multiGet(chunk.map((key) => prefix + key))
          .catch(throwStorageError);
        for (const [, text] of entries) if (text) values.push(JSON.parse(text));
      }
      return values;
    },

    async writeValue(key, value) {
      await storage.setItem(prefix + key, JSON.stringify(value)).catch(throwStorageError);
    },

    /** Not atomic on iOS: after a failure, any subset of `entries` may be stored. */
    async writeValues(entries) {
      if (entries.length === 0) return;
      const textEntries = entries.map(([key, value]) => [prefix + key, JSON.stringify(value)]);
      await storage.multiSet(textEntries).catch(throwStorageError);
    },

    async removeValues(keys) {
      if (keys.length === 0) return;
      await storage.multiRemove(keys.map((key) => prefix + key)).catch(throwStorageError);
    },
  };
}

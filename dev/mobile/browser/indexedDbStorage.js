const STORE_NAME = 'items';

function openDatabase(databaseName) {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open(databaseName);
    request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/** AsyncStorage's interface. Its own web version uses localStorage, which holds only 5 MB. */
export function createIndexedDbStorage(databaseName) {
  const connection = openDatabase(databaseName);

  /** Resolves to the results of `createRequests(store)` once the transaction has committed. */
  async function runTransaction(mode, createRequests) {
    const transaction = (await connection).transaction(STORE_NAME, mode);
    const requests = createRequests(transaction.objectStore(STORE_NAME));
    return new Promise((resolve, reject) => {
      transaction.oncomplete = () => resolve(requests.map((request) => request.result));
      transaction.onabort = () => reject(transaction.error);
    });
  }

  async function multiGet(keys) {
    const values = await runTransaction('readonly', (store) => keys.map((key) => store.get(key)));
    return keys.map((key, index) => [key, values[index] ?? null]);
  }

  async function multiSet(entries) {
    await runTransaction('readwrite', (store) =>
      entries.map(([key, value]) => store.put(value, key)),
    );
  }

  async function multiRemove(keys) {
    await runTransaction('readwrite', (store) => keys.map((key) => store.delete(key)));
  }

  return {
    multiGet,
    multiSet,
    multiRemove,
    setItem: (key, value) => multiSet([[key, value]]),
    removeItem: (key) => multiRemove([key]),

    async getItem(key) {
      const [[, value]] = await multiGet([key]);
      return value;
    },

    async getAllKeys() {
      const [keys] = await runTransaction('readonly', (store) => [store.getAllKeys()]);
      return keys;
    },
  };
}

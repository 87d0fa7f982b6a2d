/** The part of AsyncStorage that the app uses. `items` is the Map behind it. */
export function createMemoryStorage(initialItems = {}) {
  const items = new Map(Object.entries(initialItems));
  const getValue = (key) => items.get(key) ?? null;

  function setValue(key, value) {
    if (typeof value !== 'string') {
      throw new TypeError(`value of key "${key}" must be a string, received ${typeof value}`);
    }
    items.set(key, value);
  }

  return {
    items,
    getItem: async (key) => getValue(key),
    setItem: async (key, value) => setValue(key, value),
    async removeItem(key) {
      items.delete(key);
    },
    multiGet: async (keys) => keys.map((key) => [key, getValue(key)]),
    multiSet: async (entries) => entries.forEach(([key, value]) => setValue(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => items.delete(key)),
    getAllKeys: async () => [...items.keys()],
  };
}

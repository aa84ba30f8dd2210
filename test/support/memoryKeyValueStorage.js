/** The part of async-storage's API that the app uses, in memory. */
export function createMemoryKeyValueStorage(initialValuesByKey = {}) {
  const values = new Map(Object.entries(initialValuesByKey));
  const getValue = (key) => values.get(key) ?? null;

  return {
    getItem: async (key) => getValue(key),
    multiGet: async (keys) => keys.map((key) => [key, getValue(key)]),
    getAllKeys: async () => [...values.keys()],
    async setItem(key, value) {
      values.set(key, value);
    },
    async multiSet(entries) {
      for (const [key, value] of entries) values.set(key, value);
    },
    async removeItem(key) {
      values.delete(key);
    },
    async multiRemove(keys) {
      for (const key of keys) values.delete(key);
    },
  };
}

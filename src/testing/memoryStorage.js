// AsyncStorage binds each key as a variable, and SQLite on Android 11 and older takes this many.
const MAX_KEY_COUNT = 999;

/** `values` is exposed, so that a test can inspect or damage what is stored. */
export function createMemoryStorage() {
  const values = new Map();
  return {
    values,
    getItem: async key => values.get(key) ?? null,
    async getMany(keys) {
      if (keys.length > MAX_KEY_COUNT) {
        throw new Error(`too many SQL variables: ${keys.length} keys`);
      }
      return Object.fromEntries(keys.map(key => [key, values.get(key) ?? null]));
    },
    getAllKeys: async () => [...values.keys()],
    async setItem(key, value) {
      values.set(key, value);
    },
    async setMany(entries) {
      Object.entries(entries).forEach(([key, value]) => values.set(key, value));
    },
    async removeItem(key) {
      values.delete(key);
    },
    async removeMany(keys) {
      keys.forEach(key => values.delete(key));
    },
  };
}

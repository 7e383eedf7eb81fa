/** AsyncStorage in memory. While `isFull` is set, writes fail as on a full disk. */
export function createMemoryStorage() {
  const valuesByKey = new Map();
  const storage = {
    valuesByKey,
    isFull: false,
    getItem: async key => valuesByKey.get(key) ?? null,
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, valuesByKey.get(key) ?? null])),
    getAllKeys: async () => [...valuesByKey.keys()],
    setItem: (key, value) => storage.setMany({ [key]: value }),
    async setMany(entries) {
      if (storage.isFull) {
        throw new Error('database or disk is full (code 13 SQLITE_FULL)');
      }
      Object.entries(entries).forEach(([key, value]) =>
        valuesByKey.set(key, value),
      );
    },
    removeItem: key => storage.removeMany([key]),
    removeMany: async keys => keys.forEach(key => valuesByKey.delete(key)),
  };
  return storage;
}

const STORAGE_KEY = 'checkpoint';

/** How far the cache is synced. It is stored after the data that it covers, never before. */
export class SyncCheckpoint {
  values = {
    // The newest server time up to which the cache is complete.
    cursor: null,
    isInitialSyncComplete: false,
    // Where an interrupted initial sync resumes.
    stepIndex: 0,
    pageCursor: null,
    lastSyncedAt: null,
  };
  #cacheStorage;
  #cache;

  constructor(cacheStorage, cache) {
    this.#cacheStorage = cacheStorage;
    this.#cache = cache;
  }

  async loadValues() {
    const [storedValues] = await this.#cacheStorage.readValues([STORAGE_KEY]);
    this.values = storedValues ?? this.values;
  }

  async saveValues(changes) {
    const values = { ...this.values, ...changes };
    this.values = values;
    await this.#cache.persistChanges();
    await this.#cacheStorage.writeEntries([[STORAGE_KEY, values]]);
  }
}

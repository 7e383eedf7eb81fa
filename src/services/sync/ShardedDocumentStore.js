// Shards are read in batches so that parsing a large collection does not block input.
const SHARDS_PER_READ = 16;

function hashText(text) {
  let hash = 0;
  for (let index = 0; index < text.length; index += 1) {
    hash = (hash * 31 + text.charCodeAt(index)) % 1_000_000_007;
  }
  return hash;
}

/** The server's documents of one collection, tombstones included, persisted in shards by id. */
export class ShardedDocumentStore {
  #collection;
  #cacheStorage;
  #shards;
  #dirtyShardIndexes = new Set();

  constructor(collection, cacheStorage) {
    this.#collection = collection;
    this.#cacheStorage = cacheStorage;
    this.#shards = Array.from({ length: collection.shardCount }, () => []);
  }

  /** Reads the shards among `storedKeys`, keeps the documents that satisfy `isRetained`, and passes them to `onBatch`. */
  async loadDocuments(storedKeys, isRetained, onBatch) {
    const unreadIndexes = [...this.#shards.keys()].filter(shardIndex =>
      storedKeys.has(this.#getShardKey(shardIndex)),
    );
    while (unreadIndexes.length > 0) {
      const shardIndexes = unreadIndexes.splice(0, SHARDS_PER_READ);
      const shards = await this.#cacheStorage.readValues(
        shardIndexes.map(shardIndex => this.#getShardKey(shardIndex)),
      );
      shardIndexes.forEach((shardIndex, batchIndex) => {
        this.#shards[shardIndex] = shards[batchIndex]?.filter(isRetained) ?? [];
      });
      onBatch(shardIndexes.flatMap(shardIndex => this.#shards[shardIndex]));
    }
  }

  getDocument(id) {
    return this.#shards[this.#getShardIndex(id)].find(
      document => document.id === id,
    );
  }

  /** Stores `document` if its `version` is newer than the stored one, and tells whether it was. */
  mergeDocument(document) {
    const shardIndex = this.#getShardIndex(document.id);
    const shard = this.#shards[shardIndex];
    const documentIndex = shard.findIndex(({ id }) => id === document.id);
    if (documentIndex === -1) {
      shard.push(document);
    } else if (document.version > shard[documentIndex].version) {
      shard[documentIndex] = document;
    } else {
      return false;
    }
    this.#dirtyShardIndexes.add(shardIndex);
    return true;
  }

  async persistChanges() {
    const shardIndexes = [...this.#dirtyShardIndexes];
    if (shardIndexes.length === 0) {
      return;
    }
    this.#dirtyShardIndexes.clear();
    try {
      await this.#cacheStorage.writeEntries(
        shardIndexes.map(shardIndex => [
          this.#getShardKey(shardIndex),
          this.#shards[shardIndex],
        ]),
      );
    } catch (error) {
      shardIndexes.forEach(shardIndex =>
        this.#dirtyShardIndexes.add(shardIndex),
      );
      throw error;
    }
  }

  #getShardIndex(id) {
    return hashText(id) % this.#collection.shardCount;
  }

  #getShardKey(shardIndex) {
    return `${this.#collection.name}/${shardIndex}`;
  }
}

import { OperationError } from '#domain/OperationError.js';

const CACHE_FORMAT_VERSION = 1;
const CACHE_KEY_PREFIX = 'cache/';

/** A change of role or `accessVersion` gives a new prefix, and so an empty cache. */
export function getCacheKeyPrefix(user) {
  return `${CACHE_KEY_PREFIX}${user.id}:${user.role}:${CACHE_FORMAT_VERSION}:${user.accessVersion}/`;
}

export function throwStorageError(cause) {
  throw new OperationError(
    'resource-exhausted',
    'storage_failed',
    `Storage write failed: ${cause.message}`,
  );
}

export async function findStorageKeys(storage, keyPrefix) {
  const keys = await storage.getAllKeys();
  return keys.filter(key => key.startsWith(keyPrefix));
}

/** Removes all cached business data, except that of `retainedUser` if given. Queues remain. */
export async function clearCaches(storage, retainedUser) {
  const keys = await findStorageKeys(storage, CACHE_KEY_PREFIX);
  const retainedPrefix = retainedUser && getCacheKeyPrefix(retainedUser);
  await storage.removeMany(
    keys.filter(key => !retainedPrefix || !key.startsWith(retainedPrefix)),
  );
}

/** JSON values under the cache prefix of `user`. After `close`, writes are dropped. */
export function createCacheStorage(storage, user) {
  const keyPrefix = getCacheKeyPrefix(user);
  let isClosed = false;

  return {
    async listKeys() {
      const keys = await findStorageKeys(storage, keyPrefix);
      return new Set(keys.map(key => key.slice(keyPrefix.length)));
    },
    /** Returns the value of each key, or null where none is stored. */
    async readValues(keys) {
      const valuesByKey = await storage.getMany(
        keys.map(key => keyPrefix + key),
      );
      return keys.map(key =>
        JSON.parse(valuesByKey[keyPrefix + key] ?? 'null'),
      );
    },
    async writeEntries(entries) {
      if (isClosed) {
        return;
      }
      const storedEntries = entries.map(([key, value]) => [
        keyPrefix + key,
        JSON.stringify(value),
      ]);
      await storage
        .setMany(Object.fromEntries(storedEntries))
        .catch(throwStorageError);
    },
    removeValues(keys) {
      return storage.removeMany(keys.map(key => keyPrefix + key));
    },
    close() {
      isClosed = true;
    },
  };
}

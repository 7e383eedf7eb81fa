/** An Auth persistence that outlives the app, as the keychain does. Its contents are `valuesByKey`. */
export function createAuthPersistence() {
  const valuesByKey = new Map();
  // The same interface as the class that the SDK's getReactNativePersistence returns, which its Node build lacks.
  return class MemoryAuthPersistence {
    static type = 'LOCAL';
    static valuesByKey = valuesByKey;
    type = 'LOCAL';
    _isAvailable = async () => true;
    _set = async (key, value) => valuesByKey.set(key, JSON.stringify(value));
    _get = async key => JSON.parse(valuesByKey.get(key) ?? 'null');
    _remove = async key => valuesByKey.delete(key);
    _addListener() {}
    _removeListener() {}
  };
}

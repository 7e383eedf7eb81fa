import { getPreviewPort } from '../emulatorSettings.js';

// A scene leaves the server's data unchanged, so it reaches some states through the phone's storage.

/** Passes every request to the emulators to `handleRoute`. Without it, they get no answer. */
export function interceptEmulators({ page }, handleRoute = () => {}) {
  return page.route(url => Number(url.port) !== getPreviewPort(), handleRoute);
}

export async function readProfile(phone) {
  await phone.waitForText('Needs attention');
  return JSON.parse(
    await phone.page.evaluate(() =>
      globalThis.services.storage.getItem('session/profile'),
    ),
  );
}

export async function restartWithStorage(phone, valuesByKey) {
  await phone.page.evaluate(
    entries => globalThis.services.storage.setMany(entries),
    valuesByKey,
  );
  await phone.page.reload();
}

async function readCachedShards({ page }, collectionName) {
  return page.evaluate(async keyPart => {
    const { storage } = globalThis.services;
    const keys = await storage.getAllKeys();
    return storage.getMany(keys.filter(key => key.includes(keyPart)));
  }, `/${collectionName}/`);
}

/**
 * Restarts the app with each named collection replaced by `mapDocuments(cachedDocuments)`, at a
 * version that no sync replaces.
 */
export async function restartWithDocuments(phone, mappersByCollection) {
  await phone.waitForText('Needs attention');
  await phone.setDeviceState({ isOffline: true });
  const valuesByKey = {};
  for (const [name, mapDocuments] of Object.entries(mappersByCollection)) {
    const shards = Object.entries(await readCachedShards(phone, name)).map(
      ([key, json]) => ({ key, documents: JSON.parse(json) }),
    );
    const findShard = ({ id }) =>
      shards.find(shard => shard.documents.some(cached => cached.id === id)) ??
      shards[0];
    const documents = mapDocuments(
      shards.flatMap(shard => shard.documents),
    ).map(document => ({ ...document, version: Number.MAX_SAFE_INTEGER }));
    for (const shard of shards) {
      valuesByKey[shard.key] = JSON.stringify(
        documents.filter(document => findShard(document) === shard),
      );
    }
  }
  await restartWithStorage(phone, valuesByKey);
}

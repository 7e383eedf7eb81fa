import { Buffer } from 'node:buffer';
import { randomUUID } from 'node:crypto';
import {
  addDays,
  DEFAULT_TIME_ZONE,
  getDateInZone,
  getInstantInZone,
} from '#domain/time.js';
import { storeMediaFile } from '../../functions/src/media/mediaFiles.js';
import { writeOwnedDocument } from '../../src/services/sync/writeOwnedDocument.js';
import { callHandler } from '../callHandler.js';
import { drawSamplePhoto } from '../samplePhoto.js';
import { signInClient } from '../signInClient.js';

/** Writes demo data as the app would: callables through their handlers, the rest through the rules. */
export function createSeeder(adminServices, users) {
  const now = new Date().toISOString();
  const getDate = dayOffset =>
    addDays(getDateInZone(now, DEFAULT_TIME_ZONE), dayOffset);
  const clientsByUserId = new Map();

  function getClient(user) {
    if (!clientsByUserId.has(user.id)) {
      clientsByUserId.set(user.id, signInClient(user));
    }
    return clientsByUserId.get(user.id);
  }

  return {
    users,
    getDate,
    getInstant: (dayOffset, hour) =>
      getInstantInZone(getDate(dayOffset), hour, DEFAULT_TIME_ZONE),

    /** Calls callable `name` at `instant`, or now if `instant` is in the future. */
    callAt: (instant, user, name, payload) =>
      callHandler(
        adminServices,
        user,
        name,
        payload,
        instant < now ? instant : now,
      ),

    /** Creates a directly written document and returns its id. */
    async createOwnedDocument(user, collectionName, fields) {
      const { firestore } = await getClient(user);
      const operation = {
        id: randomUUID(),
        path: `${collectionName}/${randomUUID()}`,
        body: { baseVersion: 0, ...fields },
      };
      const { id } = await writeOwnedDocument(firestore, user.id, operation);
      return id;
    },

    uploadPhoto: (user, kind, colourIndex) =>
      storeMediaFile(
        { ...adminServices, now, user },
        { bytes: Buffer.from(drawSamplePhoto(colourIndex)), kind },
      ),

    async closeClients() {
      for (const client of clientsByUserId.values()) {
        await (await client).closeConnections();
      }
    },
  };
}

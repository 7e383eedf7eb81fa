import { createHash, randomBytes } from 'node:crypto';
import { object } from 'yup';
import { MAX_TEXT_LENGTHS } from '../../domain/limits.js';
import {
  createPreconditionError,
  OperationError,
} from '../../domain/OperationError.js';
import { createTextSchema, idSchema } from '../../domain/schemas/fields.js';
import { runTrustedOperation } from '../operations/runOperation.js';

const KEY_BYTE_COUNT = 32;
const KEY_ID_LENGTH = 12;

function hashApiKey(key) {
  return createHash('sha256').update(key).digest('hex');
}

/** Returns the short id by which the console lists and revokes a key. */
export function getApiKeyId(keyHash) {
  return keyHash.slice(0, KEY_ID_LENGTH);
}

export function generateApiKey() {
  return `bk_${randomBytes(KEY_BYTE_COUNT).toString('base64url')}`;
}

const storeApiKeyHash = {
  name: 'storeApiKeyHash',
  schema: object({
    keyHash: idSchema,
    name: createTextSchema(MAX_TEXT_LENGTHS.name),
  }),

  execute({ transaction, now }, { keyHash, name }) {
    transaction.writeDocument('apiKeys', keyHash, {
      name,
      active: true,
      createdAt: now,
    });
    return { keyId: getApiKeyId(keyHash) };
  },
};

/** Makes `key` valid and returns `{ keyId }`. Only its hash is stored. */
export function registerApiKey(context, { key, name }) {
  return runTrustedOperation(storeApiKeyHash, context, {
    keyHash: hashApiKey(key),
    name,
  });
}

// Run only by the server console; no callable exposes it.
export const revokeApiKey = {
  name: 'revokeApiKey',
  schema: object({ keyId: idSchema }),

  async execute({ transaction }, { keyId }) {
    const apiKeys = await transaction.queryDocuments('apiKeys', []);
    const apiKey = apiKeys.find(({ id }) => getApiKeyId(id) === keyId);
    if (!apiKey) {
      throw createPreconditionError(
        'api_key_not_found',
        `No API key has id "${keyId}".`,
      );
    }
    transaction.writeDocument('apiKeys', apiKey.id, { active: false });
    return { name: apiKey.name };
  },
};

export async function assertApiKeyActive(database, key) {
  const isActive =
    key !== '' &&
    (await database.doc(`apiKeys/${hashApiKey(key)}`).get()).get('active') ===
      true;
  if (!isActive) {
    throw new OperationError(
      'unauthenticated',
      'invalid_api_key',
      'The Authorization header must be "Bearer KEY" with an active API key.',
    );
  }
}

import {
  generateApiKey,
  getApiKeyId,
  registerApiKey,
  revokeApiKey,
} from '../../src/erp/apiKeys.js';
import { runTrustedOperation } from '../../src/operations/runOperation.js';
import { fetchDocuments } from '../../src/platform/queries.js';
import { printTable } from '../printTable.js';
import { createTargetAction } from '../target.js';

async function runCreateKey(context, name) {
  const key = generateApiKey();
  const { keyId } = await registerApiKey(context, { key, name });
  // Only the key goes to standard output, so that a script can capture it.
  console.error(`Created key ${keyId}. Store it now; it is not shown again.`);
  console.log(key);
}

async function runListKeys({ database }) {
  const apiKeys = await fetchDocuments(database, 'apiKeys');
  printTable(
    ['Id', 'Name', 'Status', 'Created'],
    apiKeys
      .sort((left, right) => left.createdAt.localeCompare(right.createdAt))
      .map(({ id, name, active, createdAt }) => [
        getApiKeyId(id),
        name,
        active ? 'active' : 'revoked',
        createdAt,
      ]),
  );
}

async function runRevokeKey(context, keyId) {
  const { name } = await runTrustedOperation(revokeApiKey, context, { keyId });
  console.log(`Revoked key ${keyId} (${name}).`);
}

export function addApiKeyCommands(program) {
  program
    .command('create-key')
    .description('create an API key for the ERP link, and show it once')
    .argument('<name>', 'the system that will use the key')
    .action(createTargetAction(runCreateKey));

  program
    .command('list-keys')
    .description('list the API keys')
    .action(createTargetAction(runListKeys));

  program
    .command('revoke-key')
    .description('revoke an API key at once')
    .argument('<id>', 'the id that list-keys shows')
    .action(createTargetAction(runRevokeKey));
}

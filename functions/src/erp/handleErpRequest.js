import { MIMEType } from 'node:util';
import { boolean, object } from 'yup';
import { OperationError } from '../../domain/OperationError.js';
import { createEnumSchema } from '../../domain/schemas/fields.js';
import { parseValues } from '../../domain/validation.js';
import { getBearerToken } from '../platform/bearerToken.js';
import { assertApiKeyActive } from './apiKeys.js';
import { IMPORTERS } from './import/importers.js';
import { importRows } from './import/importRows.js';
import { DECIMAL_SEPARATOR_NAMES } from './input/csvNumbers.js';
import { readCsvRows } from './input/readCsvRows.js';
import { readJsonRows } from './input/readJsonRows.js';
import { createInputError } from './inputError.js';
import { readChanges } from './readChanges.js';

const MAX_BODY_BYTES = 5_000_000;

const IMPORT_ROUTE = /^POST \/v1\/(items|partners|movements)$/;
const FEED_ROUTE = /^GET \/v1\/changes\/([^/]+)$/;

const importQuerySchema = object({
  dryRun: boolean().default(false),
  decimalSeparator: createEnumSchema(DECIMAL_SEPARATOR_NAMES).optional(),
});

// A misspelled `dryRun` that was ignored would commit the rows.
function parseImportQuery(query) {
  const knownNames = Object.keys(importQuerySchema.fields);
  const unknownName = Object.keys(query).find(
    name => !knownNames.includes(name),
  );
  if (unknownName !== undefined) {
    throw createInputError(
      'unknown_parameter',
      `Query parameter "${unknownName}" is not one of ${knownNames.join(', ')}.`,
    );
  }
  return parseValues(importQuerySchema, { ...query });
}

function readRequestRows(request, importer, decimalSeparator) {
  const mediaType = request.is(['application/json', 'text/csv']);
  if (!mediaType) {
    throw createInputError(
      'unsupported_content_type',
      'The request must have a body with Content-Type application/json or text/csv.',
    );
  }
  const bytes = request.rawBody;
  if (bytes.length > MAX_BODY_BYTES) {
    throw createInputError(
      'payload_too_large',
      `The body has ${bytes.length} bytes; the limit is ${MAX_BODY_BYTES}.`,
    );
  }
  const options = {
    encoding:
      new MIMEType(request.get('Content-Type')).params.get('charset') ??
      'utf-8',
    maxRowCount: importer.maxRowCount,
  };
  return mediaType === 'text/csv'
    ? readCsvRows(bytes, importer, { ...options, decimalSeparator })
    : readJsonRows(bytes, importer, options);
}

async function routeRequest(context, request) {
  const route = `${request.method} ${request.path}`;

  const importer = IMPORTERS[IMPORT_ROUTE.exec(route)?.[1]];
  if (importer) {
    const { dryRun, decimalSeparator } = parseImportQuery(request.query);
    const { rows, ignoredColumns } = readRequestRows(
      request,
      importer,
      decimalSeparator,
    );
    const summary = await importRows(context, importer, rows, {
      isDryRun: dryRun,
    });
    return ignoredColumns.length > 0 ? { ...summary, ignoredColumns } : summary;
  }

  const collection = FEED_ROUTE.exec(route)?.[1];
  if (collection) {
    const { cursor, limit } = request.query;
    return readChanges(context, {
      collection,
      cursor,
      limit: limit || undefined,
    });
  }

  throw new OperationError(
    'not-found',
    'route_not_found',
    `"${route}" is not an endpoint of the ERP link.`,
  );
}

/** Serves the endpoints of docs/openapi.yaml. */
export async function handleErpRequest(context, request, response) {
  await assertApiKeyActive(context.database, getBearerToken(request));
  response
    .set('Cache-Control', 'no-store')
    .json(await routeRequest(context, request));
}

import { itemImporter } from './itemImporter.js';
import { movementImporter } from './movementImporter.js';
import { partnerImporter } from './partnerImporter.js';

/**
 * An importer describes one kind of row:
 * - `schema` validates the fields that a row has. Every row must have `requiredFields`.
 * - `numberFields` are read with the file's decimal separator.
 * - `maxRowCount` limits one request and one transaction.
 * - `getRecords(values)` lists the `{ key, fields }` that a row describes. Rows with the same
 *   key must agree on those fields.
 * - `loadBatch(transaction, valuesOfRows)` reads what a batch needs and returns its lookup.
 * - `applyRow(context, values, lookup)` returns `{ outcome, warnings? }`, where `outcome` is
 *   `created`, `updated` or `unchanged`. It writes nothing when it throws an OperationError.
 */
export const IMPORTERS = {
  items: itemImporter,
  partners: partnerImporter,
  movements: movementImporter,
};

import { Buffer } from 'node:buffer';
import { createCondition } from '../../../domain/conditions.js';
import { splitIntoBatches } from './splitIntoBatches.js';

// Firestore's limit on the values of one `in` filter.
const MAX_IN_VALUE_COUNT = 30;

/** Returns the matches of one range query, or null if the range has more documents than values. */
async function queryDenseRange(transaction, collection, field, valueSet) {
  // Firestore orders strings by their UTF-8 bytes.
  const sortedValues = [...valueSet].sort((left, right) =>
    Buffer.compare(Buffer.from(left), Buffer.from(right)),
  );
  const documents = await transaction.queryDocuments(
    collection,
    [
      createCondition(field, '>=', sortedValues[0]),
      createCondition(field, '<=', sortedValues.at(-1)),
    ],
    { limit: valueSet.size + 1 },
  );
  return documents.length > valueSet.size
    ? null
    : documents.filter(document => valueSet.has(document[field]));
}

async function queryInBatches(transaction, collection, field, valueSet) {
  const results = await Promise.all(
    splitIntoBatches([...valueSet], MAX_IN_VALUE_COUNT).map(batch =>
      transaction.queryDocuments(collection, [
        createCondition(field, 'in', batch),
      ]),
    ),
  );
  return results.flat();
}

/** Returns the documents whose `field` is one of the non-empty `values`. */
export async function queryByValues(transaction, collection, field, values) {
  const valueSet = new Set(values.filter(Boolean));
  // Exports are usually sorted by key, and then one range query replaces dozens of `in` queries.
  const rangeDocuments =
    valueSet.size > MAX_IN_VALUE_COUNT
      ? await queryDenseRange(transaction, collection, field, valueSet)
      : null;
  return (
    rangeDocuments ?? queryInBatches(transaction, collection, field, valueSet)
  );
}

import { createCondition } from '../../../domain/conditions.js';

// Firestore's limit on the values of one `in` filter.
const MAX_IN_VALUE_COUNT = 30;

export function splitIntoBatches(elements, batchSize) {
  const batches = [];
  for (let index = 0; index < elements.length; index += batchSize) {
    batches.push(elements.slice(index, index + batchSize));
  }
  return batches;
}

/** Returns the documents whose `field` is one of the non-empty `values`. */
export async function queryByValues(transaction, collection, field, values) {
  const distinctValues = [...new Set(values)].filter(Boolean);
  const results = await Promise.all(
    splitIntoBatches(distinctValues, MAX_IN_VALUE_COUNT).map(batch =>
      transaction.queryDocuments(collection, [
        createCondition(field, 'in', batch),
      ]),
    ),
  );
  return results.flat();
}

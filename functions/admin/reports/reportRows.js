import { formatInstantInZone } from '../../domain/time.js';

/** Returns the documents with `ids` by id. A missing document is null. */
export async function loadDocumentsById(transaction, collection, ids) {
  const documents = await transaction.getDocuments(collection, ids);
  return new Map(ids.map((id, index) => [id, documents[index]]));
}

/** Formats `instant`, which may be null, as the local time that a spreadsheet recognizes. */
export function formatLocalTime(instant, timeZone) {
  return (
    instant && formatInstantInZone(instant, timeZone, 'YYYY-MM-DD HH:mm:ss')
  );
}

/** Returns `documents` in ascending order of `field`, keeping the order of equal ones. */
export function sortByField(documents, field) {
  return documents.toSorted(
    (left, right) =>
      Number(left[field] > right[field]) - Number(left[field] < right[field]),
  );
}

import { getWhereArguments } from '../../domain/conditions.js';
import { decodeSnapshot } from '../../domain/documentFields.js';
import { DEFAULT_TIME_ZONE } from '../../domain/time.js';

export function buildQuery(database, collection, conditions) {
  return conditions.reduce(
    (query, condition) => query.where(...getWhereArguments(condition)),
    database.collection(collection),
  );
}

export async function fetchDocuments(database, collection) {
  const { docs } = await database.collection(collection).get();
  return docs.map(decodeSnapshot);
}

export async function fetchTimeZone(database) {
  const companySnapshot = await database.doc('appConfig/company').get();
  return companySnapshot.get('timeZone') ?? DEFAULT_TIME_ZONE;
}

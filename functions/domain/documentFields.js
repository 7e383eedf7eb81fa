// Instants are Timestamps in Firestore and ISO strings everywhere else.

export function isInstantField(fieldName) {
  return (
    fieldName === 'at' || fieldName === 'slotStart' || fieldName.endsWith('At')
  );
}

/** Returns a deep copy of `value` with `convertInstant` applied to each non-null instant field. */
function mapInstantFields(value, convertInstant) {
  if (value === null || typeof value !== 'object') {
    return value;
  }
  if (Array.isArray(value)) {
    return value.map(element => mapInstantFields(element, convertInstant));
  }
  const mappedFields = {};
  for (const [fieldName, fieldValue] of Object.entries(value)) {
    mappedFields[fieldName] =
      fieldValue !== null && isInstantField(fieldName)
        ? convertInstant(fieldValue)
        : mapInstantFields(fieldValue, convertInstant);
  }
  return mappedFields;
}

/** Converts a snapshot of the client or Admin SDK to a JSON document that includes its `id`. */
export function decodeSnapshot(snapshot) {
  const document = mapInstantFields(snapshot.data(), timestamp =>
    timestamp.toDate().toISOString(),
  );
  document.id = snapshot.id;
  return document;
}

/** Converts JSON fields to values that either SDK stores. */
export function encodeFields(fields) {
  return mapInstantFields(fields, instant => new Date(instant));
}

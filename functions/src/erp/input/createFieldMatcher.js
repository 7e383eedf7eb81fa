function getNameKey(name) {
  return name.toLowerCase().replace(/[^a-z0-9]/g, '');
}

/** Returns `findField(name)`, which matches a heading or JSON key in any case and spacing. */
export function createFieldMatcher(knownFields) {
  const fieldsByKey = new Map(
    knownFields.map(field => [getNameKey(field), field]),
  );
  return name => fieldsByKey.get(getNameKey(name));
}

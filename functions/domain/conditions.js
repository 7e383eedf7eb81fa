import { isInstantField } from './documentFields.js';

// A condition is `{ field, operator, value }`. The same list drives a Firestore query and an
// in-memory filter, so a server count and a cached list agree.

const OPERATORS = {
  '==': (fieldValue, value) => fieldValue === value,
  in: (fieldValue, values) => values.includes(fieldValue),
  '<': (fieldValue, value) => fieldValue !== null && fieldValue < value,
  '>=': (fieldValue, value) => fieldValue !== null && fieldValue >= value,
};

export function createCondition(field, operator, value) {
  return { field, operator, value };
}

export function matchesConditions(document, conditions) {
  return conditions.every(({ field, operator, value }) =>
    OPERATORS[operator](document[field], value),
  );
}

/** Returns the arguments of `where` in either Firestore SDK. */
export function getWhereArguments({ field, operator, value }) {
  const isInstant = isInstantField(field) && value !== null;
  return [field, operator, isInstant ? new Date(value) : value];
}

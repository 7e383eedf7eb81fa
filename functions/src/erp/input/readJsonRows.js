import { createInputError } from '../inputError.js';
import { assertRowCount } from './assertRowCount.js';
import { decodeText } from './decodeText.js';

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw createInputError(
      'invalid_json',
      `The body is not JSON: ${error.message}`,
    );
  }
}

/** Returns the input rows of a `{ "rows": [...] }` body, numbered from 1. */
export function readJsonRows(bytes, { encoding, maxRowCount }) {
  const rows = parseJson(decodeText(bytes, encoding))?.rows;
  if (!Array.isArray(rows)) {
    throw createInputError(
      'invalid_json',
      'The body must be an object with an array "rows".',
    );
  }
  assertRowCount(rows.length, maxRowCount);
  return rows.map((cells, rowIndex) => ({
    rowNumber: rowIndex + 1,
    cells: cells ?? {},
    fieldIssues: [],
  }));
}

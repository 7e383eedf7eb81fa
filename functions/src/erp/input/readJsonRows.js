import { createInputError } from '../inputError.js';
import { assertRowCount } from './assertRowCount.js';
import { createFieldMatcher } from './createFieldMatcher.js';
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

/** Returns `{ rows, ignoredColumns }` for a `{ "rows": [...] }` body. Rows are numbered from 1. */
export function readJsonRows(bytes, importer, { encoding, maxRowCount }) {
  const rows = parseJson(decodeText(bytes, encoding))?.rows;
  if (!Array.isArray(rows)) {
    throw createInputError(
      'invalid_json',
      'The body must be an object with an array "rows".',
    );
  }
  assertRowCount(rows.length, maxRowCount);

  const findField = createFieldMatcher(Object.keys(importer.schema.fields));
  const entriesOfRows = rows.map(row =>
    typeof row === 'object' ? Object.entries(row ?? {}) : [],
  );
  const names = new Set(entriesOfRows.flat().map(([name]) => name));
  return {
    rows: entriesOfRows.map((entries, rowIndex) => ({
      rowNumber: rowIndex + 1,
      cells: Object.fromEntries(
        entries.map(([name, value]) => [findField(name) ?? name, value]),
      ),
      fieldIssues: [],
    })),
    ignoredColumns: [...names].filter(name => !findField(name)),
  };
}

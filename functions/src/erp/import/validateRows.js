import { validateValues } from '../../../domain/validation.js';

// yup would convert any of these values to text.
function findJsonValueIssue(value) {
  if (typeof value === 'number') {
    return Math.abs(value) > Number.MAX_SAFE_INTEGER
      ? { code: 'impreciseNumber' }
      : null;
  }
  return typeof value === 'string' ? null : { code: 'invalidValue' };
}

/** Returns a function that validates the fields which a row has, and the required ones. */
function createCellValidator({ schema, requiredFields }) {
  // Building a schema costs more than running it, and most rows have the same fields.
  const schemasByFieldList = new Map();

  return function validateCells(cells) {
    const fields = Object.keys(schema.fields).filter(
      field => cells[field] !== undefined || requiredFields.includes(field),
    );
    const fieldIssues = fields
      .map(field => ({ field, issue: findJsonValueIssue(cells[field] ?? '') }))
      .filter(({ issue }) => issue);
    if (fieldIssues.length > 0) {
      return { fieldIssues };
    }

    const fieldList = fields.join();
    if (!schemasByFieldList.has(fieldList)) {
      schemasByFieldList.set(fieldList, schema.pick(fields));
    }
    return validateValues(
      schemasByFieldList.get(fieldList),
      Object.fromEntries(fields.map(field => [field, cells[field]])),
    );
  };
}

/**
 * Returns a function that finds the fields in which a row contradicts an earlier one. If both were
 * applied, each import of the same file would change the record twice.
 */
function createConflictFinder({ getRecords }) {
  const firstEntriesByPath = new Map();

  return function findConflicts(rowNumber, values) {
    const entries = getRecords(values).flatMap(({ key, fields }) =>
      fields
        .filter(field => field in values)
        .map(field => ({
          path: `${key}/${field}`,
          field,
          value: values[field],
          rowNumber,
        })),
    );
    const conflicts = entries.flatMap(({ path, field, value }) => {
      const firstEntry = firstEntriesByPath.get(path);
      return firstEntry && firstEntry.value !== value
        ? [
            {
              field,
              issue: {
                code: 'conflictingRow',
                rowNumber: firstEntry.rowNumber,
              },
            },
          ]
        : [];
    });
    if (conflicts.length === 0) {
      entries
        .filter(entry => !firstEntriesByPath.has(entry.path))
        .forEach(entry => firstEntriesByPath.set(entry.path, entry));
    }
    return conflicts;
  };
}

/** Returns `{ rowNumber, values, fieldIssues }` for each input row. A valid row has no issue. */
export function validateRows(importer, rows) {
  const validateCells = createCellValidator(importer);
  const findConflicts = createConflictFinder(importer);
  return rows.map(row => {
    const { values, fieldIssues } =
      row.fieldIssues.length > 0 ? row : validateCells(row.cells);
    return {
      rowNumber: row.rowNumber,
      values,
      fieldIssues:
        fieldIssues.length > 0
          ? fieldIssues
          : findConflicts(row.rowNumber, values),
    };
  });
}

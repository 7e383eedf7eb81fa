import { inferDecimalSeparator, normalizeNumberText } from './csvNumbers.js';
import { decodeText } from './decodeText.js';
import { parseCsvTable } from './parseCsvTable.js';

// A spreadsheet saves a long barcode or id as `8.90123E+12`, which has lost its last digits.
const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+)?E\+\d+$/i;

// Database exports write a missing value as this text.
const NULL_TEXT = 'NULL';

function readCell(cellText, field, { numberFields, decimalSeparator }) {
  const text = cellText.trim();
  if (text === NULL_TEXT) {
    return { text: '' };
  }
  if (SCIENTIFIC_NOTATION_PATTERN.test(text)) {
    return { issue: { code: 'scientificNotation', text } };
  }
  return numberFields.includes(field)
    ? normalizeNumberText(text, decimalSeparator)
    : { text };
}

function readRow({ rowNumber, cellTexts }, fields, numberFormat) {
  const row = { rowNumber, cells: {}, fieldIssues: [] };
  // An unquoted delimiter has shifted the later cells, even if the surplus cell is empty.
  if (cellTexts.length > fields.length) {
    const issue = {
      code: 'tooManyCells',
      cellCount: cellTexts.length,
      columnCount: fields.length,
    };
    return { ...row, fieldIssues: [{ field: null, issue }] };
  }
  for (const [columnIndex, cellText] of cellTexts.entries()) {
    const field = fields[columnIndex];
    if (!field) {
      continue;
    }
    const { text, issue } = readCell(cellText, field, numberFormat);
    if (issue) {
      row.fieldIssues.push({ field, issue });
    } else {
      row.cells[field] = text;
    }
  }
  return row;
}

/**
 * Returns `{ rows, ignoredColumns }`: the input rows of a CSV file, and the headings that name no
 * field of the importer. Without `decimalSeparator`, the file's own numbers determine it.
 */
export function readCsvRows(
  bytes,
  { schema, requiredFields, numberFields },
  { encoding, decimalSeparator, maxRowCount = Infinity } = {},
) {
  const { header, records } = parseCsvTable(decodeText(bytes, encoding), {
    knownFields: Object.keys(schema.fields),
    requiredFields,
    maxRowCount,
  });
  const { delimiter, headings, fields } = header;

  const numberTexts = records.flatMap(({ cellTexts }) =>
    cellTexts
      .filter((_, columnIndex) => numberFields.includes(fields[columnIndex]))
      .map(cellText => cellText.trim()),
  );
  const numberFormat = {
    numberFields,
    decimalSeparator:
      decimalSeparator ?? inferDecimalSeparator(numberTexts, delimiter),
  };
  return {
    rows: records.map(record => readRow(record, fields, numberFormat)),
    ignoredColumns: headings.filter(
      (heading, columnIndex) => heading && !fields[columnIndex],
    ),
  };
}

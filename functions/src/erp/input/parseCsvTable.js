import { CsvError, parse } from 'csv-parse/sync';
import { createInputError } from '../inputError.js';
import { assertRowCount } from './assertRowCount.js';
import { createFieldMatcher } from './createFieldMatcher.js';

const DELIMITERS = [',', ';', '\t'];
const HEADER_SEARCH_ROW_COUNT = 20;

const PARSER_OPTIONS = {
  record_delimiter: '\n',
  ltrim: true,
  // A title has fewer cells than the header, and a description can contain an inch mark.
  relax_column_count: true,
  relax_quotes: true,
  skip_empty_lines: true,
};

/** Returns each of the first rows under each delimiter, with the field that each cell names. */
function getHeaderCandidates(text, knownFields) {
  const findField = createFieldMatcher(knownFields);
  return DELIMITERS.flatMap(delimiter =>
    parse(text, {
      ...PARSER_OPTIONS,
      delimiter,
      to: HEADER_SEARCH_ROW_COUNT,
      // Quotes need not balance under a wrong delimiter. parseRecords reports a real error.
      skip_records_with_error: true,
    }).map((headings, recordIndex) => {
      const fields = headings.map(findField);
      const fieldCount = fields.filter(Boolean).length;
      return { delimiter, recordIndex, headings, fields, fieldCount };
    }),
  );
}

function findHeader(text, { knownFields, requiredFields }) {
  const [header] = getHeaderCandidates(text, knownFields).sort(
    (left, right) => right.fieldCount - left.fieldCount,
  );
  if (!header?.fieldCount) {
    throw createInputError(
      'invalid_header',
      `None of the first ${HEADER_SEARCH_ROW_COUNT} rows is a header. Expected these columns, delimited by commas, semicolons or tabs: ${knownFields.join(', ')}.`,
    );
  }
  const missingFields = requiredFields.filter(
    field => !header.fields.includes(field),
  );
  if (missingFields.length > 0) {
    throw createInputError(
      'invalid_header',
      `The header has no column for: ${missingFields.join(', ')}.`,
    );
  }
  const repeatedField = header.fields.find(
    (field, columnIndex) =>
      field && header.fields.indexOf(field) !== columnIndex,
  );
  if (repeatedField) {
    throw createInputError(
      'invalid_header',
      `The header has more than one column for: ${repeatedField}.`,
    );
  }
  return header;
}

function parseRecords(text, header, maxRowCount) {
  let rowCount = 0;
  function createRecord(cellTexts, { records, empty_lines: emptyLineCount }) {
    if (cellTexts.every(cellText => cellText.trim() === '')) {
      return null;
    }
    rowCount += 1;
    assertRowCount(rowCount, maxRowCount);
    return { rowNumber: records + emptyLineCount, cellTexts };
  }

  try {
    return parse(text, {
      ...PARSER_OPTIONS,
      delimiter: header.delimiter,
      // `from` counts records from 1.
      from: header.recordIndex + 2,
      on_record: createRecord,
    });
  } catch (error) {
    if (!(error instanceof CsvError)) {
      throw error;
    }
    throw createInputError(
      'invalid_csv',
      `Row ${error.records + error.empty_lines + 1} is not valid CSV. ${error.message}`,
    );
  }
}

/**
 * Returns `{ header, records }`. The header is the row that names the most `knownFields`. A record
 * is a non-empty row below it, as `{ rowNumber, cellTexts }`, numbered as in a spreadsheet.
 */
export function parseCsvTable(text, { maxRowCount, ...fieldLists }) {
  const header = findHeader(text, fieldLists);
  return { header, records: parseRecords(text, header, maxRowCount) };
}

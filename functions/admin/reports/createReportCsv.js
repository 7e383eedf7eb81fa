import { stringify } from 'csv-stringify/sync';
import { runDocumentTransaction } from '../../src/operations/DocumentTransaction.js';
import { fetchTimeZone } from '../../src/platform/queries.js';
import { challanReport } from './challanReport.js';
import { parseDateRange } from './dateRange.js';
import { movementReport } from './movementReport.js';
import { stockReport } from './stockReport.js';
import { visitReport } from './visitReport.js';

/**
 * A report is `{ columns, loadRows({ transaction, timeZone }, dateRange) }`. Its quantities are
 * numbers, because text that starts with a minus sign would be escaped as a formula.
 */
export const REPORTS = {
  stock: stockReport,
  movements: movementReport,
  challans: challanReport,
  visits: visitReport,
};

/** Returns `{ csv, rowCount }` of report `kind` between the optional dates `from` and `to`. */
export async function createReportCsv(context, kind, { from, to }) {
  const { columns, loadRows } = REPORTS[kind];
  const timeZone = await fetchTimeZone(context.database);
  const dateRange = parseDateRange({ from, to }, timeZone);
  const { result: rows } = await runDocumentTransaction(
    context,
    transaction => loadRows({ transaction, timeZone }, dateRange),
    { isReadOnly: true },
  );
  const csv = stringify(rows, {
    columns,
    header: true,
    // Excel reads a file without a byte order mark in the system's legacy encoding.
    bom: true,
    escape_formulas: true,
    // A spreadsheet that splits on these would otherwise start a cell inside a value.
    quoted_match: /[;\t\r]/,
    cast: { boolean: String },
  });
  return { csv, rowCount: rows.length };
}

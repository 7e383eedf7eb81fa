import { OperationError } from '../../../domain/OperationError.js';
import { formatQuantity } from '../../../domain/numberFormat.js';
import { ERP_USER_ID } from '../../../domain/permissions.js';
import { formatValidationIssue } from '../../../domain/validation.js';
import { recountAffectedDecisionPoints } from '../../decisionPoints/recountDecisionPoints.js';
import { runDocumentTransaction } from '../../operations/DocumentTransaction.js';
import { fetchTimeZone } from '../../platform/queries.js';
import { recordExchange } from '../recordExchange.js';
import { splitIntoBatches } from './splitIntoBatches.js';
import { validateRows } from './validateRows.js';

// The row field at which a business refusal is reported.
const FIELDS_BY_REASON = {
  insufficient_stock: 'qty',
  item_archived: 'itemCode',
  item_has_open_lines: 'unit',
};

function describeIssue(rowNumber, { field, issue }) {
  return { rowNumber, field, message: formatValidationIssue(issue) };
}

function describeRefusal(rowNumber, { message, details }) {
  if (details.issue) {
    return describeIssue(rowNumber, details);
  }
  const { reason, requestedQty, availableQty, unit } = details;
  return {
    rowNumber,
    field: FIELDS_BY_REASON[reason] ?? null,
    message:
      reason === 'insufficient_stock'
        ? `${message}: ${formatQuantity(requestedQty, unit)} requested, ${formatQuantity(availableQty, unit)} available.`
        : message,
  };
}

/** Returns `{ outcome, warnings }` for each applied row, and `{ errors }` for each refused one. */
async function applyBatch(context, importer, rows) {
  const lookup = await importer.loadBatch(
    context.transaction,
    rows.map(row => row.values),
  );
  const rowResults = [];
  for (const { rowNumber, values } of rows) {
    try {
      const { outcome, warnings = [] } = await importer.applyRow(
        context,
        values,
        lookup,
      );
      rowResults.push({
        outcome,
        warnings: warnings.map(warning => describeIssue(rowNumber, warning)),
      });
    } catch (error) {
      if (!(error instanceof OperationError)) {
        throw error;
      }
      rowResults.push({ errors: [describeRefusal(rowNumber, error)] });
    }
  }
  return rowResults;
}

function summarizeRowResults(rowResults) {
  const countRows = outcome =>
    rowResults.filter(result => result.outcome === outcome).length;
  const warnings = rowResults.flatMap(result => result.warnings ?? []);
  return {
    createdCount: countRows('created'),
    updatedCount: countRows('updated'),
    unchangedCount: countRows('unchanged'),
    errors: rowResults
      .flatMap(result => result.errors ?? [])
      .sort((left, right) => left.rowNumber - right.rowNumber),
    ...(warnings.length > 0 && { warnings }),
  };
}

/**
 * Applies the valid ones of `inputRows`, each `{ rowNumber, cells, fieldIssues }`, in order, in one
 * transaction per `importer.maxRowCount` rows. `onProgress` receives the count of finished rows.
 */
export async function importRows(
  { database, now },
  importer,
  inputRows,
  { isDryRun = false, onProgress } = {},
) {
  const context = {
    database,
    now,
    user: { id: ERP_USER_ID },
    timeZone: await fetchTimeZone(database),
  };
  const rows = validateRows(importer, inputRows);
  const validRows = rows.filter(row => row.fieldIssues.length === 0);
  let rowResults = rows
    .filter(row => row.fieldIssues.length > 0)
    .map(({ rowNumber, fieldIssues }) => ({
      errors: fieldIssues.map(fieldIssue =>
        describeIssue(rowNumber, fieldIssue),
      ),
    }));

  // A dry run commits nothing, so only within one transaction does a row see the earlier ones.
  const batchSize = isDryRun ? Infinity : importer.maxRowCount;
  for (const batch of splitIntoBatches(validRows, batchSize)) {
    const { result, writes } = await runDocumentTransaction(
      context,
      transaction => applyBatch({ ...context, transaction }, importer, batch),
      { isReadOnly: isDryRun },
    );
    if (!isDryRun) {
      await recountAffectedDecisionPoints(context, writes);
    }
    rowResults = rowResults.concat(result);
    onProgress?.(rowResults.length);
  }

  const summary = summarizeRowResults(rowResults);
  if (!isDryRun) {
    await recordExchange(context, {
      hasChanges: summary.createdCount + summary.updatedCount > 0,
    });
  }
  return summary;
}

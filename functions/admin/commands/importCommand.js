import { readFile } from 'node:fs/promises';
import { SingleBar } from 'cli-progress';
import { Argument, Option } from 'commander';
import { IMPORTERS } from '../../src/erp/import/importers.js';
import { importRows } from '../../src/erp/import/importRows.js';
import { DECIMAL_SEPARATOR_NAMES } from '../../src/erp/input/csvNumbers.js';
import { readCsvRows } from '../../src/erp/input/readCsvRows.js';
import { printTable } from '../printTable.js';
import { createTargetAction } from '../target.js';

function printRowIssues(title, rowIssues) {
  if (rowIssues.length === 0) {
    return;
  }
  console.log(title);
  printTable(
    ['Row', 'Field', 'Cause'],
    rowIssues.map(({ rowNumber, field, message }) => [
      String(rowNumber),
      field ?? '',
      message,
    ]),
  );
  console.log();
}

function printSummary({
  createdCount,
  updatedCount,
  unchangedCount,
  errors,
  warnings = [],
}) {
  printRowIssues('Warnings', warnings);
  printRowIssues('Refused rows', errors);
  const refusedCount = new Set(errors.map(error => error.rowNumber)).size;
  console.log(
    `${createdCount} created, ${updatedCount} updated, ${unchangedCount} unchanged, ${refusedCount} refused.`,
  );
}

async function runImport(context, kind, filePath, { dryRun, ...fileOptions }) {
  const importer = IMPORTERS[kind];
  const { rows, ignoredColumns } = readCsvRows(
    await readFile(filePath),
    importer,
    fileOptions,
  );
  if (ignoredColumns.length > 0) {
    console.error(`Ignored columns: ${ignoredColumns.join(', ')}`);
  }

  const progressBar = new SingleBar({
    format: '{bar} {value}/{total} rows',
    linewrap: true,
  });
  progressBar.start(rows.length, 0);
  const summary = await importRows(context, importer, rows, {
    isDryRun: dryRun,
    onProgress: rowCount => progressBar.update(rowCount),
  }).finally(() => progressBar.stop());

  printSummary(summary);
  if (dryRun) {
    console.log('Dry run: nothing was written.');
  }
  if (summary.errors.length > 0) {
    process.exitCode = 1;
  }
}

export function addImportCommand(program) {
  program
    .command('import')
    .description('import a CSV file of any length')
    .addArgument(
      new Argument('<kind>', 'what the rows are').choices(
        Object.keys(IMPORTERS),
      ),
    )
    .argument('<file>', 'the path of the CSV file')
    .option('--dry-run', 'report the result and write nothing')
    .option('--encoding <name>', 'the encoding of the file', 'utf-8')
    .addOption(
      new Option(
        '--decimal-separator <name>',
        'how to read 1.250 and 1,250',
      ).choices(DECIMAL_SEPARATOR_NAMES),
    )
    .action(createTargetAction(runImport));
}

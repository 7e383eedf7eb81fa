import { writeFile } from 'node:fs/promises';
import { Argument } from 'commander';
import { createReportCsv, REPORTS } from '../reports/createReportCsv.js';
import { createTargetAction } from '../target.js';

async function runExport(context, kind, filePath, { from, to, overwrite }) {
  const { csv, rowCount } = await createReportCsv(context, kind, { from, to });
  await writeFile(filePath, csv, { flag: overwrite ? 'w' : 'wx' });
  console.log(`Rows written to ${filePath}: ${rowCount}`);
}

export function addExportCommand(program) {
  program
    .command('export')
    .description('export records to a CSV file')
    .addArgument(
      new Argument('<kind>', 'what to export').choices(Object.keys(REPORTS)),
    )
    .argument('<file>', 'the path of the new CSV file')
    .option(
      '--from <date>',
      "the first day, as YYYY-MM-DD in the company's time zone",
    )
    .option('--to <date>', 'the last day')
    .option('--overwrite', 'replace the file if it exists')
    .action(createTargetAction(runExport));
}

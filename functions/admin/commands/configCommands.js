import { DEFAULT_TIME_ZONE } from '../../domain/time.js';
import { setCompany } from '../../src/appConfig/setCompany.js';
import { setMinVersion } from '../../src/appConfig/setMinVersion.js';
import { runTrustedOperation } from '../../src/operations/runOperation.js';
import { createTargetAction } from '../target.js';

async function runSetMinVersion(context, minVersion, latestVersion) {
  await runTrustedOperation(setMinVersion, context, {
    minVersion,
    latestVersion,
  });
  console.log(
    `Versions below ${minVersion} must update. The latest is ${latestVersion}.`,
  );
}

async function runSetCompany(context, options) {
  const snapshot = await context.database.doc('appConfig/company').get();
  const { name, address, timeZone } = await runTrustedOperation(
    setCompany,
    context,
    {
      timeZone: DEFAULT_TIME_ZONE,
      ...snapshot.data(),
      ...options,
    },
  );
  console.log(`Name: ${name}\nAddress: ${address}\nTime zone: ${timeZone}`);
}

export function addConfigCommands(program) {
  program
    .command('set-min-version')
    .description('force phones below a version to update')
    .argument('<minimum>', 'the oldest version that may run, such as 1.4.0')
    .argument('<latest>', 'the newest version in the stores')
    .action(createTargetAction(runSetMinVersion));

  program
    .command('set-company')
    .description('set the company details; an omitted option keeps its value')
    .option('--name <name>', 'the name on printed documents')
    .option('--address <address>', 'the address on printed documents')
    .option(
      '--time-zone <zone>',
      `an IANA time zone; at first ${DEFAULT_TIME_ZONE}`,
    )
    .action(createTargetAction(runSetCompany));
}

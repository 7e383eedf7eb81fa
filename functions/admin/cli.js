import { Command, Option } from 'commander';
import { OperationError } from '../domain/OperationError.js';
import { addApiKeyCommands } from './commands/apiKeyCommands.js';
import { addConfigCommands } from './commands/configCommands.js';
import { addExportCommand } from './commands/exportCommand.js';
import { addImportCommand } from './commands/importCommand.js';
import { addUserCommands } from './commands/userCommands.js';

const program = new Command('npm run admin --')
  .description(
    "Buckram's server console. Every command needs --emulator or --project.",
  )
  .addOption(
    new Option('--emulator', 'use the emulators of `npm run dev`').conflicts(
      'project',
    ),
  )
  .option(
    '--project <id>',
    'use a Firebase project, with Application Default Credentials',
  )
  .configureHelp({ showGlobalOptions: true })
  .showHelpAfterError('Add --help for usage.');

addUserCommands(program);
addConfigCommands(program);
addApiKeyCommands(program);
addImportCommand(program);
addExportCommand(program);

program.parseAsync().catch(error => {
  // A refusal or a file error is explained by its message; any other error needs its stack.
  const isExpected = error instanceof OperationError || error.syscall;
  console.error(isExpected ? `error: ${error.message}` : error);
  process.exitCode = 1;
});

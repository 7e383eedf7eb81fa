import { spawn } from 'node:child_process';
import { createWriteStream } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import { getFunctionUrl } from '../src/services/firebase/functionUrl.js';
import { stopProcess, waitForOutput } from './childProcesses.js';
import {
  getAdminEnvironment,
  getClientSettings,
  getFirebaseConfig,
  getPortOffset,
  PROJECT_ID,
} from './emulatorSettings.js';
import {
  assertEmulatorCommands,
  assertPortAvailable,
  SetupError,
} from './prerequisites.js';

// The CLI reports the emulators as ready even when the functions failed to load.
async function assertFunctionsLoaded(logPath) {
  const response = await fetch(
    getFunctionUrl(getClientSettings(), 'handleMediaRequest'),
  );
  if (response.status !== 401) {
    throw new SetupError(
      `The functions did not load (HTTP status ${response.status}). See ${logPath}.`,
    );
  }
}

/** Starts the Auth, Firestore and Functions emulators, and directs this process's Admin SDK to them. */
export async function startEmulators(addCleanup) {
  assertEmulatorCommands();
  const config = getFirebaseConfig();
  for (const [name, { port, websocketPort }] of Object.entries(
    config.emulators,
  )) {
    for (const emulatorPort of [port, websocketPort].filter(Boolean)) {
      await assertPortAvailable(emulatorPort, `${name} emulator`);
    }
  }

  // The CLI takes ports only from a file in the project directory.
  const configPath = `firebase.${getPortOffset()}.generated.json`;
  await writeFile(configPath, JSON.stringify(config));
  addCleanup(() => rm(configPath, { force: true }));

  const emulators = spawn(
    'firebase',
    [
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${PROJECT_ID}`,
      `--config=${configPath}`,
    ],
    {
      // In its own process group the CLI gets exactly one SIGINT; a second one would orphan Java.
      detached: true,
      stdio: ['ignore', 'pipe', 'pipe'],
      env: {
        ...process.env,
        METADATA_SERVER_DETECTION: 'none',
        // The emulator starts a process for each concurrent call.
        FUNCTIONS_EMULATOR_PARALLEL: '4',
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      },
    },
  );
  addCleanup(() => stopProcess(emulators));

  const logPath = `emulators.${getPortOffset()}.log`;
  emulators.stdout.pipe(createWriteStream(logPath));
  await waitForOutput(emulators, 'All emulators ready');
  await assertFunctionsLoaded(logPath);
  Object.assign(process.env, getAdminEnvironment());
}

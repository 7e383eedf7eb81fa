import { readFile } from 'node:fs/promises';
import { createPreconditionError } from '../domain/OperationError.js';
import { createAdminServices } from '../src/platform/adminServices.js';

const EMULATOR_PROJECT_ID = 'demo-buckram';
const FIREBASE_CONFIG_URL = new URL('../../firebase.json', import.meta.url);
const EMULATOR_HOST_VARIABLES = {
  auth: 'FIREBASE_AUTH_EMULATOR_HOST',
  firestore: 'FIRESTORE_EMULATOR_HOST',
};

function createTargetError(message) {
  return createPreconditionError('invalid_target', message);
}

// The Admin SDK would retry a closed port for a minute.
async function assertEmulatorRunning(name, address) {
  try {
    await fetch(`http://${address}`, { method: 'HEAD' });
  } catch (error) {
    throw createTargetError(
      `The ${name} emulator does not answer at ${address} (${error.cause?.code}). Start it with \`npm run dev\`.`,
    );
  }
}

/** Directs this process's Admin SDK to the emulators. */
async function selectEmulators() {
  const { emulators } = JSON.parse(await readFile(FIREBASE_CONFIG_URL, 'utf8'));
  const portOffset = Number(process.env.PORT_OFFSET ?? 0);
  for (const [name, variable] of Object.entries(EMULATOR_HOST_VARIABLES)) {
    const { host, port } = emulators[name];
    process.env[variable] = `${host}:${port + portOffset}`;
    await assertEmulatorRunning(name, process.env[variable]);
  }
  // Without this, the Admin SDK probes the Google Cloud metadata address.
  process.env.METADATA_SERVER_DETECTION = 'none';
}

async function connectToTarget({ emulator, project }) {
  if (emulator) {
    await selectEmulators();
    return createAdminServices({ projectId: EMULATOR_PROJECT_ID });
  }
  if (!project) {
    throw createTargetError('Name the target with --emulator or --project ID.');
  }
  const overridingVariable = Object.values(EMULATOR_HOST_VARIABLES).find(
    variable => process.env[variable],
  );
  if (overridingVariable) {
    throw createTargetError(
      `${overridingVariable} is set, which would redirect --project ${project} to an emulator. Unset it.`,
    );
  }
  return createAdminServices({ projectId: project });
}

/**
 * Returns a commander action that runs `runCommand(context, ...arguments, options)` connected to
 * the command line's target.
 */
export function createTargetAction(runCommand) {
  return async (...actionArguments) => {
    const command = actionArguments.pop();
    const { database, auth, closeConnections } = await connectToTarget(
      command.optsWithGlobals(),
    );
    try {
      await runCommand(
        { database, auth, now: new Date().toISOString() },
        ...actionArguments,
      );
    } finally {
      await closeConnections();
    }
  };
}

import { once } from 'node:events';
import { createServer } from 'node:net';
import which from 'which';
import { HOST } from './emulatorSettings.js';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

/** An error in the developer's environment, which is printed as one line without a stack. */
export class SetupError extends Error {}

export function assertEmulatorCommands() {
  if (!which.sync('firebase', { nothrow: true })) {
    throw new SetupError(
      'Command "firebase" is not on PATH. Install the Firebase CLI: npm install --global firebase-tools@14',
    );
  }
  if (!which.sync('java', { nothrow: true })) {
    throw new SetupError(
      'Command "java" is not on PATH. The Firestore emulator needs Java 17 or later.',
    );
  }
}

export function findChromiumPath() {
  const commands = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : CHROMIUM_COMMANDS;
  const chromiumPath = commands
    .map(command => which.sync(command, { nothrow: true }))
    .find(Boolean);
  if (!chromiumPath) {
    throw new SetupError(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.',
    );
  }
  return chromiumPath;
}

export async function assertPortAvailable(port, serviceName) {
  const server = createServer().listen(port, HOST);
  try {
    await once(server, 'listening');
  } catch (error) {
    throw new SetupError(
      `Port ${port} (${serviceName}) is not available: ${error.code}. Stop the process that uses it, or set PORT_OFFSET=10.`,
    );
  }
  await once(server.close(), 'close');
}

// Makes 127.0.0.1 on each attached Android emulator or USB phone reach this computer's Firebase emulators.
import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { getClientSettings } from './emulatorSettings.js';
import { SetupError } from './prerequisites.js';
import { runScript } from './runScript.js';

// The same lookup as the React Native CLI's.
const ADB_PATH = process.env.ANDROID_HOME
  ? path.join(process.env.ANDROID_HOME, 'platform-tools', 'adb')
  : 'adb';

function runAdb(...adbArguments) {
  return execFileSync(ADB_PATH, adbArguments, { encoding: 'utf8' });
}

runScript(async () => {
  const serialNumbers = runAdb('devices').match(/^\S+(?=\tdevice\b)/gm);
  if (!serialNumbers) {
    throw new SetupError(
      '"adb devices" lists no device. Start an Android emulator or attach a phone.',
    );
  }
  const { authPort, firestorePort, functionsPort } =
    getClientSettings().emulator;
  const ports = [authPort, firestorePort, functionsPort];
  for (const serialNumber of serialNumbers) {
    for (const port of ports) {
      runAdb('-s', serialNumber, 'reverse', `tcp:${port}`, `tcp:${port}`);
    }
    console.log(`Forwarded ports ${ports.join(', ')} of ${serialNumber}.`);
  }
});

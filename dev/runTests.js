import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { stopProcess } from './childProcesses.js';
import { getPortOffset } from './emulatorSettings.js';
import { findChromiumPath } from './prerequisites.js';
import { runScript } from './runScript.js';
import { startEmulators } from './startEmulators.js';

// Tests erase their emulators, so they never use the ports of `npm run dev`.
const TEST_PORT_OFFSET = 10_000;

runScript(async ({ addCleanup }) => {
  findChromiumPath();
  process.env.PORT_OFFSET = getPortOffset() + TEST_PORT_OFFSET;
  await startEmulators(addCleanup);

  const jestProcess = spawn('jest', process.argv.slice(2), {
    stdio: 'inherit',
  });
  addCleanup(() => stopProcess(jestProcess));
  const [exitCode] = await once(jestProcess, 'exit');
  return exitCode ?? 1;
});

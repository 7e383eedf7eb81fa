import { SetupError } from './prerequisites.js';

/**
 * Runs a command-line script. `main({ addCleanup, interruption })` registers what to stop, and the
 * cleanups run in reverse order when it returns or throws, or on a signal. A script that runs
 * until Ctrl-C awaits `interruption`. `main` may return the exit code.
 */
export async function runScript(main) {
  const cleanups = [];
  const interruption = new Promise(resolve => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
      process.on(signal, () => resolve(130));
    }
  });

  let exitCode;
  try {
    exitCode = await Promise.race([
      main({ addCleanup: cleanup => cleanups.unshift(cleanup), interruption }),
      interruption,
    ]);
  } catch (error) {
    console.error(error instanceof SetupError ? error.message : error);
    exitCode = 1;
  }
  for (const cleanup of cleanups) {
    await cleanup();
  }
  process.exit(exitCode ?? 0);
}

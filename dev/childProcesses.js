import { once } from 'node:events';

/** Resolves when `child` has printed `expectedText`, and rejects with its output if it exits. */
export function waitForOutput(child, expectedText) {
  return new Promise((resolve, reject) => {
    let output = '';
    function appendOutput(chunk) {
      output += chunk;
      if (output.includes(expectedText)) {
        child.stdout.off('data', appendOutput).resume();
        child.stderr.off('data', appendOutput).resume();
        resolve(output);
      }
    }
    child.stdout.on('data', appendOutput);
    child.stderr.on('data', appendOutput);
    child.on('close', exitCode =>
      reject(
        new Error(
          `${child.spawnfile} exited with code ${exitCode} before printing "${expectedText}":\n${output}`,
        ),
      ),
    );
  });
}

export async function stopProcess(child) {
  if (child.exitCode === null && child.signalCode === null) {
    child.kill('SIGINT');
    await once(child, 'exit');
  }
}

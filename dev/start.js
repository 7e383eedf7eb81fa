import { parseArgs } from 'node:util';
import { createAdminServices } from '../functions/src/platform/adminServices.js';
import { getFunctionUrl } from '../src/services/firebase/functionUrl.js';
import {
  getClientSettings,
  getPreviewPort,
  PROJECT_ID,
} from './emulatorSettings.js';
import { assertPortAvailable } from './prerequisites.js';
import { runScheduledJobs } from './runScheduledJobs.js';
import { runScript } from './runScript.js';
import { seedApiKey, TEST_API_KEY } from './seed/seedApiKey.js';
import { seedDemoCompany } from './seed/seedDemoCompany.js';
import { seedUsers } from './seed/seedUsers.js';
import { startEmulators } from './startEmulators.js';
import { startPreviewServer } from './startPreviewServer.js';
import { TEST_LOGINS, TEST_PASSWORD } from './testLogins.js';

const SCHEDULED_JOB_INTERVAL_MS = 60_000;

function printInstructions(previewUrl) {
  console.log(`\nTest logins (password: ${TEST_PASSWORD})`);
  for (const { role, email } of Object.values(TEST_LOGINS)) {
    console.log(`  ${role.padEnd(10)} ${email}`);
  }
  console.log(`\nERP link (test key: ${TEST_API_KEY})`);
  console.log(`  ${getFunctionUrl(getClientSettings(), 'handleErpRequest')}`);
  console.log(`\nBuckram is running at ${previewUrl} (Ctrl-C stops it)`);
}

runScript(async ({ addCleanup, interruption }) => {
  const { values: options } = parseArgs({
    options: { empty: { type: 'boolean' } },
  });
  await assertPortAvailable(getPreviewPort(), 'browser preview');

  console.log('Starting the Firebase emulators…');
  await startEmulators(addCleanup);
  const adminServices = createAdminServices({ projectId: PROJECT_ID });

  console.log(options.empty ? 'Seeding users…' : 'Seeding the demo company…');
  const users = await seedUsers(adminServices);
  await seedApiKey(adminServices);
  if (!options.empty) {
    await seedDemoCompany(adminServices, users);
  }

  // The Functions emulator ignores schedules.
  await runScheduledJobs(adminServices);
  const jobTimer = setInterval(
    () => runScheduledJobs(adminServices).catch(console.error),
    SCHEDULED_JOB_INTERVAL_MS,
  );
  addCleanup(() => clearInterval(jobTimer));

  printInstructions(await startPreviewServer(addCleanup));
  return interruption;
});

import * as scheduledJobs from '../functions/src/scheduledJobs.js';

export async function runScheduledJobs(
  { database },
  now = new Date().toISOString(),
) {
  for (const runJob of Object.values(scheduledJobs)) {
    await runJob({ database, now });
  }
}

import { setCompany } from '../../functions/src/appConfig/setCompany.js';
import { runTrustedOperation } from '../../functions/src/operations/runOperation.js';
import { createSeeder } from './createSeeder.js';
import { seedDeliveries } from './seedDeliveries.js';
import { seedExports } from './seedExports.js';
import { seedPartners } from './seedPartners.js';
import { seedStock } from './seedStock.js';

// The company and everyone in it are fictional.
const COMPANY = {
  name: 'Buckram Interlinings Ltd',
  address: 'Plot 27, BSCIC Industrial Estate, Tongi, Gazipur 1710',
  timeZone: 'Asia/Dhaka',
};

export async function seedDemoCompany(adminServices, users) {
  await runTrustedOperation(
    setCompany,
    { ...adminServices, now: new Date().toISOString() },
    COMPANY,
  );
  const seeder = createSeeder(adminServices, users);
  const [partnersByName] = await Promise.all([
    seedPartners(seeder),
    seedStock(seeder),
  ]);
  await seedDeliveries(seeder, partnersByName);
  await seedExports(seeder, partnersByName);
  await seeder.closeClients();
}

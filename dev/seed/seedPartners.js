import { seedContacts } from './seedContacts.js';
import { seedMarket } from './seedMarket.js';
import { seedVisits } from './seedVisits.js';

// [type, name, country, paymentTerms, owner]
const PARTNERS = [
  ['customer', 'Delta Garments', 'BD', 'Net 45 days', 'sales'],
  ['customer', 'Jamuna Fashions', 'BD', 'Net 30 days', 'sales'],
  ['customer', 'Meghna Apparels', 'BD', 'LC 90 days', 'sales'],
  ['customer', 'Padma Knitwear', 'BD', 'Net 30 days', 'sales'],
  ['customer', 'Surma Shirts', 'BD', 'Net 45 days', 'sales'],
  ['customer', 'Teesta Textiles', 'BD', 'Cash', 'secondSales'],
  ['customer', 'Rupsha Outerwear', 'BD', 'LC 90 days', 'secondSales'],
  ['customer', 'Turag Trousers', 'BD', 'Net 30 days', 'secondSales'],
  ['customer', 'Lanka Shirtmakers', 'LK', 'LC at sight', 'sales'],
  ['customer', 'Sài Gòn Tailoring', 'VN', 'LC at sight', 'secondSales'],
  ['customer', 'Hawassa Suiting', 'ET', 'LC 90 days', 'manager'],
  ['supplier', 'Narsingdi Weaving Mills', 'BD', 'Net 30 days', 'manager'],
  ['supplier', 'Nantong Hotmelt Powders', 'CN', 'LC at sight', 'manager'],
  ['supplier', 'Tongi Paper Tubes', 'BD', 'Cash', 'sales'],
];

/** Seeds the field-sales records, and returns `{ id, owner }` for each partner name. */
export async function seedPartners(seeder) {
  const entries = PARTNERS.map(
    async ([type, name, country, paymentTerms, ownerKey]) => {
      const owner = seeder.users[ownerKey];
      const id = await seeder.createOwnedDocument(owner, 'partners', {
        type,
        name,
        country,
        paymentTerms,
        createdBy: owner.id,
      });
      return [name, { id, owner }];
    },
  );
  const partnersByName = Object.fromEntries(await Promise.all(entries));
  await Promise.all([
    seedContacts(seeder, partnersByName),
    seedMarket(seeder, partnersByName),
    seedVisits(seeder, partnersByName),
  ]);
  return partnersByName;
}

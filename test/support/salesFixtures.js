import { NEW_VISIT_FIELDS } from '#domain/visits.js';
import { createUser, readDocument } from './backend.js';
import { createOwnedDocument, createPartner } from './fixtures.js';

export const CONTACT_CONTENT = {
  name: 'Nusrat Jahan',
  phone: '+8801711234567',
  email: 'nusrat@delta.example',
  designation: null,
};
export const BRAND_CONTENT = {
  kind: 'brand',
  name: 'Northvale',
  partnerId: null,
  notes: null,
};
export const PRICE_CONTENT = {
  pricePerMetre: '50.0000',
  currency: 'BDT',
  observedOn: '2025-03-01',
};
export const VISIT_CONTENT = {
  ...NEW_VISIT_FIELDS,
  date: '2025-03-10',
  purpose: 'Collar fusing trial',
  plannedLat: 23.99,
  plannedLng: 90.3877,
};

export function createContact(owner, partner, content) {
  return createOwnedDocument(owner, 'contacts', {
    ...CONTACT_CONTENT,
    partnerId: partner.id,
    ...content,
  });
}

export function createBrand(owner, content) {
  return createOwnedDocument(owner, 'marketEntities', {
    ...BRAND_CONTENT,
    ...content,
  });
}

export function createPrice(owner, brand, content) {
  return createOwnedDocument(owner, 'priceObservations', {
    ...PRICE_CONTENT,
    marketEntityId: brand.id,
    ...content,
  });
}

export function createVisit(owner, partner, content) {
  return createOwnedDocument(owner, 'visitPlans', {
    ...VISIT_CONTENT,
    partnerId: partner.id,
    ...content,
  });
}

/** Creates a sales user and their customer, Delta Garments. */
export async function createPartnerScenario(content) {
  const sales = await createUser('sales');
  return { sales, partner: await createPartner(sales, content) };
}

/** Creates a sales user, their customer and a visit to it on 10 March 2025. */
export async function createVisitScenario(content) {
  const { sales, partner } = await createPartnerScenario();
  const visit = await createVisit(sales, partner, content);
  return {
    sales,
    partner,
    visit,
    readVisit: () => readDocument(`visitPlans/${visit.id}`),
  };
}

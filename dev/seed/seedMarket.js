import { PRICE_DECIMAL_COUNT } from '#domain/prices.js';

const PRICE_INTERVAL_DAYS = 24;

// Prices are oldest first.
const MARKET_ENTITIES = [
  {
    kind: 'brand',
    name: 'Northvale',
    partnerName: 'Delta Garments',
    ownerKey: 'sales',
    notes: 'Formal shirts. Nominates collar interlining each season.',
    pricesByCurrency: { USD: [0.39, 0.395, 0.4125] },
  },
  {
    kind: 'brand',
    name: 'Ash & Alder',
    partnerName: 'Delta Garments',
    ownerKey: 'sales',
    notes: 'Asks for a recycled base fabric.',
    pricesByCurrency: { USD: [0.52, 0.52] },
  },
  {
    kind: 'brand',
    name: 'Corvo',
    ownerKey: 'sales',
    notes: null,
    pricesByCurrency: {},
  },
  {
    kind: 'brand',
    name: 'Fjellmark',
    partnerName: 'Rupsha Outerwear',
    ownerKey: 'secondSales',
    notes: 'Outerwear. Needs low-temperature fusing.',
    pricesByCurrency: { EUR: [0.61] },
  },
  {
    kind: 'competitor',
    name: 'Eastbond',
    ownerKey: 'sales',
    notes:
      'Woven fusible, 112 cm. Cutting prices in Gazipur to win shirt lines.',
    pricesByCurrency: {
      BDT: [52, 52.5, 51, 51.5, 49.75, 47.5],
      USD: [0.44, 0.42],
    },
  },
  {
    kind: 'competitor',
    name: 'Kestrel Fusibles',
    ownerKey: 'secondSales',
    notes: 'Imported non-woven. Six weeks of lead time.',
    pricesByCurrency: { BDT: [21, 21.5, 22.25, 24] },
  },
  {
    kind: 'competitor',
    name: 'Sonali Coating',
    ownerKey: 'manager',
    notes: null,
    pricesByCurrency: { BDT: [64, 63, 65.5] },
  },
];

function getPriceFields(seeder, pricesByCurrency, ageDays) {
  return Object.entries(pricesByCurrency).flatMap(
    ([currency, prices], currencyIndex) =>
      prices.toReversed().map((price, priceIndex) => ({
        currency,
        pricePerMetre: price.toFixed(PRICE_DECIMAL_COUNT),
        observedOn: seeder.getDate(
          -(ageDays + currencyIndex + priceIndex * PRICE_INTERVAL_DAYS),
        ),
      })),
  );
}

export function seedMarket(seeder, partnersByName) {
  return Promise.all(
    MARKET_ENTITIES.map(
      async (
        { partnerName, ownerKey, pricesByCurrency, ...content },
        entityIndex,
      ) => {
        const owner = seeder.users[ownerKey];
        const marketEntityId = await seeder.createOwnedDocument(
          owner,
          'marketEntities',
          { ...content, partnerId: partnersByName[partnerName]?.id ?? null },
        );
        await Promise.all(
          getPriceFields(seeder, pricesByCurrency, entityIndex).map(fields =>
            seeder.createOwnedDocument(owner, 'priceObservations', {
              ...fields,
              marketEntityId,
            }),
          ),
        );
      },
    ),
  );
}

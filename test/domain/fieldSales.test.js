import { formatPrice, getPriceHistory } from '#domain/prices.js';
import { createContactContentSchema } from '#domain/schemas/contacts.js';
import { createSavePriceSchema } from '#domain/schemas/market.js';
import { createSaveVisitSchema } from '#domain/schemas/visits.js';
import { validateValues } from '#domain/validation.js';

const IDENTITY = { id: 'record', baseVersion: 0 };
const TODAY = '2025-03-10';

describe('phone numbers', () => {
  const validatePhone = (phone, country) =>
    validateValues(createContactContentSchema(country), {
      name: 'Nusrat',
      phone,
    });

  test.each([
    ['01711-234567', 'BD', '+8801711234567'],
    ['০১৭১১ ২৩৪৫৬৭', 'BD', '+8801711234567'],
    ['008801711234567', 'BD', '+8801711234567'],
    ['+880 1711 234567 ext. 12', 'BD', '+8801711234567 ext. 12'],
    ['+44 (0)20 7946 0958', 'BD', '+442079460958'],
    ['071 234 5678', 'LK', '+94712345678'],
    [' ', 'BD', null],
  ])('%j in %s is stored as %j', (phone, country, expected) => {
    expect(validatePhone(phone, country).values.phone).toBe(expected);
  });

  test.each(['0171', 'ask reception', '01711234567 / 01811234567'])(
    '%j is refused',
    phone => {
      expect(validatePhone(phone, 'BD').fieldIssues).toEqual([
        { field: 'phone', issue: { code: 'invalidPhone' } },
      ]);
    },
  );
});

describe('prices', () => {
  const createPriceFields = (observedOn, pricePerMetre, currency = 'BDT') => ({
    observedOn,
    pricePerMetre,
    currency,
  });

  test.each([
    [{ pricePerMetre: '0' }, 'notPositive'],
    [{ pricePerMetre: '0.41255' }, 'tooManyDecimals'],
    [{ currency: 'XYZ' }, 'invalidCurrency'],
    [{ observedOn: '2025-03-11' }, 'futureDate'],
  ])('%j gives the issue %s', (fields, code) => {
    const { fieldIssues } = validateValues(createSavePriceSchema(TODAY), {
      ...IDENTITY,
      ...createPriceFields(TODAY, '48.5'),
      marketEntityId: 'brand',
      ...fields,
    });

    expect(fieldIssues).toMatchObject([{ issue: { code } }]);
  });

  test.each([
    ['48.5000', 'BDT 48.50'],
    ['0.4125', 'BDT 0.4125'],
    ['0.3950', 'BDT 0.395'],
    ['12500.0000', 'BDT 12,500.00'],
  ])('%s is shown as %s', (pricePerMetre, expected) => {
    expect(formatPrice({ pricePerMetre, currency: 'BDT' })).toBe(expected);
  });

  test('a change is measured only within one currency', () => {
    const history = getPriceHistory([
      createPriceFields('2025-03-02', '0.4000', 'USD'),
      createPriceFields('2025-03-03', '55.0000'),
      createPriceFields('2025-03-01', '50.0000'),
    ]);

    expect(history.map(price => price.changePercent)).toEqual([10, null, null]);
  });

  test('a queued price is newer than a saved one of the same day', () => {
    const [latestPrice] = getPriceHistory([
      createPriceFields(TODAY, '45.0000'),
      {
        ...createPriceFields(TODAY, '50.0000'),
        updatedAt: '2025-03-10T09:00:00.000Z',
      },
    ]);

    expect(latestPrice).toMatchObject({
      pricePerMetre: '45.0000',
      changePercent: -10,
    });
  });
});

test('the visit form refuses a past date', () => {
  const { fieldIssues } = validateValues(createSaveVisitSchema(TODAY), {
    ...IDENTITY,
    partnerId: 'partner',
    date: '2025-03-09',
    purpose: 'Agree prices',
  });

  expect(fieldIssues).toEqual([{ field: 'date', issue: { code: 'pastDate' } }]);
});

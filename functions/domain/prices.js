import Decimal from 'decimal.js';
import { formatDecimal } from './numberFormat.js';

// firestore.rules repeats these three values.
export const CURRENCIES = [
  'BDT',
  'USD',
  'EUR',
  'GBP',
  'CNY',
  'INR',
  'HKD',
  'IDR',
  'JPY',
  'KRW',
  'LKR',
  'PKR',
  'THB',
  'TRY',
  'TWD',
  'VND',
];
export const PRICE_DECIMAL_COUNT = 4;
export const MAX_PRICE = 1_000_000;

export const DEFAULT_CURRENCY = 'BDT';

/** Formats with two to four decimals: `BDT 48.50`, `USD 0.4125`. */
export function formatPrice({ pricePerMetre, currency }) {
  const [integer, fraction] = pricePerMetre.split('.');
  return `${currency} ${formatDecimal(integer)}.${fraction.replace(/0{1,2}$/, '')}`;
}

// Of one day's observations, the last saved is the newest. A queued one has no `updatedAt` yet.
function getSaveTime({ updatedAt }) {
  return updatedAt ? Date.parse(updatedAt) : Number.MAX_SAFE_INTEGER;
}

function getChangePercent(price, previousPrice) {
  return new Decimal(price)
    .minus(previousPrice)
    .times(100)
    .dividedBy(previousPrice)
    .toNumber();
}

/**
 * Returns `observations` newest first, each with `changePercent` from the previous one in its
 * currency, or null if there is none.
 */
export function getPriceHistory(observations) {
  const previousPricesByCurrency = new Map();
  return [...observations]
    .sort(
      (left, right) =>
        Date.parse(left.observedOn) - Date.parse(right.observedOn) ||
        getSaveTime(left) - getSaveTime(right),
    )
    .map(observation => {
      const { currency, pricePerMetre } = observation;
      const previousPrice = previousPricesByCurrency.get(currency);
      previousPricesByCurrency.set(currency, pricePerMetre);
      return {
        ...observation,
        changePercent: previousPrice
          ? getChangePercent(pricePerMetre, previousPrice)
          : null,
      };
    })
    .reverse();
}

import { formatQuantity } from '#domain/numberFormat.js';
import { isPositiveQuantity } from '#domain/quantity.js';

export function formatBalanceChange(qty, unit) {
  return (isPositiveQuantity(qty) ? '+' : '') + formatQuantity(qty, unit);
}

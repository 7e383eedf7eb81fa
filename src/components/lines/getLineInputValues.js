import { formatDecimalForInput } from '#domain/numberFormat.js';

/** Converts stored lines to the values of a form's `lines` field. */
export function getLineInputValues(lines) {
  return lines.map(({ itemId, qty }) => ({
    itemId,
    qty: formatDecimalForInput(qty),
  }));
}

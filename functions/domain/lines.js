import { formatDecimal } from './numberFormat.js';
import {
  compareQuantities,
  isPositiveQuantity,
  subtractQuantities,
  sumQuantities,
} from './quantity.js';

// A line is `{ itemId, qty }`, in the item's unit.

export function getItemQuantity(lines, itemId) {
  return sumQuantities(
    lines.filter(line => line.itemId === itemId).map(line => line.qty),
  );
}

/** Returns the positive remainder of each line after `subtrahendLines`. */
export function subtractLines(lines, subtrahendLines) {
  return lines
    .map(({ itemId, qty }) => ({
      itemId,
      qty: subtractQuantities(qty, getItemQuantity(subtrahendLines, itemId)),
    }))
    .filter(line => isPositiveQuantity(line.qty));
}

/** Returns a `{ field, issue }` with `code` for each line above its quantity in `limitLines`. */
export function findExcessLineIssues(lines, limitLines, code) {
  return lines.flatMap(({ itemId, qty }, lineIndex) => {
    const maxQty = getItemQuantity(limitLines, itemId);
    return compareQuantities(qty, maxQty) > 0
      ? [
          {
            field: `lines[${lineIndex}].qty`,
            issue: { code, maxQty: formatDecimal(maxQty) },
          },
        ]
      : [];
  });
}

/** Compares items and quantities, ignoring order. */
export function areLinesEqual(leftLines, rightLines) {
  return (
    subtractLines(leftLines, rightLines).length === 0 &&
    subtractLines(rightLines, leftLines).length === 0
  );
}

/** Returns `line` with the item details that a printed document must keep. */
export function addItemDetails(
  line,
  { code, description, widthCm, colour, unit },
) {
  return { ...line, code, description, widthCm, colour, unit };
}

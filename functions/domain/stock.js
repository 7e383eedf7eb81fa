import {
  compareQuantities,
  negateQuantity,
  ZERO_QUANTITY,
} from './quantity.js';

export const MOVEMENT_TYPES = ['in', 'out', 'adjust'];

/** Returns the signed change that a movement makes to the balance. */
export function getBalanceChange({ type, qty }) {
  return type === 'out' ? negateQuantity(qty) : qty;
}

export function isLowStock({ availableQty, reorderLevel, isArchived }) {
  return !isArchived && compareQuantities(availableQty, reorderLevel) <= 0;
}

export function isOutOfStock({ availableQty, isArchived }) {
  return !isArchived && availableQty === ZERO_QUANTITY;
}

/** Item codes with equal keys are the same code. */
export function getCodeKey(code) {
  return code.trim().toUpperCase();
}

/**
 * Barcodes with equal keys are the same barcode. Scanners report one GTIN with 12, 13 or 14
 * digits, so those are padded; leading zeros are significant in any other barcode.
 */
export function getBarcodeKey(barcode) {
  const trimmedBarcode = barcode.trim();
  return /^\d{12,14}$/.test(trimmedBarcode)
    ? trimmedBarcode.padStart(14, '0')
    : trimmedBarcode;
}

/** Returns the stored fields that are derived from an item's content and balance. */
export function getDerivedItemFields(item) {
  return {
    codeKey: getCodeKey(item.code),
    barcodeKey: item.barcode && getBarcodeKey(item.barcode),
    isLowStock: isLowStock(item),
  };
}

export const NEW_ITEM_FIELDS = {
  availableQty: ZERO_QUANTITY,
  movementCount: 0,
  isArchived: false,
};

/** Returns the item whose barcode, or else whose code, is `scannedText`. */
export function findItemByScannedText(items, scannedText) {
  const barcodeKey = getBarcodeKey(scannedText);
  const codeKey = getCodeKey(scannedText);
  return (
    items.find(item => item.barcodeKey === barcodeKey) ??
    items.find(item => item.codeKey === codeKey)
  );
}

/** Returns a `{ field, issue }` for the code and for the barcode that another of `items` has. */
export function findDuplicateItemIssues({ id, code, barcode }, items) {
  const codeKey = getCodeKey(code);
  const barcodeKey = barcode && getBarcodeKey(barcode);
  const itemWithSameCode = items.find(
    item => item.codeKey === codeKey && item.id !== id,
  );
  const itemWithSameBarcode =
    barcodeKey &&
    items.find(item => item.barcodeKey === barcodeKey && item.id !== id);
  return [
    itemWithSameCode && { field: 'code', issue: { code: 'duplicateCode' } },
    itemWithSameBarcode && {
      field: 'barcode',
      issue: { code: 'duplicateBarcode', itemCode: itemWithSameBarcode.code },
    },
  ].filter(Boolean);
}

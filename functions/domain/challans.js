import { getCreationFields } from './events.js';
import { addItemDetails, getItemQuantity } from './lines.js';
import { isPositiveQuantity } from './quantity.js';
import { DEFAULT_TIME_ZONE } from './time.js';

export const CHALLAN_STATUSES = ['draft', 'dispatched', 'delivered'];

export function getNewChallanFields(context, request) {
  return {
    ...getCreationFields(context),
    number: null,
    status: 'draft',
    isOpen: true,
    requestId: request.id,
    requestNumber: request.number,
    customerId: request.customerId,
    address: request.address,
    customerReference: request.customerReference,
    receiverName: null,
    proofPhotoUrl: null,
    dispatchedAt: null,
    deliveredAt: null,
    // Dispatch fills these from getChallanPrintFields.
    customerName: null,
    company: null,
    omittedLines: [],
  };
}

/** `company` is missing until the server console sets it. */
export function getCompanyPrintFields(company) {
  return {
    name: company?.name ?? null,
    address: company?.address ?? null,
    timeZone: company?.timeZone ?? DEFAULT_TIME_ZONE,
  };
}

/**
 * Returns what a printed challan shows of other documents. Dispatch stores it, so a reprint is
 * identical after a rename. `items[index]` is the item of `request.lines[index]`.
 */
export function getChallanPrintFields({
  challan,
  request,
  customer,
  company,
  items,
}) {
  const lines = request.lines.map(({ itemId, qty: requestedQty }, lineIndex) =>
    addItemDetails(
      { itemId, qty: getItemQuantity(challan.lines, itemId), requestedQty },
      items[lineIndex],
    ),
  );
  return {
    customerName: customer.name,
    company: getCompanyPrintFields(company),
    lines: lines.filter(line => isPositiveQuantity(line.qty)),
    omittedLines: lines.filter(line => !isPositiveQuantity(line.qty)),
  };
}

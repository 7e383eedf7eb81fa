import {
  getChallanPrintFields,
  getCompanyPrintFields,
} from '#domain/challans.js';
import { addItemDetails } from '#domain/lines.js';
import { createPreconditionError } from '#domain/OperationError.js';
import { useCompany } from './appConfig.js';
import { useDocumentReader } from './documents.js';

/** Returns functions that collect a printed document's data from the cache, so they work offline. */
export function usePrintData() {
  const company = useCompany();
  const getCachedDocument = useDocumentReader();

  // A placeholder name must never reach paper.
  function requireDocument(collectionName, id) {
    const document = getCachedDocument(collectionName, id);
    if (!document) {
      throw createPreconditionError(
        'print_data_missing',
        `Document "${collectionName}/${id}" is not cached.`,
      );
    }
    return document;
  }

  const requireItem = line => requireDocument('stockItems', line.itemId);

  function getChallanPrintData(challan) {
    if (challan.status !== 'draft') {
      return challan;
    }
    const request = requireDocument('deliveryRequests', challan.requestId);
    return {
      ...challan,
      ...getChallanPrintFields({
        challan,
        request,
        company,
        customer: requireDocument('partners', challan.customerId),
        items: request.lines.map(requireItem),
      }),
    };
  }

  function getExportPrintData(exportOrder, lines) {
    return {
      exportOrder,
      company: getCompanyPrintFields(company),
      customerName: requireDocument('partners', exportOrder.customerId).name,
      lines: lines.map(line => addItemDetails(line, requireItem(line))),
    };
  }

  return { getChallanPrintData, getExportPrintData };
}

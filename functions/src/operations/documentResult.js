/** Returns the callable result for a request, challan or export. */
export function getDocumentResult({ id, number, status, contentVersion }) {
  return { id, number, status, contentVersion };
}

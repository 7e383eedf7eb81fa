import { useCachedDocument } from './documents.js';

/** Both counts are 0 for a user who approves nothing, whose cache has neither card. */
export function useApprovalCounts() {
  return {
    requestCount:
      useCachedDocument('decisionPoints', 'pending_approval_requests')?.count ??
      0,
    qcCount:
      useCachedDocument('decisionPoints', 'pending_approval_qc')?.count ?? 0,
  };
}

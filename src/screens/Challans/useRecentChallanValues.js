import { useMemo } from 'react';
import { useCollection } from '../../services/api/documents.js';

const SCANNED_CHALLAN_COUNT = 50;
const SUGGESTION_COUNT = 5;

/** Returns the distinct values of `field` on the latest challans, as suggestions. */
export function useRecentChallanValues(field) {
  const { documents } = useCollection('challans');
  return useMemo(() => {
    const values = documents
      .slice(0, SCANNED_CHALLAN_COUNT)
      .map(challan => challan[field]);
    return [...new Set(values)].slice(0, SUGGESTION_COUNT);
  }, [documents, field]);
}

import { useMemo } from 'react';
import { useSearch } from '../../hooks/useSearch.js';
import { useCollection } from '../../services/api/documents.js';
import { createSearchIndex } from '../../utils/createSearchIndex.js';
import { joinDetails } from '../../utils/joinDetails.js';

/** Searches the requests, challans or exports of `listFilter` by customer, number, reference and vehicle. */
export function useOrderSearch(listFilter) {
  const { getDocument: getPartner } = useCollection('partners');
  const searchOrders = useMemo(
    () =>
      createSearchIndex(order =>
        joinDetails(
          getPartner(order.customerId)?.name,
          order.number,
          order.requestNumber,
          order.customerReference,
          order.vehicle,
        ),
      ),
    [getPartner],
  );
  return useSearch(listFilter.records, searchOrders, listFilter.routeFilter);
}

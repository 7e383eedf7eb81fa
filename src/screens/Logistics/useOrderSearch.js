import { useSearch } from '../../hooks/useSearch.js';
import { useCollection } from '../../services/api/documents.js';
import { createSearchIndex } from '../../utils/createSearchIndex.js';

// `getPartner` is replaced when a partner changes. Until then, an index outlives its screen.
const searchIndexesByPartnerGetter = new WeakMap();

function getSearchIndex(getPartner) {
  if (!searchIndexesByPartnerGetter.has(getPartner)) {
    searchIndexesByPartnerGetter.set(
      getPartner,
      createSearchIndex(order =>
        [
          getPartner(order.customerId)?.name,
          order.number,
          order.requestNumber,
          order.customerReference,
          order.vehicle,
        ]
          .filter(Boolean)
          .join(' '),
      ),
    );
  }
  return searchIndexesByPartnerGetter.get(getPartner);
}

/** Searches the requests, challans or exports of `listFilter` by customer, number, reference and vehicle. */
export function useOrderSearch(listFilter) {
  const searchOrders = getSearchIndex(useCollection('partners').getDocument);
  return useSearch(listFilter.records, searchOrders, listFilter.routeFilter);
}

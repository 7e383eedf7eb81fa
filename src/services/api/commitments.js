import { getItemAvailability, indexCommitments } from '#domain/commitments.js';
import { useCollection } from './documents.js';

// Every change replaces a collection's `documents`, so all screens and rows share one index.
const commitmentIndexesByOrders = new WeakMap();

function getCommitmentIndex({ documents }) {
  if (!commitmentIndexesByOrders.has(documents)) {
    commitmentIndexesByOrders.set(documents, indexCommitments(documents));
  }
  return commitmentIndexesByOrders.get(documents);
}

/**
 * Returns `getAvailability(item)`; see getItemAvailability. It returns null until the item, the
 * requests and the exports have loaded.
 */
export function useItemAvailability(excludedOrderId) {
  const collections = [
    useCollection('deliveryRequests'),
    useCollection('exports'),
  ];
  const isLoading = collections.some(collection => collection.isLoading);
  return item =>
    isLoading || !item.availableQty
      ? null
      : getItemAvailability(
          item,
          collections.map(getCommitmentIndex),
          excludedOrderId,
        );
}

/** Returns `{ order, qty }` for each order in `collectionName` that commits stock of `itemId`. */
export function useItemCommitments(collectionName, itemId) {
  const collection = useCollection(collectionName);
  const commitment = getCommitmentIndex(collection).get(itemId);
  return Array.from(
    commitment?.quantitiesByOrderId ?? [],
    ([orderId, qty]) => ({
      order: collection.getDocument(orderId),
      qty,
    }),
  );
}

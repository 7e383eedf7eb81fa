import { useMemo } from 'react';
import { formatPrice, getPriceHistory } from '#domain/prices.js';
import { createGroupIndex } from '../../utils/createGroupIndex.js';
import { joinDetails } from '../../utils/joinDetails.js';
import { useCollection } from './documents.js';
import { createSetRequest, useOperation } from './operations.js';

const getEntityObservations = createGroupIndex('marketEntityId');

/** Returns the prices of a brand or competitor, as getPriceHistory does. */
export function usePriceHistory(marketEntityId) {
  const { documents, isLoading } = useCollection('priceObservations');
  const observations = getEntityObservations(documents, marketEntityId);
  const prices = useMemo(() => getPriceHistory(observations), [observations]);
  return { prices, isLoading };
}

export function useSavePrice() {
  return useOperation(
    ({ marketEntityId, ...values }, { user, t, getCachedDocument }) =>
      createSetRequest({
        collectionName: 'priceObservations',
        values,
        user,
        creationFields: { marketEntityId },
        referencedPaths: [`marketEntities/${marketEntityId}`],
        summary: {
          title: joinDetails(
            getCachedDocument('marketEntities', marketEntityId)?.name,
            formatPrice(values),
          ),
          description: t(
            values.baseVersion === 0 ? 'prices.new' : 'prices.edited',
          ),
        },
      }),
  );
}

import { createSetRequest, useOperation } from './operations.js';
import { useSaveWithChild } from './ownedDocuments.js';
import { useSavePrice } from './priceObservations.js';

/** The values may include the first `price` of a new brand or competitor. */
export function useSaveMarketEntity() {
  const savePrice = useSavePrice();
  const saveEntity = useOperation((values, { user, t }) =>
    createSetRequest({
      collectionName: 'marketEntities',
      values,
      user,
      referencedPaths: values.partnerId ? [`partners/${values.partnerId}`] : [],
      summary: {
        title: values.name,
        description: t(
          `market.${values.baseVersion === 0 ? 'new' : 'edited'}.${values.kind}`,
        ),
      },
    }),
  );
  const saveWithPrice = useSaveWithChild(
    saveEntity,
    savePrice,
    'priceObservations',
  );
  return ({ price, ...entity }) =>
    saveWithPrice(entity, price && { ...price, marketEntityId: entity.id });
}

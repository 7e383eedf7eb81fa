import { useTranslation } from 'react-i18next';
import { formatDecimalForInput } from '#domain/numberFormat.js';
import { DEFAULT_CURRENCY, formatPrice } from '#domain/prices.js';
import { createSavePriceSchema } from '#domain/schemas/market.js';
import { DeletableFormSheet } from '../../components/form/DeletableFormSheet.jsx';
import { useCalendar } from '../../hooks/useCalendar.js';
import { useDocumentIdentity } from '../../hooks/useDocumentIdentity.js';
import { useInitialDocument } from '../../hooks/useInitialDocument.js';
import { useOperationForm } from '../../hooks/useOperationForm.js';
import {
  usePriceHistory,
  useSavePrice,
} from '../../services/api/priceObservations.js';
import { PriceFields } from './PriceFields.jsx';

/** Route parameters: `marketEntityId`, and `priceId` to edit a price. */
export function PriceFormSheet({ route }) {
  const { t } = useTranslation();
  const { marketEntityId, priceId } = route.params;
  const { today } = useCalendar();
  const price = useInitialDocument('priceObservations', priceId);
  const [latestPrice] = usePriceHistory(marketEntityId).prices;
  const form = useOperationForm({
    initialValues: {
      ...useDocumentIdentity(price),
      marketEntityId,
      pricePerMetre: price ? formatDecimalForInput(price.pricePerMetre) : '',
      currency: (price ?? latestPrice)?.currency ?? DEFAULT_CURRENCY,
      observedOn: price?.observedOn ?? today,
    },
    schema: createSavePriceSchema(today),
    onSubmit: useSavePrice(),
    successText: t('prices.saved'),
  });
  return (
    <DeletableFormSheet
      form={form}
      title={t(price ? 'prices.edit' : 'prices.new')}
      submitLabel={t('common.save')}
      deletion={
        price && {
          collectionName: 'priceObservations',
          document: price,
          name: formatPrice(price),
          label: t('prices.delete'),
          successText: t('prices.deleted'),
        }
      }
    >
      <PriceFields form={form} autoFocus={!price} />
    </DeletableFormSheet>
  );
}

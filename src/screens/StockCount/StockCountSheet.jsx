import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatQuantity } from '#domain/numberFormat.js';
import { subtractQuantities } from '#domain/quantity.js';
import { parseQuantityText } from '#domain/schemas/decimalFields.js';
import { stockCountFormSchema } from '#domain/schemas/stock.js';
import { Notice } from '../../components/feedback/Notice.jsx';
import { FormSheet } from '../../components/form/FormLayout.jsx';
import { QuantityField } from '../../components/form/QuantityField.jsx';
import { useOperationForm } from '../../hooks/useOperationForm.js';
import { useCachedDocument } from '../../services/api/documents.js';
import {
  useHasQueuedMovement,
  usePostStockCount,
} from '../../services/api/stockCounts.js';
import { useIsOnline } from '../../services/api/syncStatus.js';
import { joinDetails } from '../../utils/joinDetails.js';
import { formatBalanceChange } from '../Stock/formatBalanceChange.js';
import { ItemReference } from '../Stock/ItemReference.jsx';

function useDisabledReason(item) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const hasQueuedMovement = useHasQueuedMovement(item.id);
  if (item.isArchived) {
    return t('errors.item_archived', { itemCode: item.code });
  }
  if (!isOnline) {
    return t('sync.needsConnection.stockCount');
  }
  return hasQueuedMovement && t('stockCount.queuedMovement');
}

function CountDifference({ countedQty, expectedAvailableQty, unit }) {
  const { t } = useTranslation();
  if (countedQty === null) {
    return null;
  }
  if (countedQty === expectedAvailableQty) {
    return (
      <Notice
        tone="success"
        title={t('stockCount.noDifference')}
        message={t('stockCount.noAdjustment')}
      />
    );
  }
  return (
    <Notice
      tone="warning"
      title={t('stockCount.difference', {
        quantity: formatBalanceChange(
          subtractQuantities(countedQty, expectedAvailableQty),
          unit,
        ),
      })}
      message={t('stockCount.adjustment', {
        quantity: formatQuantity(countedQty, unit),
      })}
    />
  );
}

export function StockCountSheet({ navigation, route }) {
  const { t } = useTranslation();
  const postStockCount = usePostStockCount();
  const item = useCachedDocument('stockItems', route.params.itemId);
  // It does not follow the live balance: a movement during the count must be confirmed.
  const [expectedAvailableQty, setExpectedAvailableQty] = useState(
    item.availableQty,
  );

  async function saveCount({ countedQty }) {
    try {
      return await postStockCount({ item, countedQty, expectedAvailableQty });
    } catch (error) {
      if (error.details?.reason === 'balance_changed') {
        setExpectedAvailableQty(error.details.availableQty);
      }
      throw error;
    }
  }

  const form = useOperationForm({
    initialValues: { countedQty: '' },
    schema: stockCountFormSchema,
    onSubmit: saveCount,
    successText: t('stockCount.saved'),
    onSaved: ({ countedQty }) =>
      navigation.popTo('StockCount', {
        lastCount: joinDetails(
          item.code,
          formatQuantity(countedQty, item.unit),
        ),
      }),
  });

  return (
    <FormSheet
      form={form}
      title={t('stockCount.countItem')}
      submitLabel={t('stockCount.save')}
      disabledReason={useDisabledReason(item)}
    >
      <ItemReference item={item} availableQty={expectedAvailableQty} />
      <QuantityField
        form={form}
        name="countedQty"
        label={t('stockCount.counted')}
        unit={item.unit}
        enterKeyHint="done"
        autoFocus
      />
      <CountDifference
        countedQty={parseQuantityText(form.values.countedQty)}
        expectedAvailableQty={expectedAvailableQty}
        unit={item.unit}
      />
    </FormSheet>
  );
}

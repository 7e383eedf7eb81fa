import SwapIcon from 'lucide-react-native/icons/arrow-right-left';
import { useTranslation } from 'react-i18next';
import { formatQuantity } from '#domain/numberFormat.js';
import {
  addQuantities,
  convertQuantity,
  getConvertibleUnits,
  isNegativeQuantity,
  negateQuantity,
  ZERO_QUANTITY,
} from '#domain/quantity.js';
import { parseQuantityText } from '#domain/schemas/decimalFields.js';
import {
  ADJUSTMENT_DIRECTIONS,
  movementFormSchema,
} from '#domain/schemas/stock.js';
import { getBalanceChange, MOVEMENT_TYPES } from '#domain/stock.js';
import { DetailRow } from '../../components/DetailRow.jsx';
import { FormSheet } from '../../components/form/FormLayout.jsx';
import { QuantityField } from '../../components/form/QuantityField.jsx';
import { SegmentedField } from '../../components/form/SegmentedField.jsx';
import { SuggestedTextField } from '../../components/form/SuggestedTextField.jsx';
import { TextField } from '../../components/form/TextField.jsx';
import { Column } from '../../components/layout/Stack.jsx';
import { LinkButton } from '../../components/LinkButton.jsx';
import { useOperationForm } from '../../hooks/useOperationForm.js';
import { useCachedDocument } from '../../services/api/documents.js';
import {
  usePendingBalanceChange,
  usePostMovement,
} from '../../services/api/stockMovements.js';
import { useIsOnline } from '../../services/api/syncStatus.js';
import { ItemReference } from './ItemReference.jsx';
import { ICONS_BY_MOVEMENT_TYPE } from './MovementRow.jsx';

function applyDirection({ direction, ...movement }) {
  const isDecrease = movement.type === 'adjust' && direction === 'decrease';
  return isDecrease
    ? { ...movement, qty: negateQuantity(movement.qty) }
    : movement;
}

function BalancePreview({ item, pendingChange, values }) {
  const { t } = useTranslation();
  const enteredQty = parseQuantityText(values.qty);
  if (enteredQty === null) {
    return null;
  }
  const qty = convertQuantity(enteredQty, values.unit, item.unit);
  const balance = addQuantities(
    addQuantities(item.availableQty, pendingChange),
    getBalanceChange(applyDirection({ ...values, qty })),
  );
  return (
    <>
      {values.unit !== item.unit && (
        <DetailRow
          label={t('stock.convertedQuantity')}
          value={formatQuantity(qty, item.unit)}
        />
      )}
      {pendingChange !== ZERO_QUANTITY && (
        <DetailRow
          label={t('stock.pendingChange')}
          value={formatQuantity(pendingChange, item.unit)}
        />
      )}
      <DetailRow
        label={t('stock.balanceAfter')}
        value={formatQuantity(balance, item.unit)}
        color={isNegativeQuantity(balance) ? 'criticalText' : undefined}
      />
    </>
  );
}

export function MovementFormSheet({ route }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const postMovement = usePostMovement();
  const item = useCachedDocument('stockItems', route.params.itemId);
  const pendingChange = usePendingBalanceChange(item);
  const form = useOperationForm({
    initialValues: {
      itemId: item.id,
      type: 'in',
      direction: 'increase',
      qty: '',
      unit: item.unit,
      reason: '',
      reference: '',
    },
    schema: movementFormSchema,
    onSubmit: values => postMovement(applyDirection(values)),
    successText: t('stock.movementSaved'),
  });
  const { type, unit } = form.values;
  const otherUnit = getConvertibleUnits(item.unit).find(
    convertibleUnit => convertibleUnit !== unit,
  );

  return (
    <FormSheet
      form={form}
      title={t('stock.movementTitle')}
      submitLabel={t('stock.saveMovement')}
      disabledReason={
        type === 'out' && !isOnline && t('sync.needsConnection.stockOut')
      }
    >
      <ItemReference item={item} />
      <SegmentedField
        form={form}
        name="type"
        options={MOVEMENT_TYPES.map(value => ({
          value,
          label: t(`options.${value}`),
          icon: ICONS_BY_MOVEMENT_TYPE[value],
        }))}
      />
      {type === 'adjust' && (
        <SegmentedField
          form={form}
          name="direction"
          options={ADJUSTMENT_DIRECTIONS.map(value => ({
            value,
            label: t(`options.${value}`),
          }))}
        />
      )}
      <Column gap="xs">
        <QuantityField
          form={form}
          name="qty"
          label={t('fields.qty')}
          unit={otherUnit ? undefined : unit}
          trailing={
            otherUnit && (
              <LinkButton
                label={unit}
                aria-label={t(`stock.switchUnit.${otherUnit}`)}
                trailingIcon={SwapIcon}
                onPress={() => form.setValue('unit', otherUnit)}
              />
            )
          }
        />
        <BalancePreview
          item={item}
          pendingChange={pendingChange}
          values={form.values}
        />
      </Column>
      <SuggestedTextField
        form={form}
        name="reason"
        label={t('fields.reason')}
        suggestions={t(`stock.reasonSuggestions.${type}`, {
          returnObjects: true,
        })}
      />
      <TextField
        form={form}
        name="reference"
        label={t('fields.reference')}
        placeholder={t('common.optional')}
        autoCapitalize="characters"
        enterKeyHint="done"
      />
    </FormSheet>
  );
}

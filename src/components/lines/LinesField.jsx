import PlusIcon from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_LINE_COUNT } from '#domain/limits.js';
import { formatQuantity } from '#domain/numberFormat.js';
import { isPositiveQuantity, ZERO_QUANTITY } from '#domain/quantity.js';
import { parseQuantityText } from '#domain/schemas/decimalFields.js';
import { useItemAvailability } from '../../services/api/commitments.js';
import { joinDetails } from '../../utils/joinDetails.js';
import { Button } from '../Button.jsx';
import { FieldLayout } from '../form/FieldFrame.jsx';
import { TitledSection } from '../TitledSection.jsx';
import { describeFreeStock, ShortfallNotice } from './FreeStock.jsx';
import { ItemSheet } from './ItemSheet.jsx';
import { LineQuantityField } from './LineQuantityField.jsx';

/** Edits `form.values.lines` of the order `form.values.id`, and warns of each line's shortfall. */
export function LinesField({ form }) {
  const { t } = useTranslation();
  const { value: lines, error, setValue: setLines } = form.getField('lines');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [addedItemId, setAddedItemId] = useState(null);
  const getAvailability = useItemAvailability(form.values.id);
  const getFreeCaption = item =>
    describeFreeStock(getAvailability(item), item.unit);

  function getLineHint(item) {
    const committedQty = getAvailability(item)?.committedQty ?? ZERO_QUANTITY;
    return joinDetails(
      getFreeCaption(item),
      isPositiveQuantity(committedQty) &&
        t('commitments.committedQuantity', {
          quantity: formatQuantity(committedQty, item.unit),
        }),
    );
  }

  function addLine(item) {
    setAddedItemId(item.id);
    setLines([...lines, { itemId: item.id, qty: '' }]);
  }

  return (
    <TitledSection
      title={t('fields.lines')}
      caption={t('lines.countOfMax', {
        count: lines.length,
        maxCount: MAX_LINE_COUNT,
      })}
    >
      {lines.map((line, lineIndex) => (
        <LineQuantityField
          key={line.itemId}
          form={form}
          lineIndex={lineIndex}
          autoFocus={line.itemId === addedItemId}
          getHint={getLineHint}
          renderFooter={item => (
            <ShortfallNotice
              qty={parseQuantityText(line.qty)}
              unit={item.unit}
              availability={getAvailability(item)}
            />
          )}
        />
      ))}
      <FieldLayout error={error}>
        <Button
          label={t('lines.add')}
          icon={PlusIcon}
          variant="tonal"
          isDisabled={lines.length >= MAX_LINE_COUNT}
          onPress={() => setIsSheetOpen(true)}
        />
      </FieldLayout>
      {isSheetOpen && (
        <ItemSheet
          excludedLines={lines}
          getCaption={getFreeCaption}
          onSelect={addLine}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </TitledSection>
  );
}

import PlusIcon from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_LINE_COUNT } from '#domain/limits.js';
import { formatQuantity } from '#domain/numberFormat.js';
import { Button } from '../Button.jsx';
import { FieldError } from '../form/FieldFrame.jsx';
import { TitledSection } from '../TitledSection.jsx';
import { ItemSheet } from './ItemSheet.jsx';
import { LineQuantityField } from './LineQuantityField.jsx';

/** Edits `form.values.lines`: adds and removes items, and takes the quantity of each. */
export function LinesField({ form }) {
  const { t } = useTranslation();
  const { value: lines, error, setValue: setLines } = form.getField('lines');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [addedItemId, setAddedItemId] = useState(null);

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
          getHint={({ availableQty, unit }) =>
            availableQty &&
            t('lines.available', {
              quantity: formatQuantity(availableQty, unit),
            })
          }
        />
      ))}
      <Button
        label={t('lines.add')}
        icon={PlusIcon}
        variant="tonal"
        isDisabled={lines.length >= MAX_LINE_COUNT}
        onPress={() => setIsSheetOpen(true)}
      />
      <FieldError error={error} />
      {isSheetOpen && (
        <ItemSheet
          excludedLines={lines}
          onSelect={addLine}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </TitledSection>
  );
}

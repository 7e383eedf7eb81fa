import TrashIcon from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { AppText } from '../AppText.jsx';
import { Card } from '../Card.jsx';
import { QuantityField } from '../form/QuantityField.jsx';
import { IconButton } from '../IconButton.jsx';
import { Column, Row } from '../layout/Stack.jsx';
import { useLineItem } from './LineRow.jsx';

/**
 * The quantity of `form.values.lines[lineIndex]`. `getHint(item)` returns the text under it, and
 * `renderFooter(item)` an element below that.
 */
export function LineQuantityField({
  form,
  lineIndex,
  getHint,
  renderFooter,
  autoFocus,
  isRemovable = true,
}) {
  const { t } = useTranslation();
  const { lines } = form.values;
  const item = useLineItem(lines[lineIndex]);
  return (
    <Card isInset>
      <Row>
        <Column isFlexible>
          <AppText variant="bodyStrong">{item.description}</AppText>
          <AppText variant="bodySmall" color="textTertiary">
            {item.code}
          </AppText>
        </Column>
        {isRemovable && (
          <IconButton
            icon={TrashIcon}
            label={t('lines.remove', { code: item.code })}
            size={40}
            onPress={() =>
              form.setValue(
                'lines',
                lines.filter((_, index) => index !== lineIndex),
              )
            }
          />
        )}
      </Row>
      <QuantityField
        form={form}
        name={`lines[${lineIndex}].qty`}
        aria-label={t('lines.quantityOf', { code: item.code })}
        placeholder={t('fields.qty')}
        unit={item.unit}
        hint={getHint(item)}
        autoFocus={autoFocus}
        enterKeyHint="done"
      />
      {renderFooter?.(item)}
    </Card>
  );
}

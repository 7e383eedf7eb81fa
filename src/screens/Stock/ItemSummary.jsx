import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatDecimal, formatQuantity } from '#domain/numberFormat.js';
import { AppText } from '../../components/AppText.jsx';
import { Card, Divider } from '../../components/Card.jsx';
import { DetailRow } from '../../components/DetailRow.jsx';
import { Column, Row } from '../../components/layout/Stack.jsx';
import { RecordBadge } from '../../components/RecordBadge.jsx';
import { joinDetails } from '../../utils/joinDetails.js';
import { getItemStatus } from './itemStatus.js';

function QuantityFigure({ label, qty, unit, color }) {
  return (
    <Column accessible aria-label={`${label} ${formatQuantity(qty, unit)}`}>
      <AppText variant="caption" color="textTertiary">
        {label}
      </AppText>
      <AppText variant="title" color={color} isNumeric>
        {formatDecimal(qty)}
        <AppText variant="label" color={color}>{` ${unit}`}</AppText>
      </AppText>
    </Column>
  );
}

export function ItemSummary({ item }) {
  const { t } = useTranslation();
  const status = getItemStatus(item);
  return (
    <Card>
      <Column>
        <AppText variant="heading">{item.description}</AppText>
        <Row>
          <AppText
            variant="bodySmall"
            color="textTertiary"
            style={styles.attributes}
          >
            {joinDetails(
              t('stock.wide', { widthCm: item.widthCm }),
              item.colour,
            )}
          </AppText>
          {status && <RecordBadge status={status} />}
        </Row>
      </Column>
      <Divider />
      <QuantityFigure
        label={t('stock.available')}
        qty={item.availableQty}
        unit={item.unit}
        color="textLink"
      />
      <Divider />
      <DetailRow
        label={t('fields.reorderLevel')}
        value={formatQuantity(item.reorderLevel, item.unit)}
      />
      <DetailRow label={t('fields.barcode')} value={item.barcode} />
    </Card>
  );
}

const styles = StyleSheet.create({
  attributes: { flex: 1 },
});

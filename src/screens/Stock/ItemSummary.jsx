import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isNegativeQuantity } from '#domain/quantity.js';
import { AppText } from '../../components/AppText.jsx';
import { Card, Divider } from '../../components/Card.jsx';
import { Column, Row } from '../../components/layout/Stack.jsx';
import { QuantityFigures } from '../../components/lines/QuantityFigures.jsx';
import { RecordBadge } from '../../components/RecordBadge.jsx';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen.js';
import { useItemAvailability } from '../../services/api/commitments.js';
import { joinDetails } from '../../utils/joinDetails.js';
import { getItemStatus } from './itemStatus.js';

function StockFigures({ item }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  const getAvailability = useItemAvailability();
  const availability = getAvailability(item);
  const figures = [
    { label: t('stock.available'), qty: item.availableQty, color: 'textLink' },
  ];
  if (availability) {
    const { committedQty, freeQty } = availability;
    figures.push(
      { label: t('commitments.committed'), qty: committedQty },
      {
        label: t('commitments.free'),
        qty: freeQty,
        color: isNegativeQuantity(freeQty) ? 'criticalText' : undefined,
      },
    );
  }
  return (
    <QuantityFigures
      figures={figures}
      unit={item.unit}
      variant={isNarrow ? 'heading' : 'title'}
    />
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
      <StockFigures item={item} />
    </Card>
  );
}

const styles = StyleSheet.create({
  attributes: { flex: 1 },
});

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPrice } from '#domain/prices.js';
import { AppText } from '../../components/AppText.jsx';
import { Badge } from '../../components/Badge.jsx';
import { Card } from '../../components/Card.jsx';
import { Chip, ChipRow } from '../../components/Chip.jsx';
import { Column, Row } from '../../components/layout/Stack.jsx';
import { describePriceChange } from './priceChange.js';
import { PriceChart } from './PriceChart.jsx';

/** Returns the last price of each day in `history`, oldest first. */
function getDailyPrices(history) {
  return history
    .filter(
      (price, index) => price.observedOn !== history[index - 1]?.observedOn,
    )
    .reverse();
}

/** The latest price and the chart of one currency of `prices`, a non-empty price history. */
export function PriceTrend({ prices }) {
  const { t } = useTranslation();
  const [selectedCurrency, setSelectedCurrency] = useState(null);
  const currencies = [...new Set(prices.map(price => price.currency))];
  const currency = currencies.includes(selectedCurrency)
    ? selectedCurrency
    : currencies[0];
  const dailyPrices = getDailyPrices(
    prices.filter(price => price.currency === currency),
  );
  const latestPrice = dailyPrices.at(-1);
  const change = describePriceChange(latestPrice);

  return (
    <Card gap="md">
      {currencies.length > 1 && (
        <ChipRow>
          {currencies.map(code => (
            <Chip
              key={code}
              label={code}
              isSelected={code === currency}
              onPress={() => setSelectedCurrency(code)}
            />
          ))}
        </ChipRow>
      )}
      <Column>
        <AppText variant="bodySmall" color="textTertiary">
          {t('prices.latest')}
        </AppText>
        <Row justify="space-between" isWrapping>
          <AppText variant="display" isNumeric>
            {formatPrice(latestPrice)}
          </AppText>
          {change && <Badge {...change} />}
        </Row>
      </Column>
      {dailyPrices.length > 1 ? (
        <PriceChart prices={dailyPrices} />
      ) : (
        <AppText variant="bodySmall" color="textTertiary">
          {t('prices.chartHint', { currency })}
        </AppText>
      )}
    </Card>
  );
}

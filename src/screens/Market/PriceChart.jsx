import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';
import { formatDecimal } from '#domain/numberFormat.js';
import { formatPrice, PRICE_DECIMAL_COUNT } from '#domain/prices.js';
import { formatDateWithPattern } from '#domain/time.js';
import { TYPOGRAPHY, useColors } from '../../theme/index.js';

const CHART_HEIGHT = 180;
const Y_DOMAIN = { includeZero: false, nice: true };

function getChartTheme(colors) {
  return {
    background: colors.surface,
    plotBackground: colors.surface,
    grid: colors.divider,
    axis: colors.divider,
    text: colors.textSecondary,
    mutedText: colors.textTertiary,
    series: [colors.primary],
    typography: {
      fontFamily: TYPOGRAPHY.caption.fontFamily,
      axisLabelSize: TYPOGRAPHY.caption.fontSize,
    },
  };
}

/** `prices` are in one currency, one for each day, oldest first. */
export function PriceChart({ prices }) {
  const { t } = useTranslation();
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const points = prices.map(({ observedOn, pricePerMetre }) => ({
    date: new Date(observedOn),
    price: Number(pricePerMetre),
  }));
  return (
    <View
      accessible
      role="img"
      aria-label={t('prices.chart', {
        firstPrice: formatPrice(prices[0]),
        lastPrice: formatPrice(prices.at(-1)),
      })}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={styles.chart}
    >
      {width > 0 && (
        <LineChart
          data={points}
          xKey="date"
          yKey="price"
          width={width}
          height={CHART_HEIGHT}
          theme={getChartTheme(colors)}
          yDomain={Y_DOMAIN}
          area
          showHorizontalGridLines
          labelStrategy="skip"
          formatXLabel={date => formatDateWithPattern(date, 'D MMM')}
          formatYLabel={price =>
            formatDecimal(price.toFixed(PRICE_DECIMAL_COUNT))
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT },
});

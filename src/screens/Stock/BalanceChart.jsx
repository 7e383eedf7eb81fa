import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Line, Path, Text } from 'react-native-svg';
import { formatDecimal, formatQuantity } from '#domain/numberFormat.js';
import { isPositiveQuantity } from '#domain/quantity.js';
import { useCalendar } from '../../hooks/useCalendar.js';
import { TYPOGRAPHY, useColors } from '../../theme/index.js';
import { CHART_HEIGHT, getChartLayout } from './getChartLayout.js';

const { fontFamily, fontSize } = TYPOGRAPHY.caption;
const LABEL_GAP = 6;

/** `y` is the vertical centre of the text. */
function ChartLabel({ y, color = 'textTertiary', ...textProps }) {
  return (
    <Text
      y={y + fontSize / 3}
      fill={useColors()[color]}
      fontFamily={fontFamily}
      fontSize={fontSize}
      {...textProps}
    />
  );
}

/** A label that stays legible where the balance line crosses it. */
function OutlinedChartLabel(labelProps) {
  return (
    <>
      <ChartLabel
        {...labelProps}
        stroke={useColors().surface}
        strokeWidth={4}
        strokeLinejoin="round"
      />
      <ChartLabel {...labelProps} />
    </>
  );
}

/** A step line of the daily `points` from getBalanceTrend, with the item's reorder level. */
export function BalanceChart({ points, item }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatRelativeDate } = useCalendar();
  const [width, setWidth] = useState(0);
  const { left, right, reorderLine, ...layout } = getChartLayout(
    points,
    item.reorderLevel,
    width,
  );
  const axisLabelProps = { x: left - LABEL_GAP, textAnchor: 'end' };

  return (
    <View
      accessible
      role="img"
      aria-label={t('trend.description', {
        date: formatRelativeDate(points[0].date),
        firstBalance: formatQuantity(points[0].balance, item.unit),
        lastBalance: formatQuantity(points.at(-1).balance, item.unit),
      })}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width={width} height={CHART_HEIGHT}>
        {layout.quantityTicks.map(({ y }) => (
          <Line
            key={y}
            x1={left}
            x2={right}
            y1={y}
            y2={y}
            stroke={colors.divider}
          />
        ))}
        {layout.quantityTicks.map(({ y, qty }) => (
          <ChartLabel key={y} y={y} {...axisLabelProps}>
            {formatDecimal(qty)}
          </ChartLabel>
        ))}
        {layout.dateTicks.map(({ date, ...position }) => (
          <ChartLabel key={date} {...position}>
            {formatRelativeDate(date)}
          </ChartLabel>
        ))}
        <Path d={layout.areaPath} fill={colors.primary} fillOpacity={0.12} />
        <Path
          d={layout.linePath}
          fill="none"
          stroke={colors.primary}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        {isPositiveQuantity(item.reorderLevel) && (
          <>
            <Line
              x1={left}
              x2={right}
              y1={reorderLine.y}
              y2={reorderLine.y}
              stroke={colors.warningText}
              strokeDasharray="4 4"
            />
            {reorderLine.hasAxisLabel && (
              <ChartLabel
                y={reorderLine.y}
                color="warningText"
                {...axisLabelProps}
              >
                {formatDecimal(item.reorderLevel)}
              </ChartLabel>
            )}
            <OutlinedChartLabel
              x={left + LABEL_GAP}
              y={reorderLine.captionY}
              color="warningText"
            >
              {t('fields.reorderLevel')}
            </OutlinedChartLabel>
          </>
        )}
        <Circle
          cx={right}
          cy={layout.lastY}
          r={5}
          fill={colors.primary}
          stroke={colors.surface}
          strokeWidth={2}
        />
      </Svg>
    </View>
  );
}

import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { TREND_DAY_COUNT } from '#domain/balanceTrend.js';
import { formatQuantity } from '#domain/numberFormat.js';
import { AppText } from '../../components/AppText.jsx';
import { Button } from '../../components/Button.jsx';
import { Card } from '../../components/Card.jsx';
import { DetailRow } from '../../components/DetailRow.jsx';
import { ErrorNotice } from '../../components/feedback/ErrorNotice.jsx';
import { Notice } from '../../components/feedback/Notice.jsx';
import { Row } from '../../components/layout/Stack.jsx';
import { useBalanceTrend } from '../../services/api/balanceTrend.js';
import { useIsOnline } from '../../services/api/syncStatus.js';
import { SPACING, TYPOGRAPHY, useColors } from '../../theme/index.js';
import { BalanceChart } from './BalanceChart.jsx';
import { CHART_HEIGHT } from './getChartLayout.js';

function TrendContent({ item }) {
  const { t } = useTranslation();
  const colors = useColors();
  const isOnline = useIsOnline();
  const { points, isComplete, cover, error, reloadTrend } =
    useBalanceTrend(item);

  if (isComplete) {
    return (
      <>
        <BalanceChart points={points} item={item} />
        <DetailRow
          label={t('trend.cover')}
          value={
            cover
              ? t('trend.coverDays', {
                  count: cover.dayCount,
                  quantity: formatQuantity(cover.dailyUsageQty, item.unit),
                })
              : t('trend.noUsage')
          }
        />
      </>
    );
  }
  if (!isOnline) {
    return (
      <>
        {points.length > 0 && <BalanceChart points={points} item={item} />}
        <Notice
          tone="neutral"
          title={t(points.length > 0 ? 'trend.partial' : 'trend.offline')}
        />
      </>
    );
  }
  if (error) {
    return (
      <>
        <ErrorNotice error={error} />
        <Button
          label={t('trend.reload')}
          variant="tonal"
          isCompact
          onPress={reloadTrend}
        />
      </>
    );
  }
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={colors.primary}
      style={styles.placeholder}
    />
  );
}

export function BalanceTrendCard({ item }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row justify="space-between" isWrapping>
        <AppText role="heading" variant="bodyStrong">
          {t('trend.title')}
        </AppText>
        <AppText variant="bodySmall" color="textTertiary">
          {t('trend.period', { dayCount: TREND_DAY_COUNT, unit: item.unit })}
        </AppText>
      </Row>
      <TrendContent item={item} />
    </Card>
  );
}

const styles = StyleSheet.create({
  // As high as the loaded content, so the rows below do not move.
  placeholder: {
    height: CHART_HEIGHT + SPACING.sm + TYPOGRAPHY.label.lineHeight,
  },
});

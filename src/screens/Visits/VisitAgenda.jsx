import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDateWithPattern } from '#domain/time.js';
import { AppText } from '../../components/AppText.jsx';
import { Column, Row } from '../../components/layout/Stack.jsx';
import { RecordList } from '../../components/RecordList.jsx';
import { useCalendar } from '../../hooks/useCalendar.js';
import { createThemedStyles, RADII, SPACING } from '../../theme/index.js';
import { VisitCard } from './VisitCard.jsx';

function DayLabel({ date, hasMonth }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { today, formatLongDate } = useCalendar();
  const isToday = date === today;
  const captionProps = {
    variant: 'caption',
    color: isToday ? 'onPrimary' : 'textTertiary',
    maxFontSizeMultiplier: 1.15,
  };
  return (
    <View
      accessible
      role="heading"
      aria-label={formatLongDate(date)}
      style={[styles.day, isToday && styles.today]}
    >
      <AppText {...captionProps}>
        {isToday ? t('common.today') : formatDateWithPattern(date, 'ddd')}
      </AppText>
      <AppText variant="heading" color={isToday ? 'onPrimary' : 'textPrimary'}>
        {formatDateWithPattern(date, 'D')}
      </AppText>
      {hasMonth && (
        <AppText {...captionProps}>
          {formatDateWithPattern(date, 'MMM')}
        </AppText>
      )}
    </View>
  );
}

/** A RecordList of `visits`, which are in date order, with each date beside its first visit. */
export function VisitAgenda({ visits, hasMonths, ...listProps }) {
  const styles = useStyles();

  function renderVisit({ item: visit, index }) {
    return (
      <Row align="flex-start">
        <View style={styles.dayColumn}>
          {visit.date !== visits[index - 1]?.date && (
            <DayLabel date={visit.date} hasMonth={hasMonths} />
          )}
        </View>
        <Column isFlexible>
          <VisitCard visit={visit} />
        </Column>
      </Row>
    );
  }

  return (
    <RecordList records={visits} renderItem={renderVisit} {...listProps} />
  );
}

const useStyles = createThemedStyles(colors => ({
  dayColumn: { width: 44 },
  day: {
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
  },
  today: { backgroundColor: colors.primary },
}));

import { View } from 'react-native';
import {
  addDays,
  formatDateWithPattern,
  getInstantInZone,
} from '#domain/time.js';
import { AppText } from '../../components/AppText.jsx';
import { Row } from '../../components/layout/Stack.jsx';
import { Touchable } from '../../components/Touchable.jsx';
import { useCalendar } from '../../hooks/useCalendar.js';
import { useScheduledRequests } from '../../services/api/schedule.js';
import { createThemedStyles, RADII, SPACING } from '../../theme/index.js';

// The selected day is in the middle, so the next day is one tap away at the end of a week too.
const DAY_OFFSETS = [-3, -2, -1, 0, 1, 2, 3];
const MAX_DOT_COUNT = 3;

export function WeekStrip({ selectedDate, onSelect }) {
  const styles = useStyles();
  const { today, timeZone, formatLongDate, formatRelativeDate } = useCalendar();
  const dates = DAY_OFFSETS.map(offset => addDays(selectedDate, offset));
  const { requests } = useScheduledRequests(dates[0], dates.at(-1));
  const dayStarts = dates.map(date => getInstantInZone(date, 0, timeZone));
  const slotDates = requests.map(
    ({ slotStart }) =>
      dates[dayStarts.findLastIndex(dayStart => dayStart <= slotStart)],
  );

  return (
    <Row gap="xs">
      {dates.map(date => {
        const isSelected = date === selectedDate;
        const dotCount = Math.min(
          slotDates.filter(slotDate => slotDate === date).length,
          MAX_DOT_COUNT,
        );
        return (
          <Touchable
            key={date}
            aria-label={formatLongDate(date)}
            aria-selected={isSelected}
            onPress={() => onSelect(date)}
            style={[styles.day, isSelected && styles.selectedDay]}
          >
            <AppText
              variant="caption"
              color={isSelected ? 'onPrimary' : 'textTertiary'}
              maxFontSizeMultiplier={1.15}
            >
              {date === today
                ? formatRelativeDate(date)
                : formatDateWithPattern(date, 'ddd')}
            </AppText>
            <AppText
              variant="bodyStrong"
              color={isSelected ? 'onPrimary' : 'textPrimary'}
            >
              {formatDateWithPattern(date, 'D')}
            </AppText>
            <View style={styles.dots}>
              {Array.from({ length: dotCount }, (_, dotIndex) => (
                <View
                  key={dotIndex}
                  style={[styles.dot, isSelected && styles.selectedDot]}
                />
              ))}
            </View>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  day: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: 6,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  selectedDay: { backgroundColor: colors.primary },
  dots: { height: SPACING.xs, flexDirection: 'row', gap: 2 },
  dot: {
    width: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
  },
  selectedDot: { backgroundColor: colors.onPrimary },
}));

import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { addDays } from '#domain/time.js';
import { AppText } from '../../components/AppText.jsx';
import { IconButton } from '../../components/IconButton.jsx';
import { Row } from '../../components/layout/Stack.jsx';
import { Touchable } from '../../components/Touchable.jsx';
import { useCalendar } from '../../hooks/useCalendar.js';
import { useServices } from '../../hooks/useServices.js';
import { createThemedStyles, RADII } from '../../theme/index.js';
import { formatWeek } from './formatWeek.js';

/** Shows the week of `dates`, and calls `onChange` with a date in another week. */
export function WeekSelector({ dates, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { NativeDatePicker } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const weekText = formatWeek(dates, useCalendar().today);

  function handleConfirm(date) {
    setIsPickerOpen(false);
    onChange(date);
  }

  return (
    <Row gap={null} isFlexible style={styles.frame}>
      <IconButton
        icon={ChevronLeftIcon}
        label={t('visits.week.previous')}
        onPress={() => onChange(addDays(dates[0], -1))}
      />
      <Touchable
        aria-label={t('visits.week.choose')}
        aria-valuetext={weekText}
        onPress={() => setIsPickerOpen(true)}
        style={styles.range}
      >
        <AppText variant="bodyStrong" align="center">
          {weekText}
        </AppText>
      </Touchable>
      <IconButton
        icon={ChevronRightIcon}
        label={t('visits.week.next')}
        onPress={() => onChange(addDays(dates.at(-1), 1))}
      />
      <NativeDatePicker
        isVisible={isPickerOpen}
        date={dates[0]}
        onConfirm={handleConfirm}
        onCancel={() => setIsPickerOpen(false)}
      />
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    borderWidth: 1,
    borderRadius: RADII.control,
    borderColor: colors.divider,
  },
  range: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
}));

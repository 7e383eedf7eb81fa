import CheckIcon from 'lucide-react-native/icons/check';
import XIcon from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCalendar } from '../hooks/useCalendar.js';
import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen.js';
import { useUserName } from '../services/api/users.js';
import { createThemedStyles, RADII, SPACING } from '../theme/index.js';
import { AppText } from './AppText.jsx';
import { Card } from './Card.jsx';
import { Icon } from './Icon.jsx';
import { Column, Row } from './layout/Stack.jsx';
import { TitledSection } from './TitledSection.jsx';

const NEGATIVE_EVENT_TYPES = [
  'rejected',
  'cancelled',
  'qc_fail_recorded',
  'qc_rejected',
];

function TimelineEvent({ event, isLast }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatInstant } = useCalendar();
  const isNarrow = useIsNarrowScreen();
  const userName = useUserName(event.byUser);
  const isNegative = NEGATIVE_EVENT_TYPES.includes(event.type);
  return (
    <Row gap="md" align="stretch">
      <Column align="center">
        <View
          style={[
            styles.marker,
            isNegative ? styles.negativeMarker : styles.completedMarker,
          ]}
        >
          <Icon
            icon={isNegative ? XIcon : CheckIcon}
            color="onPrimary"
            size={12}
            strokeWidth={3}
          />
        </View>
        {!isLast && <View style={styles.connector} />}
      </Column>
      <View
        style={[
          styles.text,
          !isNarrow && styles.singleLine,
          !isLast && styles.spacedText,
        ]}
      >
        <AppText variant="label" style={styles.description}>
          {t(`events.${event.type}`)}{' '}
          <AppText variant="bodySmall" color="textTertiary">
            {t('common.byUser', { userName })}
          </AppText>
        </AppText>
        <AppText variant="caption" color="textTertiary" style={styles.time}>
          {formatInstant(event.at)}
        </AppText>
      </View>
    </Row>
  );
}

/** `events` are `{ type, byUser, at }`; `nextStep` names what the record is waiting for. */
export function Timeline({ events, nextStep }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <TitledSection title={t('common.timeline')}>
      <Card gap={null}>
        {events.map((event, index) => (
          <TimelineEvent
            key={index}
            event={event}
            isLast={!nextStep && index === events.length - 1}
          />
        ))}
        {Boolean(nextStep) && (
          <Row gap="md" align="flex-start">
            <View style={[styles.marker, styles.pendingMarker]} />
            <AppText variant="label" style={styles.text}>
              {nextStep}
            </AppText>
          </Row>
        )}
      </Card>
    </TitledSection>
  );
}

const useStyles = createThemedStyles(colors => ({
  marker: {
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  completedMarker: { backgroundColor: colors.primary },
  negativeMarker: { backgroundColor: colors.destructive },
  pendingMarker: { borderWidth: 2, borderColor: colors.inputBorder },
  connector: { flex: 1, width: 2, backgroundColor: colors.divider },
  text: { flex: 1 },
  singleLine: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACING.md,
  },
  description: { flexShrink: 1 },
  spacedText: { paddingBottom: SPACING.lg },
  time: { flexShrink: 0, paddingTop: 2 },
}));

import { useNavigation } from '@react-navigation/native';
import ArrowRightIcon from 'lucide-react-native/icons/arrow-right';
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import InfoIcon from 'lucide-react-native/icons/info';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { formatDecimal } from '#domain/numberFormat.js';
import { AppText } from '../../components/AppText.jsx';
import { Badge } from '../../components/Badge.jsx';
import { Icon } from '../../components/Icon.jsx';
import { Column, Row } from '../../components/layout/Stack.jsx';
import { Touchable } from '../../components/Touchable.jsx';
import { useCurrentMinute } from '../../hooks/useCalendar.js';
import { createThemedStyles, RADII, SPACING } from '../../theme/index.js';

const HOUR_MS = 3_600_000;
const APPEARANCE_BY_SEVERITY = {
  info: { tone: 'info', icon: InfoIcon },
  warn: { tone: 'warning', icon: TriangleAlertIcon },
  critical: { tone: 'critical', icon: CircleAlertIcon },
};

function useCardContent({ id, type, count, severity, tab, segment }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = t(`dashboard.cards.${type}`, { count });
  const severityLabel = t(`dashboard.severities.${severity}`);
  return {
    title,
    badgeProps: { label: severityLabel, ...APPEARANCE_BY_SEVERITY[severity] },
    touchableProps: {
      'aria-label': `${count} ${title}, ${severityLabel}`,
      onPress: () =>
        navigation.navigate(tab, {
          segment,
          filter: { label: title, decisionPointId: id },
        }),
    },
  };
}

function useCardCaption({ oldestAt }) {
  const { t } = useTranslation();
  const now = useCurrentMinute();
  if (!oldestAt) {
    return t('dashboard.openList');
  }
  const elapsedMs = Math.max(0, Date.parse(now) - Date.parse(oldestAt));
  const hourCount = Math.floor(elapsedMs / HOUR_MS);
  const dayCount = Math.floor(hourCount / 24);
  return dayCount < 2
    ? t('dashboard.waitingHours', { count: hourCount })
    : t('dashboard.waitingDays', { count: dayCount });
}

function CardCount({ count, ...textProps }) {
  return (
    <AppText
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={1}
      {...textProps}
    >
      {formatDecimal(String(count))}
    </AppText>
  );
}

function PrimaryCard({ card }) {
  const styles = useStyles();
  const { title, badgeProps, touchableProps } = useCardContent(card);
  const caption = useCardCaption(card);
  return (
    <Touchable
      style={[styles.primaryCard, styles.wideColumn]}
      {...touchableProps}
    >
      <Row justify="space-between">
        <Icon icon={card.icon} color="onPrimary" size={24} />
        <Badge {...badgeProps} color="onPrimary" background="primaryPressed" />
      </Row>
      <Column>
        <CardCount
          count={card.count}
          variant="displayLarge"
          color="onPrimary"
        />
        <AppText variant="bodyStrong" color="onPrimary">
          {title}
        </AppText>
        <Row justify="space-between">
          <AppText variant="bodySmall" color="onPrimary" style={styles.caption}>
            {caption}
          </AppText>
          <Icon icon={ArrowRightIcon} color="onPrimary" />
        </Row>
      </Column>
    </Touchable>
  );
}

function SecondaryCard({ card, style }) {
  const styles = useStyles();
  const { title, badgeProps, touchableProps } = useCardContent(card);
  return (
    <Touchable style={[styles.secondaryCard, style]} {...touchableProps}>
      <Row gap={null} justify="space-between" isWrapping>
        <CardCount count={card.count} variant="display" />
        <Badge {...badgeProps} />
      </Row>
      <AppText variant="label" color="textSecondary">
        {title}
      </AppText>
    </Touchable>
  );
}

function FullWidthCard({ card }) {
  const styles = useStyles();
  const { title, badgeProps, touchableProps } = useCardContent(card);
  return (
    <Touchable
      style={[styles.secondaryCard, styles.fullWidthCard]}
      {...touchableProps}
    >
      <CardCount count={card.count} variant="display" />
      <AppText variant="label" color="textSecondary" style={styles.title}>
        {title}
      </AppText>
      <Badge {...badgeProps} />
    </Touchable>
  );
}

/** The first card is large, the next two stand beside it, and the rest wrap below in pairs. */
export function DecisionPointGrid({ cards: [primaryCard, ...otherCards] }) {
  const styles = useStyles();
  const unpairedCard = otherCards.length % 2 === 1 ? otherCards.at(-1) : null;
  const pairedCards = otherCards.filter(card => card !== unpairedCard);
  return (
    <Row align="stretch" isWrapping>
      <PrimaryCard card={primaryCard} />
      {pairedCards.length > 0 && (
        <Column gap="sm" style={styles.narrowColumn}>
          {pairedCards.slice(0, 2).map(card => (
            <SecondaryCard key={card.id} card={card} />
          ))}
        </Column>
      )}
      {pairedCards.slice(2).map((card, index) => (
        <SecondaryCard
          key={card.id}
          card={card}
          style={index % 2 === 0 ? styles.wideColumn : styles.narrowColumn}
        />
      ))}
      {unpairedCard && <FullWidthCard card={unpairedCard} />}
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  wideColumn: { flexGrow: 1, flexBasis: '52%' },
  narrowColumn: { flexGrow: 1, flexBasis: '43%' },
  primaryCard: {
    minHeight: 184,
    justifyContent: 'space-between',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: colors.primary,
  },
  secondaryCard: {
    flexGrow: 1,
    minHeight: 88,
    gap: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  fullWidthCard: {
    flexBasis: '100%',
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  title: { flex: 1 },
  caption: { flexShrink: 1 },
}));

import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { createThemedStyles, RADII, SPACING } from '../theme/index.js';
import { AppText } from './AppText.jsx';
import { Icon } from './Icon.jsx';
import { Column, Row } from './layout/Stack.jsx';
import { RecordBadge } from './RecordBadge.jsx';
import { Touchable } from './Touchable.jsx';

/**
 * A row with `title` and `subtitle` at left. At right it has `value` above `valueCaption` or the
 * badge of `status`. `children` go below. With `isCard` it is its own card, as in a RecordList.
 */
export function ListItem({
  title,
  subtitle,
  leading,
  trailing,
  value,
  valueCaption,
  valueCaptionColor = 'textTertiary',
  status,
  hasChevron,
  isCard,
  onPress,
  children,
}) {
  const styles = useStyles();
  const Container = onPress ? Touchable : View;
  const badge = status ? <RecordBadge status={status} /> : null;
  // The title needs the first line's width when it already shares it.
  const isBadgeBelow =
    Boolean(subtitle) && Boolean(value || (leading && !trailing));
  const caption = valueCaption ? (
    <AppText variant="bodySmall" color={valueCaptionColor} isNumeric>
      {valueCaption}
    </AppText>
  ) : null;

  return (
    <Container
      onPress={onPress}
      style={[styles.container, isCard && styles.card]}
    >
      <Row gap="md">
        {leading}
        <Column isFlexible>
          <Row align="flex-start">
            <AppText variant="bodyStrong" numberOfLines={3} style={styles.text}>
              {title}
            </AppText>
            {Boolean(value) && (
              <AppText variant="bodyStrong" isNumeric>
                {value}
              </AppText>
            )}
            {!isBadgeBelow && badge}
          </Row>
          {Boolean(subtitle) && (
            <Row align={badge ? 'center' : 'flex-start'}>
              <AppText
                variant="bodySmall"
                color="textTertiary"
                numberOfLines={3}
                style={styles.text}
              >
                {subtitle}
              </AppText>
              {(isBadgeBelow && badge) || caption}
            </Row>
          )}
        </Column>
        {trailing}
        {hasChevron && <Icon icon={ChevronRightIcon} />}
      </Row>
      {children}
    </Container>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {
    minHeight: 64,
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  card: {
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  text: { flex: 1 },
}));

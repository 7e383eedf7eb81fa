import { ScrollView } from 'react-native';
import { createThemedStyles, RADII, SPACING } from '../theme/index.js';
import { AppText } from './AppText.jsx';
import { Icon } from './Icon.jsx';
import { Touchable } from './Touchable.jsx';

const TARGET_PADDING = 6;

export function Chip({
  label,
  count,
  icon,
  trailingIcon,
  isSelected = false,
  ...touchableProps
}) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'textSecondary';
  return (
    <Touchable
      aria-label={count === undefined ? label : `${label}, ${count}`}
      aria-selected={isSelected}
      hitSlop={{ top: TARGET_PADDING, bottom: TARGET_PADDING }}
      style={[styles.chip, isSelected && styles.selectedChip]}
      {...touchableProps}
    >
      {icon && <Icon icon={icon} color={color} size={16} />}
      <AppText
        variant="label"
        color={color}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
      {count !== undefined && (
        <AppText variant="label" color={color} isNumeric>
          {count}
        </AppText>
      )}
      {trailingIcon && <Icon icon={trailingIcon} color={color} size={16} />}
    </Touchable>
  );
}

/** One line of chips that scrolls to the screen's edges. */
export function ChipRow({ children }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  chip: {
    minHeight: 36,
    maxWidth: 320,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  selectedChip: {
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
  label: { flexShrink: 1 },
  scrollView: {
    flexGrow: 0,
    marginHorizontal: -SPACING.lg,
    marginVertical: -TARGET_PADDING,
  },
  scrollContent: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: TARGET_PADDING,
  },
}));

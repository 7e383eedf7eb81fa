import { View } from 'react-native';
import { createThemedStyles, RADII, SPACING } from '../theme/index.js';
import { AppText } from './AppText.jsx';
import { CountBadge } from './Badge.jsx';
import { Icon } from './Icon.jsx';
import { Touchable } from './Touchable.jsx';

/** `options` are `{ value, label, icon?, count? }`. */
export function SegmentedControl({ options, value, onChange }) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'textLink' : 'textSecondary';
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            hitSlop={{ top: SPACING.xs, bottom: SPACING.xs }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            {option.icon && <Icon icon={option.icon} color={color} size={16} />}
            <AppText
              variant="label"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.15}
              style={styles.label}
            >
              {option.label}
            </AppText>
            {option.count > 0 && <CountBadge count={option.count} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    flexDirection: 'row',
    padding: SPACING.xs,
    borderRadius: RADII.card,
    backgroundColor: colors.surfaceMuted,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 48,
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.control,
  },
  label: { flexShrink: 1 },
  selectedSegment: { backgroundColor: colors.surface },
}));

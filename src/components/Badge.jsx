import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, useColors } from '../theme/index.js';
import { AppText } from './AppText.jsx';
import { Icon } from './Icon.jsx';
import { Row } from './layout/Stack.jsx';

const MAX_DISPLAYED_COUNT = 99;

/** `tone` is neutral, info, progress, success, warning or critical. */
export function Badge({
  label,
  icon,
  tone,
  color = `${tone}Text`,
  background = `${tone}Background`,
}) {
  const colors = useColors();
  return (
    <Row
      gap="xs"
      style={[styles.badge, { backgroundColor: colors[background] }]}
    >
      {icon && <Icon icon={icon} color={color} size={12} strokeWidth={2.5} />}
      <AppText variant="caption" color={color} numberOfLines={1}>
        {label}
      </AppText>
    </Row>
  );
}

export function CountBadge({
  count,
  background = 'primary',
  color = 'onPrimary',
  style,
}) {
  const colors = useColors();
  return (
    <View
      style={[styles.count, { backgroundColor: colors[background] }, style]}
    >
      <AppText variant="caption" color={color} maxFontSizeMultiplier={1}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
  },
  count: {
    minWidth: 18,
    height: 18,
    paddingHorizontal: SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});

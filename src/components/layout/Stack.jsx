import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/index.js';

// `gap` is a key of SPACING. With `isFlexible`, the view takes its parent's remaining space.

export function Row({
  gap = 'sm',
  align = 'center',
  justify,
  isFlexible,
  isWrapping,
  style,
  ...viewProps
}) {
  const layout = {
    gap: SPACING[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return (
    <View
      style={[
        styles.row,
        layout,
        isFlexible && styles.flexible,
        isWrapping && styles.wrapping,
        style,
      ]}
      {...viewProps}
    />
  );
}

export function Column({
  gap,
  align,
  justify,
  isFlexible,
  style,
  ...viewProps
}) {
  const layout = {
    gap: SPACING[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return (
    <View
      style={[layout, isFlexible && styles.flexible, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  flexible: { flex: 1 },
  wrapping: { flexWrap: 'wrap' },
});

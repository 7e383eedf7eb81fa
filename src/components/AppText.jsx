import { StyleSheet, Text } from 'react-native';
import { TYPOGRAPHY, useColors } from '../theme/index.js';

export const MAX_FONT_SCALE = 1.5;

/** `variant` is a key of TYPOGRAPHY and `color` a colour token. */
export function AppText({
  variant = 'body',
  color = 'textPrimary',
  align,
  isNumeric,
  style,
  ...textProps
}) {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles[variant],
        isNumeric && styles.numeric,
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  ...TYPOGRAPHY,
  numeric: { fontVariant: ['tabular-nums'] },
});

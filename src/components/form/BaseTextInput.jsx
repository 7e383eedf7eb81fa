import { TextInput } from 'react-native';
import {
  createThemedStyles,
  FONT_FAMILIES,
  SPACING,
  TOUCH_TARGET_SIZE,
  TYPOGRAPHY,
  useColors,
} from '../../theme/index.js';
import { MAX_FONT_SCALE } from '../AppText.jsx';

export function BaseTextInput({ style, ...inputProps }) {
  const colors = useColors();
  const styles = useStyles();
  return (
    <TextInput
      placeholderTextColor={colors.textTertiary}
      cursorColor={colors.primary}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.input, inputProps.multiline && styles.multiline, style]}
      {...inputProps}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    padding: 0,
    // The enclosing frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: colors.textPrimary,
  },
  multiline: {
    minHeight: 76,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    textAlignVertical: 'top',
  },
}));

import { StyleSheet } from 'react-native';
import { SPACING } from '../theme/index.js';
import { AppText } from './AppText.jsx';
import { Icon } from './Icon.jsx';
import { Touchable } from './Touchable.jsx';

// Padding, offset by a negative margin, makes the target 48 high without moving the text.
const TARGET_PADDING = 14;

export function LinkButton({
  label,
  icon,
  trailingIcon,
  color = 'textLink',
  ...touchableProps
}) {
  return (
    <Touchable aria-label={label} style={styles.button} {...touchableProps}>
      {icon && <Icon icon={icon} color={color} size={16} />}
      <AppText variant="label" color={color} style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon icon={trailingIcon} color={color} size={16} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: SPACING.xs,
    paddingVertical: TARGET_PADDING,
    marginVertical: -TARGET_PADDING,
    paddingHorizontal: SPACING.sm,
    marginHorizontal: -SPACING.sm,
  },
  label: { flexShrink: 1 },
});

import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import { View } from 'react-native';
import { createThemedStyles, RADII, SPACING } from '../../theme/index.js';
import { AppText } from '../AppText.jsx';
import { Icon } from '../Icon.jsx';
import { Column, Row } from '../layout/Stack.jsx';
import { Touchable } from '../Touchable.jsx';
import { useFieldRegistration } from './FormScrollView.jsx';

export function FieldError({ error }) {
  const styles = useStyles();
  if (!error) {
    return null;
  }
  return (
    <Row role="alert" aria-live="polite" gap="xs">
      <Icon icon={CircleAlertIcon} color="criticalText" size={14} />
      <AppText variant="bodySmall" color="criticalText" style={styles.text}>
        {error}
      </AppText>
    </Row>
  );
}

/** A label above `children`, and `error`, or else `hint`, below them. */
export function FieldLayout({ label, hint, error, isFocused, children }) {
  const viewRef = useFieldRegistration({ hasError: Boolean(error), isFocused });
  return (
    <Column ref={viewRef} gap="xs">
      {Boolean(label) && <AppText variant="label">{label}</AppText>}
      {children}
      <FieldError error={error} />
      {!error && Boolean(hint) && (
        <AppText variant="bodySmall" color="textTertiary">
          {hint}
        </AppText>
      )}
    </Column>
  );
}

export function FieldOutline({ isFocused, hasError, isDisabled, children }) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.outline,
        isFocused && styles.focused,
        hasError && styles.invalid,
        isDisabled && styles.disabled,
      ]}
    >
      {children}
    </View>
  );
}

/** A field that shows `text` and opens a picker. */
export function PressableField({
  label,
  text,
  placeholder,
  icon,
  hint,
  error,
  isDisabled,
  onPress,
}) {
  const styles = useStyles();
  return (
    <FieldLayout label={label} hint={hint} error={error}>
      <Touchable
        aria-label={label}
        aria-valuetext={text || placeholder}
        disabled={isDisabled}
        onPress={onPress}
      >
        <FieldOutline hasError={Boolean(error)} isDisabled={isDisabled}>
          <AppText
            color={text ? 'textPrimary' : 'textTertiary'}
            numberOfLines={1}
            style={styles.text}
          >
            {text || placeholder}
          </AppText>
          <Icon icon={icon} />
        </FieldOutline>
      </Touchable>
    </FieldLayout>
  );
}

const useStyles = createThemedStyles(colors => ({
  outline: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADII.control,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  focused: {
    borderColor: colors.focusBorder,
    outlineStyle: 'solid',
    outlineWidth: 1,
    outlineColor: colors.focusBorder,
  },
  invalid: {
    borderColor: colors.destructive,
    outlineStyle: 'solid',
    outlineWidth: 1,
    outlineColor: colors.destructive,
  },
  disabled: {
    borderColor: colors.divider,
    backgroundColor: colors.surfaceMuted,
  },
  text: { flex: 1 },
}));

import { ActivityIndicator, StyleSheet } from 'react-native';
import {
  RADII,
  SPACING,
  TOUCH_TARGET_SIZE,
  useColors,
} from '../theme/index.js';
import { AppText } from './AppText.jsx';
import { Icon } from './Icon.jsx';
import { Row } from './layout/Stack.jsx';
import { Touchable } from './Touchable.jsx';

const TOKENS_BY_VARIANT = {
  primary: { background: 'primary', content: 'onPrimary' },
  tonal: { background: 'infoBackground', content: 'textLink' },
  surface: { background: 'surface', content: 'textLink' },
  outline: {
    background: 'transparent',
    content: 'textPrimary',
    border: 'inputBorder',
  },
  destructive: { background: 'destructive', content: 'onDestructive' },
  destructiveOutline: {
    background: 'transparent',
    content: 'criticalText',
    border: 'inputBorder',
  },
  destructiveSurface: { background: 'surface', content: 'criticalText' },
};
const DISABLED_TOKENS = {
  background: 'neutralBackground',
  content: 'textSecondary',
};

/** In a ButtonRow, `flex` is the button's share of the spare width. */
export function Button({
  label,
  icon,
  variant = 'primary',
  isBusy = false,
  isDisabled = false,
  isCompact,
  flex,
  ...touchableProps
}) {
  const colors = useColors();
  const {
    background,
    content,
    border = 'transparent',
  } = isDisabled ? DISABLED_TOKENS : TOKENS_BY_VARIANT[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      hitSlop={isCompact ? SPACING.xs : 0}
      style={[
        styles.button,
        isCompact && styles.compact,
        {
          flexGrow: flex,
          backgroundColor: colors[background],
          borderColor: colors[border],
        },
      ]}
      {...touchableProps}
    >
      <Row style={isBusy && styles.hidden}>
        {icon && (
          <Icon icon={icon} color={content} size={isCompact ? 16 : 20} />
        )}
        <AppText
          variant={isCompact ? 'label' : 'bodyStrong'}
          color={content}
          align="center"
          style={styles.label}
        >
          {label}
        </AppText>
      </Row>
      {isBusy && (
        <ActivityIndicator
          color={colors[content]}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Touchable>
  );
}

/** Buttons side by side, which wrap when large text leaves no room. */
export function ButtonRow({ children }) {
  return (
    <Row gap="md" isWrapping>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.md,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    borderWidth: 1,
  },
  compact: { minHeight: 40 },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
});

import InfoIcon from 'lucide-react-native/icons/info';
import { Children } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible.js';
import { createThemedStyles, SPACING } from '../../theme/index.js';
import { AppText } from '../AppText.jsx';
import { ButtonRow } from '../Button.jsx';
import { ErrorNotice } from '../feedback/ErrorNotice.jsx';
import { Icon } from '../Icon.jsx';
import { Column, Row } from './Stack.jsx';

/** Buttons pinned at the bottom, below `error` and a `hint` that says why one is disabled. */
export function ActionBar({ hint, error, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // The keyboard covers the bottom inset.
  const paddingBottom = useIsKeyboardVisible()
    ? SPACING.sm
    : Math.max(insets.bottom + SPACING.xs, SPACING.md);
  const hasButtons = Children.toArray(children).length > 0;
  if (!hasButtons && !hint && !error) {
    return null;
  }
  return (
    <Column gap="sm" style={[styles.bar, { paddingBottom }]}>
      <ErrorNotice error={error} />
      {Boolean(hint) && (
        <Row justify="center">
          <Icon icon={InfoIcon} size={16} />
          <AppText
            variant="bodySmall"
            color="textSecondary"
            style={styles.hint}
          >
            {hint}
          </AppText>
        </Row>
      )}
      {hasButtons && <ButtonRow>{children}</ButtonRow>}
    </Column>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  hint: { flexShrink: 1 },
}));

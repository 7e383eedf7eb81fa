import InfoIcon from 'lucide-react-native/icons/info';
import { Children } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, SPACING } from '../../theme/index.js';
import { AppText } from '../AppText.jsx';
import { ButtonRow } from '../Button.jsx';
import { ErrorNotice } from '../feedback/ErrorNotice.jsx';
import { Icon } from '../Icon.jsx';
import { Column, Row } from './Stack.jsx';

/** Buttons pinned at the bottom, below `error` and a `hint` that says why one is disabled. */
export function ActionBar({ hint, error, hasBorder = true, children }) {
  const styles = useStyles();
  const paddingBottom = Math.max(
    useSafeAreaInsets().bottom + SPACING.xs,
    SPACING.md,
  );
  const hasButtons = Children.toArray(children).length > 0;
  if (!hasButtons && !hint && !error) {
    return null;
  }
  return (
    <Column
      gap="sm"
      style={[styles.bar, hasBorder && styles.border, { paddingBottom }]}
    >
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
    backgroundColor: colors.surface,
  },
  border: { borderTopWidth: 1, borderColor: colors.divider },
  hint: { flexShrink: 1 },
}));

import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { createThemedStyles, RADII, SPACING } from '../theme/index.js';

/** `isInset` tints a card that lies on a sheet or a form, whose background is a card's own. */
export function Card({ gap = 'sm', isInset, style, children }) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.card,
        styles.padded,
        isInset && styles.inset,
        { gap: SPACING[gap] },
        style,
      ]}
    >
      {children}
    </View>
  );
}

/** A card of rows with a divider between them. */
export function ListCard({ isInset, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.card, isInset && styles.inset]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = createThemedStyles(colors => ({
  card: {
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  padded: { paddingVertical: SPACING.lg },
  inset: { backgroundColor: colors.background },
  divider: { height: 1, backgroundColor: colors.divider },
}));

import { View } from 'react-native';
import { formatDecimal, formatQuantity } from '#domain/numberFormat.js';
import { createThemedStyles, SPACING } from '../../theme/index.js';
import { AppText } from '../AppText.jsx';
import { Column, Row } from '../layout/Stack.jsx';

const DIVIDER_WIDTH = 1;

/** Quantities side by side, which wrap when they are long. A figure is `{ label, qty, color? }`. */
export function QuantityFigures({ figures, unit, variant }) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <Row gap={null} isWrapping style={styles.figures}>
        {figures.map(({ label, qty, color }) => (
          <Column
            key={label}
            accessible
            aria-label={`${label} ${formatQuantity(qty, unit)}`}
            style={styles.figure}
          >
            <AppText variant="caption" color="textTertiary">
              {label}
            </AppText>
            <AppText variant={variant} color={color} isNumeric>
              {formatDecimal(qty)}
              <AppText variant="label" color={color}>{` ${unit}`}</AppText>
            </AppText>
          </Column>
        ))}
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: { overflow: 'hidden' },
  // The negative margin clips the divider before the first figure of each row.
  figures: {
    rowGap: SPACING.sm,
    marginLeft: -(SPACING.md + DIVIDER_WIDTH),
    marginRight: -SPACING.sm,
  },
  figure: {
    flexGrow: 1,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
    borderLeftWidth: DIVIDER_WIDTH,
    borderColor: colors.divider,
  },
}));

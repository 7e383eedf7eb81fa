import { View } from 'react-native';
import { createThemedStyles, RADII } from '../../theme/index.js';

/** `progress` is a fraction from 0 to 1. */
export function ProgressBar({ progress, label }) {
  const styles = useStyles();
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    height: 4,
    overflow: 'hidden',
    borderRadius: RADII.pill,
    backgroundColor: colors.infoBackground,
  },
  fill: { height: 4, backgroundColor: colors.primary },
}));

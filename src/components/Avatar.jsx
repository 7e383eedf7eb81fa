import { StyleSheet, View } from 'react-native';
import { RADII, useColors } from '../theme/index.js';
import { AppText } from './AppText.jsx';
import { Icon } from './Icon.jsx';

const SPECIAL_TONES = {
  primary: { background: 'primary', content: 'onPrimary' },
  muted: { background: 'surfaceMuted', content: 'textPrimary' },
};

function formatInitials(name) {
  const words = name.split(/[\s&(<.,-]+/).filter(Boolean);
  return words
    .slice(0, 2)
    .map(([initial]) => initial)
    .join('')
    .toUpperCase();
}

/** A circle with `icon`, or with the initials of `name`. `tone` is a badge tone, primary or muted. */
export function Avatar({ name, icon, tone = 'info', size = 40 }) {
  const colors = useColors();
  const { background, content } = SPECIAL_TONES[tone] ?? {
    background: `${tone}Background`,
    content: `${tone}Text`,
  };
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: colors[background] },
      ]}
    >
      {icon ? (
        <Icon icon={icon} color={content} size={Math.round(size * 0.46)} />
      ) : (
        <AppText
          variant={size > 48 ? 'heading' : 'label'}
          color={content}
          maxFontSizeMultiplier={1}
        >
          {formatInitials(name)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});

import { StyleSheet } from 'react-native';
import { RADII, TOUCH_TARGET_SIZE, useColors } from '../theme/index.js';
import { Icon } from './Icon.jsx';
import { Touchable } from './Touchable.jsx';

const TOKENS_BY_VARIANT = {
  plain: { background: 'transparent', content: 'textPrimary' },
  primary: { background: 'primary', content: 'onPrimary' },
  tonal: { background: 'infoBackground', content: 'textLink' },
  muted: { background: 'surfaceMuted', content: 'textPrimary' },
  media: { background: 'mediaScrim', content: 'onMedia' },
};

export function IconButton({
  icon,
  label,
  variant = 'plain',
  size = TOUCH_TARGET_SIZE,
  style,
  ...touchableProps
}) {
  const colors = useColors();
  const { background, content } = TOKENS_BY_VARIANT[variant];
  return (
    <Touchable
      aria-label={label}
      hitSlop={Math.max(0, (TOUCH_TARGET_SIZE - size) / 2)}
      style={[
        styles.button,
        { width: size, height: size, backgroundColor: colors[background] },
        style,
      ]}
      {...touchableProps}
    >
      <Icon icon={icon} color={content} size={size / 2} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});

import { Pressable, StyleSheet } from 'react-native';
import { PRESSED_OPACITY } from '../theme/index.js';

/** A Pressable that dims while pressed. `onPress` is called without the event. */
export function Touchable({
  role = 'button',
  onPress,
  style,
  ...pressableProps
}) {
  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED_OPACITY },
});

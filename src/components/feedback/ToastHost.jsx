import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { OVERLAY_SHADOW, RADII } from '../../theme/index.js';
import { Notice } from './Notice.jsx';

// Clears the tab bar and an action bar with its hint.
const BOTTOM_OFFSET = 112;

const TOAST_RENDERERS = {
  notice: ({ text1, props }) => (
    <Notice tone={props.tone} title={text1} style={styles.toast} />
  ),
};

export function ToastHost() {
  return (
    <View style={[StyleSheet.absoluteFill, styles.host]}>
      <Toast
        config={TOAST_RENDERERS}
        position="bottom"
        bottomOffset={useSafeAreaInsets().bottom + BOTTOM_OFFSET}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  host: { overflow: 'hidden', pointerEvents: 'none' },
  toast: {
    width: '90%',
    borderRadius: RADII.card,
    boxShadow: OVERLAY_SHADOW,
    pointerEvents: 'none',
  },
});

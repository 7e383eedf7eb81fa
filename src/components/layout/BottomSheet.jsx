import XIcon from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, RADII, SPACING } from '../../theme/index.js';
import { AppText } from '../AppText.jsx';
import { IconButton } from '../IconButton.jsx';
import { Row } from './Stack.jsx';

const ENTRY_OFFSET = 48;
const ENTRY_DURATION_MS = 180;

/** A sheet over a scrim that fills its route. It grows with its content unless `isFullHeight`. */
export function BottomSheet({ title, isFullHeight, onClose, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const marginTop = useSafeAreaInsets().top + SPACING.md;
  const offsetY = useSharedValue(ENTRY_OFFSET);
  const entryStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offsetY.get() }],
  }));
  useEffect(() => {
    offsetY.set(withTiming(0, { duration: ENTRY_DURATION_MS }));
  }, [offsetY]);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <Pressable
        aria-hidden
        onPress={() => onClose()}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View
        aria-modal
        style={[
          styles.sheet,
          isFullHeight && styles.fullHeight,
          { marginTop },
          entryStyle,
        ]}
      >
        <Row style={styles.header}>
          <AppText
            role="heading"
            variant="title"
            numberOfLines={2}
            style={styles.title}
          >
            {title}
          </AppText>
          <IconButton
            icon={XIcon}
            label={t('common.close')}
            variant="muted"
            size={40}
            onPress={onClose}
          />
        </Row>
        {children}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

/** A BottomSheet that a component shows over its own screen, for as long as it is rendered. */
export function ModalSheet({ children, ...sheetProps }) {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={sheetProps.onClose}
    >
      <BottomSheet {...sheetProps}>
        <View style={[styles.modalContent, { paddingBottom }]}>{children}</View>
      </BottomSheet>
    </Modal>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {
    flex: 1,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    backgroundColor: colors.scrim,
  },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  fullHeight: { flex: 1 },
  header: { padding: SPACING.lg, paddingBottom: SPACING.md },
  title: { flex: 1 },
  modalContent: { flexGrow: 1, flexShrink: 1 },
}));

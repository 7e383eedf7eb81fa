import XIcon from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Image, Modal, StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, SPACING } from '../../theme/index.js';
import { IconButton } from '../IconButton.jsx';

export function PhotoViewer({ source, label, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const top = useSafeAreaInsets().top + SPACING.sm;
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <StatusBar barStyle="light-content" />
      <View style={styles.viewer}>
        <Image
          accessible
          role="img"
          aria-label={label}
          source={source}
          resizeMode="contain"
          style={styles.photo}
        />
        <IconButton
          icon={XIcon}
          label={t('photos.close')}
          variant="media"
          onPress={onClose}
          style={[styles.closeButton, { top }]}
        />
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles(colors => ({
  viewer: { flex: 1, backgroundColor: colors.mediaBackground },
  photo: { flex: 1 },
  closeButton: { position: 'absolute', right: SPACING.lg },
}));

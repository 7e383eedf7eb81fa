import ImageOffIcon from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet } from 'react-native';
import { useImageSource } from '../../services/api/photos.js';
import {
  createThemedStyles,
  RADII,
  SPACING,
  useColors,
} from '../../theme/index.js';
import { AppText } from '../AppText.jsx';
import { Icon } from '../Icon.jsx';
import { Touchable } from '../Touchable.jsx';
import { PhotoViewer } from './PhotoViewer.jsx';

/** The thumbnail of a MediaStore `url`, sized by `style`. A tap opens it full screen. */
export function StoredPhoto({ url, label, style }) {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const { source, error, reloadSource } = useImageSource(url);
  const [loadStatus, setLoadStatus] = useState('loading');
  const [isViewerOpen, setIsViewerOpen] = useState(false);

  async function reloadPhoto() {
    await reloadSource();
    setLoadStatus('loading');
  }

  if (error || loadStatus === 'failed') {
    return (
      <Touchable onPress={reloadPhoto} style={[styles.frame, style]}>
        <Icon icon={ImageOffIcon} size={24} />
        <AppText variant="caption" color="textSecondary" align="center">
          {t('photos.loadFailed')}
        </AppText>
      </Touchable>
    );
  }
  return (
    <>
      <Touchable
        aria-label={label}
        disabled={!source}
        onPress={() => setIsViewerOpen(true)}
        style={[styles.frame, style]}
      >
        {loadStatus === 'loading' && (
          <ActivityIndicator color={colors.primary} />
        )}
        {source && (
          <Image
            source={source}
            resizeMethod="resize"
            onLoad={() => setLoadStatus('loaded')}
            onError={() => setLoadStatus('failed')}
            style={StyleSheet.absoluteFill}
          />
        )}
      </Touchable>
      {isViewerOpen && (
        <PhotoViewer
          source={source}
          label={label}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    overflow: 'hidden',
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceMuted,
  },
}));

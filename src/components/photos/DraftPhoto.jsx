import CloudOffIcon from 'lucide-react-native/icons/cloud-off';
import XIcon from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { useUploadProgress } from '../../services/api/draftPhotos.js';
import { createThemedStyles, RADII, SPACING } from '../../theme/index.js';
import { AppText } from '../AppText.jsx';
import { Badge } from '../Badge.jsx';
import { ProgressBar } from '../feedback/ProgressBar.jsx';
import { IconButton } from '../IconButton.jsx';
import { Row } from '../layout/Stack.jsx';
import { Touchable } from '../Touchable.jsx';
import { PhotoViewer } from './PhotoViewer.jsx';

function UploadStatus({ photo }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const progress = useUploadProgress(photo.id);
  return photo.isUploading ? (
    <View style={styles.progress}>
      <AppText variant="caption" numberOfLines={1}>
        {t('photos.sending')}
      </AppText>
      <ProgressBar progress={progress} label={t('photos.uploading')} />
    </View>
  ) : (
    <Row>
      <Badge
        label={t(photo.error ? 'photos.failed' : 'photos.waiting')}
        icon={CloudOffIcon}
        tone={photo.error ? 'critical' : 'neutral'}
      />
    </Row>
  );
}

/** The thumbnail of a `photo` from useDraftPhotos, sized by `style`. A tap opens it full screen. */
export function DraftPhoto({ photo, label, style, onRemove }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const source = { uri: photo.localUri };
  return (
    <View style={style}>
      <Touchable
        aria-label={label}
        onPress={() => setIsViewerOpen(true)}
        style={styles.frame}
      >
        <Image
          source={source}
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
        {!photo.url && <UploadStatus photo={photo} />}
      </Touchable>
      {onRemove && (
        <IconButton
          icon={XIcon}
          label={t('photos.remove', { label })}
          variant="media"
          size={28}
          onPress={() => onRemove(photo)}
          style={styles.removeButton}
        />
      )}
      {isViewerOpen && (
        <PhotoViewer
          source={source}
          label={label}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    flex: 1,
    justifyContent: 'flex-end',
    padding: SPACING.sm,
    overflow: 'hidden',
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceMuted,
  },
  progress: {
    gap: 2,
    padding: 6,
    borderRadius: RADII.control,
    backgroundColor: colors.surface,
  },
  removeButton: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
}));

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/index.js';
import { describeError } from '../../utils/describeError.js';
import { FieldError } from '../form/FieldFrame.jsx';
import { Row } from '../layout/Stack.jsx';
import { DraftPhoto } from './DraftPhoto.jsx';
import { StoredPhoto } from './StoredPhoto.jsx';

/** Three columns of MediaStore `urls`, then `draftPhotos`, above the reasons for failed uploads. */
export function PhotoGrid({ urls = [], draftPhotos, onRemove }) {
  const { t } = useTranslation();
  const getLabel = photoIndex =>
    t('photos.numbered', { number: photoIndex + 1 });
  const failureReasons = new Set(
    draftPhotos
      .filter(photo => photo.error)
      .map(photo => describeError(photo.error)),
  );
  if (urls.length + draftPhotos.length === 0) {
    return null;
  }
  return (
    <>
      <Row gap={null} isWrapping style={styles.grid}>
        {urls.map((url, urlIndex) => (
          <View key={url} style={styles.cell}>
            <StoredPhoto
              url={url}
              label={getLabel(urlIndex)}
              style={styles.photo}
            />
          </View>
        ))}
        {draftPhotos.map((photo, draftIndex) => (
          <View key={photo.id} style={styles.cell}>
            <DraftPhoto
              photo={photo}
              label={getLabel(urls.length + draftIndex)}
              style={styles.photo}
              onRemove={onRemove}
            />
          </View>
        ))}
      </Row>
      {[...failureReasons].map(reason => (
        <FieldError key={reason} error={reason} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -SPACING.xs },
  cell: { width: '33.33%', padding: SPACING.xs },
  photo: { aspectRatio: 1 },
});

import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_PHOTO_COUNT } from '#domain/limits.js';
import { Button } from '../../components/Button.jsx';
import { ErrorNotice } from '../../components/feedback/ErrorNotice.jsx';
import { Notice } from '../../components/feedback/Notice.jsx';
import { OperationNotices } from '../../components/feedback/OperationNotices.jsx';
import { PhotoGrid } from '../../components/photos/PhotoGrid.jsx';
import { PhotoSourceButtons } from '../../components/photos/PhotoSourceButtons.jsx';
import { useAuthorization } from '../../hooks/useAuthorization.js';
import { useOperationAction } from '../../hooks/useOperationAction.js';
import {
  getUnattachedPhotos,
  useDraftPhotos,
} from '../../services/api/draftPhotos.js';
import { useAttachQcPhotos } from '../../services/api/qcRecords.js';
import { useIsOnline } from '../../services/api/syncStatus.js';

// A queued record can still be refused, so its draft photos are kept until the server has it.
function useAttachedPhotoRelease(draftPhotos, qcRecord) {
  const hasAttachedPhotos =
    !qcRecord.syncStatus &&
    draftPhotos.photos.some(photo => qcRecord.photoUrls.includes(photo.url));
  const releasePhotos = useEffectEvent(() =>
    draftPhotos.releaseAttachedPhotos(qcRecord),
  );
  useEffect(() => {
    if (hasAttachedPhotos) {
      releasePhotos();
    }
  }, [hasAttachedPhotos]);
}

/** The photos of `qcRecord`, to which its inspector can add until it is reviewed. */
export function QcRecordPhotos({ qcRecord }) {
  const { t } = useTranslation();
  const isAllowed = useAuthorization();
  const isOnline = useIsOnline();
  const attachQcPhotos = useAttachQcPhotos();
  const { runOperation, runningAction, error } = useOperationAction();
  const draftPhotos = useDraftPhotos(qcRecord.id);
  useAttachedPhotoRelease(draftPhotos, qcRecord);

  const unattachedPhotos = getUnattachedPhotos(draftPhotos.photos, qcRecord);
  const unattachedCount = unattachedPhotos.length;
  const isBusy = runningAction !== null;
  const isEditable =
    isAllowed('writeQcRecord', qcRecord) && !qcRecord.reviewedAt;
  const isPhotoLimitReached =
    qcRecord.photoUrls.length + unattachedCount >= MAX_PHOTO_COUNT;

  async function uploadAndAttach() {
    await draftPhotos.uploadPhotos();
    const photoUrls = draftPhotos
      .getUploadedUrls()
      .filter(url => !qcRecord.photoUrls.includes(url));
    // PhotoGrid shows why an upload failed.
    return photoUrls.length > 0
      ? attachQcPhotos({ qcRecordId: qcRecord.id, photoUrls })
      : { status: 'failed' };
  }

  function attachPhotos() {
    runOperation('attach', uploadAndAttach, t('qc.photos.attached'));
  }

  function handlePhoto(localUri) {
    draftPhotos.addPhoto(localUri);
    attachPhotos();
  }

  return (
    <>
      <PhotoGrid
        urls={qcRecord.photoUrls}
        draftPhotos={unattachedPhotos}
        onRemove={isBusy ? null : draftPhotos.removePhoto}
      />
      <OperationNotices documentPath={`qcRecords/${qcRecord.id}`} />
      <ErrorNotice error={error} />
      {unattachedCount > 0 && isEditable && (
        <Notice
          tone="warning"
          title={t('qc.photos.unattached', { count: unattachedCount })}
          message={!isOnline && t('sync.needsConnection.photos')}
        >
          <Button
            label={t('qc.photos.attach')}
            variant="surface"
            isCompact
            isBusy={isBusy}
            isDisabled={!isOnline}
            onPress={attachPhotos}
          />
        </Notice>
      )}
      {unattachedCount > 0 && !isEditable && (
        <Notice
          tone="neutral"
          title={t('qc.photos.unattachable', { count: unattachedCount })}
        />
      )}
      {isEditable && qcRecord.isOpen && !isPhotoLimitReached && !isBusy && (
        <PhotoSourceButtons onPhoto={handlePhoto} />
      )}
    </>
  );
}

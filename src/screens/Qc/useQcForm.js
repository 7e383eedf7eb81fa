import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';
import { QC_CHECK_NAMES } from '#domain/qc.js';
import { createQcRecordSchema } from '#domain/schemas/qc.js';
import { announceMessage } from '../../components/feedback/toasts.js';
import { useOperationForm } from '../../hooks/useOperationForm.js';
import { useDraftPhotos } from '../../services/api/draftPhotos.js';
import {
  useCreateQcRecord,
  useUnsentQcOperation,
} from '../../services/api/qcRecords.js';
import { applyTimeout } from '../../utils/timeout.js';
import { useQcDrafts } from './useQcDrafts.js';

function createBlankValues(exportOrder) {
  return {
    id: generateUuid(),
    exportId: exportOrder.id,
    inspectedLines: exportOrder.lines,
    checks: QC_CHECK_NAMES.map(name => ({ name, pass: null, value: '' })),
  };
}

/**
 * The QC form of `exportOrder`. It opens with the stored draft, or else with a record that the
 * server refused. Every change is stored, because Android may stop the app behind the camera.
 */
export function useQcForm(exportOrder) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const exportId = exportOrder.id;
  const createQcRecord = useCreateQcRecord();
  const { drafts, storageError, setDraft } = useQcDrafts();
  const unsentOperation = useUnsentQcOperation(exportId);
  const refusedValues =
    unsentOperation?.status === 'notSent' ? unsentOperation.body : null;
  const [restoredDraft] = useState(() =>
    drafts.find(draft => draft.exportId === exportId),
  );
  const [initialValues] = useState(() => ({
    ...(restoredDraft ?? refusedValues ?? createBlankValues(exportOrder)),
    // The photos are stored apart from the form, so this flag marks it as changed for them.
    hasNewPhotos: false,
  }));
  const draftPhotos = useDraftPhotos(initialValues.id);

  async function saveRecord(payload) {
    // A slow or failed upload must not hold back the record; the photo stays offered on it.
    await Promise.allSettled([applyTimeout(draftPhotos.uploadPhotos())]);
    const photoUrls = draftPhotos.getUploadedUrls();
    const outcome = await createQcRecord({ ...payload, photoUrls });
    setDraft(exportId, undefined);
    return {
      ...outcome,
      omittedPhotoCount: draftPhotos.photos.length - photoUrls.length,
    };
  }

  function handleSaved(_, { omittedPhotoCount }) {
    if (omittedPhotoCount > 0) {
      announceMessage(
        t('qc.savedWithoutPhotos', { count: omittedPhotoCount }),
        'warning',
      );
    }
    navigation.popTo('ExportDetail', { exportId });
  }

  const form = useOperationForm({
    initialValues,
    schema: createQcRecordSchema,
    onSubmit: saveRecord,
    onSaved: handleSaved,
    successText: t('qc.saved'),
  });

  const currentDraft = form.isDirty ? form.values : restoredDraft;
  useEffect(
    () => setDraft(exportId, currentDraft),
    [setDraft, exportId, currentDraft],
  );

  function addPhoto(localUri) {
    form.setValue('hasNewPhotos', true);
    draftPhotos.addPhoto(localUri);
    draftPhotos.uploadPhotos();
  }

  function discardDraft() {
    setDraft(exportId, undefined);
    // A refused record can be retried, and still refers to its photos.
    if (refusedValues?.id !== initialValues.id) {
      draftPhotos.photos.forEach(draftPhotos.removePhoto);
    }
  }

  const discardPrompt = {
    ...form.discardPrompt,
    onConfirm() {
      discardDraft();
      form.discardPrompt.onConfirm();
    },
  };

  return {
    ...form,
    discardPrompt,
    discardDraft,
    isRestored: Boolean(restoredDraft),
    storageError,
    photos: draftPhotos.photos,
    addPhoto,
    removePhoto: draftPhotos.removePhoto,
  };
}

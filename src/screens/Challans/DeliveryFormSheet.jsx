import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { deliveryFormSchema } from '#domain/schemas/challans.js';
import { ProgressBar } from '../../components/feedback/ProgressBar.jsx';
import { FieldLayout } from '../../components/form/FieldFrame.jsx';
import { FormSheet } from '../../components/form/FormLayout.jsx';
import { TextField } from '../../components/form/TextField.jsx';
import { Column } from '../../components/layout/Stack.jsx';
import { PhotoSourceButtons } from '../../components/photos/PhotoSourceButtons.jsx';
import { useOperationForm } from '../../hooks/useOperationForm.js';
import { useServices } from '../../hooks/useServices.js';
import { useConfirmDelivery } from '../../services/api/challans.js';
import { useCachedDocument } from '../../services/api/documents.js';
import { useIsOnline } from '../../services/api/syncStatus.js';
import { RADII } from '../../theme/index.js';
import { OrderReference } from '../Logistics/OrderReference.jsx';

export function DeliveryFormSheet({ route }) {
  const { t } = useTranslation();
  const { challanId } = route.params;
  const { mediaStore } = useServices();
  const isOnline = useIsOnline();
  const challan = useCachedDocument('challans', challanId);
  const confirmDelivery = useConfirmDelivery();
  const [uploadProgress, setUploadProgress] = useState(0);
  // A second attempt must send the same payload, so each photo is uploaded once.
  const urlsByLocalUri = useRef({}).current;

  async function uploadAndConfirm({ photoUri, ...payload }) {
    urlsByLocalUri[photoUri] ??= (
      await mediaStore.upload(photoUri, 'proof', {
        onProgress: setUploadProgress,
      })
    ).url;
    return confirmDelivery({
      ...payload,
      proofPhotoUrl: urlsByLocalUri[photoUri],
    });
  }

  const form = useOperationForm({
    initialValues: { challanId, receiverName: '', photoUri: '' },
    schema: deliveryFormSchema,
    onSubmit: uploadAndConfirm,
    successText: t('challans.delivered'),
  });
  const photoField = form.getField('photoUri');

  return (
    <FormSheet
      form={form}
      title={t('challans.proof')}
      submitLabel={t('challans.confirmDelivery')}
      disabledReason={!isOnline && t('sync.needsConnection.delivery')}
    >
      <OrderReference order={challan} />
      <TextField
        form={form}
        name="receiverName"
        label={t('fields.receiverName')}
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <FieldLayout
        label={t('challans.photoLabel')}
        hint={!photoField.value && t('challans.photoHint')}
        error={photoField.error}
      >
        <Column gap="sm">
          {photoField.value !== '' && (
            <Image
              accessible
              role="img"
              aria-label={t('challans.proofPhoto')}
              source={{ uri: photoField.value }}
              style={styles.photo}
            />
          )}
          {form.runningAction !== null && (
            <ProgressBar
              progress={uploadProgress}
              label={t('photos.uploading')}
            />
          )}
          <PhotoSourceButtons onPhoto={photoField.setValue} />
        </Column>
      </FieldLayout>
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  photo: { height: 160, borderRadius: RADII.control },
});

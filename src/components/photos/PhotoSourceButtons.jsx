import CameraIcon from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useServices } from '../../hooks/useServices.js';
import { Button, ButtonRow } from '../Button.jsx';
import { Notice } from '../feedback/Notice.jsx';
import { PermissionNotice } from '../feedback/PermissionNotice.jsx';
import { Column } from '../layout/Stack.jsx';

/** Gets a photo from the camera or the gallery, and calls `onPhoto(localUri)`. */
export function PhotoSourceButtons({ onPhoto }) {
  const { t } = useTranslation();
  const { camera } = useServices();
  const { runAction, error } = useAsyncAction();
  const [isDenied, setIsDenied] = useState(false);

  function selectPhoto(launchPicker) {
    runAction('selectPhoto', async () => {
      const { status, uri } = await launchPicker();
      setIsDenied(status === 'denied');
      if (status === 'selected') {
        onPhoto(uri);
      }
    });
  }

  return (
    <Column gap="sm">
      <ButtonRow>
        <Button
          label={t('photos.take')}
          icon={CameraIcon}
          variant="tonal"
          flex={1}
          onPress={() => selectPhoto(camera.takePhoto)}
        />
        <Button
          label={t('photos.choose')}
          icon={ImageIcon}
          variant="tonal"
          flex={1}
          onPress={() => selectPhoto(camera.choosePhoto)}
        />
      </ButtonRow>
      {isDenied && (
        <PermissionNotice
          title={t('photos.cameraDenied')}
          message={t('photos.cameraDeniedHint')}
        />
      )}
      {error && <Notice tone="critical" title={t('photos.pickerFailed')} />}
    </Column>
  );
}

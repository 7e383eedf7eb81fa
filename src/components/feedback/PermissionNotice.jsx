import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices.js';
import { Button } from '../Button.jsx';
import { Notice } from './Notice.jsx';

export function PermissionNotice({ title, message }) {
  const { t } = useTranslation();
  const { device } = useServices();
  return (
    <Notice tone="warning" title={title} message={message}>
      <Button
        label={t('common.openSettings')}
        variant="surface"
        isCompact
        onPress={device.openSettings}
      />
    </Notice>
  );
}

import DownloadIcon from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.jsx';
import { ErrorNotice } from '../../components/feedback/ErrorNotice.jsx';
import { MessageScreen } from '../../components/layout/MessageScreen.jsx';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useServices } from '../../hooks/useServices.js';

export function UpdateRequiredScreen({ minVersion }) {
  const { t } = useTranslation();
  const { device } = useServices();
  const { runAction, error } = useAsyncAction();
  return (
    <MessageScreen
      icon={DownloadIcon}
      tone="info"
      title={t('session.updateTitle')}
      message={t('session.updateMessage', {
        installedVersion: device.appVersion,
        minVersion,
      })}
    >
      <ErrorNotice error={error} />
      <Button
        label={t('session.openStore')}
        onPress={() =>
          runAction('openStore', () => device.openUrl(device.storeUrl))
        }
      />
    </MessageScreen>
  );
}

import MapPinOffIcon from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice.jsx';
import { PermissionNotice } from '../../components/feedback/PermissionNotice.jsx';

/** Says why `position` has no coordinates. It renders nothing if it has them. */
export function LocationFailureNotice({ position, message }) {
  const { t } = useTranslation();
  if (position.status === 'granted') {
    return null;
  }
  return position.status === 'denied' ? (
    <PermissionNotice title={t('visits.location.denied')} message={message} />
  ) : (
    <Notice
      tone="warning"
      icon={MapPinOffIcon}
      title={t('visits.location.unavailable')}
      message={message}
    />
  );
}

import LockIcon from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { useUserName } from '../../services/api/users.js';
import { Notice } from './Notice.jsx';

/** Replaces the edit actions on a colleague's record. */
export function OwnerNotice({ ownerId }) {
  const { t } = useTranslation();
  return (
    <Notice
      tone="neutral"
      icon={LockIcon}
      title={t('common.ownedBy', { userName: useUserName(ownerId) })}
    />
  );
}

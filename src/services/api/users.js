import { useTranslation } from 'react-i18next';
import { ERP_USER_ID } from '#domain/permissions.js';
import { useCachedDocument } from './documents.js';

export function useUserName(userId) {
  const { t } = useTranslation();
  const user = useCachedDocument('users', userId);
  return (
    user?.name ??
    t(userId === ERP_USER_ID ? 'common.erp' : 'common.unknownUser')
  );
}

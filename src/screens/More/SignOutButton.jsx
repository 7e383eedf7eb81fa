import LogOutIcon from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { ConfirmationButton } from '../../components/feedback/ConfirmationButton.jsx';
import { ErrorNotice } from '../../components/feedback/ErrorNotice.jsx';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useServices } from '../../hooks/useServices.js';

export function SignOutButton({ operationCount }) {
  const { t } = useTranslation();
  const { session } = useServices();
  const { runAction, runningAction, error } = useAsyncAction();
  const dialogText =
    operationCount > 0
      ? {
          title: t('session.unsentTitle', { count: operationCount }),
          message: t('session.unsentMessage'),
        }
      : {
          title: t('session.signOutTitle'),
          message: t('session.signOutMessage'),
        };
  return (
    <>
      <ErrorNotice error={error} />
      <ConfirmationButton
        label={t('session.signOut')}
        icon={LogOutIcon}
        variant="destructiveSurface"
        isBusy={runningAction !== null}
        dialog={{
          ...dialogText,
          icon: LogOutIcon,
          isDestructive: true,
          confirmLabel: t('session.confirmSignOut'),
        }}
        onConfirm={() => runAction('signOut', () => session.signOut())}
      />
    </>
  );
}

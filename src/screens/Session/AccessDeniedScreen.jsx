import LockIcon from 'lucide-react-native/icons/lock';
import LogOutIcon from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.jsx';
import { ErrorNotice } from '../../components/feedback/ErrorNotice.jsx';
import { MessageScreen } from '../../components/layout/MessageScreen.jsx';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useServices } from '../../hooks/useServices.js';

export function AccessDeniedScreen({ user }) {
  const { t } = useTranslation();
  const { session } = useServices();
  const { runAction, error } = useAsyncAction();
  const keyPrefix = user.active ? 'session.noRole' : 'session.deactivated';
  return (
    <MessageScreen
      icon={LockIcon}
      tone="warning"
      title={t(`${keyPrefix}.title`)}
      message={t(`${keyPrefix}.message`, { email: user.email })}
    >
      <ErrorNotice error={error} />
      <Button
        label={t('session.signOut')}
        icon={LogOutIcon}
        variant="outline"
        onPress={() => runAction('signOut', () => session.signOut())}
      />
    </MessageScreen>
  );
}

import BanIcon from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';
import { isRequestTransitionAllowed } from '#domain/requests.js';
import { ConfirmationButton } from '../../components/feedback/ConfirmationButton.jsx';
import { ErrorNotice } from '../../components/feedback/ErrorNotice.jsx';
import { useAuthorization } from '../../hooks/useAuthorization.js';
import { useOperationAction } from '../../hooks/useOperationAction.js';
import { useCancelRequest } from '../../services/api/deliveryRequests.js';

export function CancelRequestButton({ request }) {
  const { t } = useTranslation();
  const isAllowed = useAuthorization();
  const cancelRequest = useCancelRequest();
  const { runOperation, runningAction, error } = useOperationAction();
  return (
    <>
      <ErrorNotice error={error} />
      {isRequestTransitionAllowed(request, 'cancel') &&
        isAllowed('cancelRequest', request) && (
          <ConfirmationButton
            label={t('requests.cancel')}
            icon={BanIcon}
            variant="destructiveSurface"
            isBusy={runningAction !== null}
            dialog={{
              icon: BanIcon,
              isDestructive: true,
              title: t('requests.cancelTitle'),
              message: t('requests.cancelMessage'),
              confirmLabel: t('requests.confirmCancel'),
              cancelLabel: t('requests.keep'),
            }}
            onConfirm={() =>
              runOperation(
                'cancel',
                () => cancelRequest({ requestId: request.id }),
                t('requests.cancelled'),
              )
            }
          />
        )}
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import PackageCheckIcon from 'lucide-react-native/icons/package-check';
import TruckIcon from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';
import { isRequestTransitionAllowed } from '#domain/requests.js';
import { Button } from '../../components/Button.jsx';
import { ConfirmationButton } from '../../components/feedback/ConfirmationButton.jsx';
import { ActionBar } from '../../components/layout/ActionBar.jsx';
import { useAuthorization } from '../../hooks/useAuthorization.js';
import { useOperationAction } from '../../hooks/useOperationAction.js';
import { useDispatchChallan } from '../../services/api/challans.js';
import { useIsOnline } from '../../services/api/syncStatus.js';
import { ShareChallanButton } from '../Documents/ShareChallanButton.jsx';

function getNextAction(challan, request, isAllowed) {
  if (challan.status === 'draft' && isAllowed('dispatchChallan')) {
    return request.status === 'approved'
      ? 'schedule'
      : isRequestTransitionAllowed(request, 'dispatch') && 'dispatch';
  }
  return (
    challan.status === 'dispatched' &&
    !request.isFullyReturned &&
    isAllowed('confirmDelivery', request) &&
    'delivery'
  );
}

/** The next action of the user's role on `challan`. */
export function ChallanActions({ challan, request }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const dispatchChallan = useDispatchChallan();
  const { runOperation, runningAction, error } = useOperationAction();
  const nextAction = getNextAction(challan, request, useAuthorization());
  const challanId = challan.id;
  const hint =
    nextAction === 'schedule'
      ? t('challans.needsSlot')
      : nextAction && !isOnline && t(`sync.needsConnection.${nextAction}`);

  return (
    <ActionBar error={error} hint={hint}>
      <ShareChallanButton challan={challan} flex={1} />
      {nextAction === 'schedule' && (
        <Button
          label={t('schedule.setSlot')}
          icon={CalendarIcon}
          flex={1}
          onPress={() =>
            navigation.navigate('SlotForm', { requestId: request.id })
          }
        />
      )}
      {nextAction === 'dispatch' && (
        <ConfirmationButton
          label={t('challans.dispatch')}
          icon={TruckIcon}
          flex={1}
          isDisabled={!isOnline}
          isBusy={runningAction === 'dispatch'}
          dialog={{
            icon: TruckIcon,
            title: t('challans.dispatchTitle'),
            message: t('challans.dispatchMessage'),
            confirmLabel: t('challans.confirmDispatch'),
          }}
          onConfirm={() =>
            runOperation(
              'dispatch',
              () =>
                dispatchChallan({
                  challanId,
                  baseVersion: challan.contentVersion,
                }),
              t('challans.dispatched'),
            )
          }
        />
      )}
      {nextAction === 'delivery' && (
        <Button
          label={t('challans.markDelivered')}
          icon={PackageCheckIcon}
          flex={1}
          isDisabled={!isOnline}
          onPress={() => navigation.navigate('DeliveryForm', { challanId })}
        />
      )}
    </ActionBar>
  );
}

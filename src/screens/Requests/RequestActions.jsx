import { useNavigation } from '@react-navigation/native';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import CheckIcon from 'lucide-react-native/icons/check';
import FileTextIcon from 'lucide-react-native/icons/file-text';
import SendIcon from 'lucide-react-native/icons/send';
import XIcon from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { isRequestTransitionAllowed } from '#domain/requests.js';
import { Button } from '../../components/Button.jsx';
import { ActionBar } from '../../components/layout/ActionBar.jsx';
import { useAuthorization } from '../../hooks/useAuthorization.js';
import { useOperationAction } from '../../hooks/useOperationAction.js';
import {
  useApproveRequest,
  useCreateBackorderRequest,
  useSubmitRequest,
} from '../../services/api/deliveryRequests.js';
import { useIsOnline } from '../../services/api/syncStatus.js';

/** The next actions of the user's role on `request`. */
export function RequestActions({ request, challans }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAllowed = useAuthorization();
  const isOnline = useIsOnline();
  const submitRequest = useSubmitRequest();
  const approveRequest = useApproveRequest();
  const createBackorderRequest = useCreateBackorderRequest();
  const { runOperation, runningAction, error } = useOperationAction();

  const requestId = request.id;
  const isTransitionAllowed = (transition, action) =>
    isRequestTransitionAllowed(request, transition) &&
    isAllowed(action, request);
  const isReviewable = isTransitionAllowed('review', 'reviewRequest');
  const isSchedulable = isTransitionAllowed('schedule', 'scheduleRequest');
  const isBalanceRequestable =
    request.hasBalanceDue && isAllowed('writeRequest', request);
  const hasSlot = request.slotStart !== null;
  const challanId =
    request.challanId ??
    (isSchedulable
      ? challans.find(challan => isAllowed('writeChallan', challan))?.id
      : undefined);
  const offlineHint =
    (isReviewable && t('sync.needsConnection.review')) ||
    (isBalanceRequestable && t('sync.needsConnection.balance'));

  async function requestBalance() {
    const outcome = await createBackorderRequest({ requestId });
    if (navigation.isFocused()) {
      navigation.push('RequestDetail', { requestId: outcome.result.id });
    }
    return outcome;
  }

  return (
    <ActionBar error={error} hint={!isOnline && offlineHint}>
      {(isTransitionAllowed('submit', 'writeRequest') ||
        runningAction === 'submit') && (
        <Button
          label={t('requests.submit')}
          icon={SendIcon}
          flex={1}
          isBusy={runningAction === 'submit'}
          onPress={() =>
            runOperation(
              'submit',
              () => submitRequest({ requestId }),
              t('requests.submitted'),
            )
          }
        />
      )}
      {isReviewable && (
        <>
          <Button
            label={t('common.reject')}
            icon={XIcon}
            variant="destructiveOutline"
            flex={1}
            isDisabled={!isOnline || runningAction !== null}
            onPress={() =>
              navigation.navigate('RequestRejection', { requestId })
            }
          />
          <Button
            label={t('common.approve')}
            icon={CheckIcon}
            flex={2}
            isDisabled={!isOnline}
            isBusy={runningAction === 'approve'}
            onPress={() =>
              runOperation(
                'approve',
                () => approveRequest({ requestId }),
                t('requests.approved'),
              )
            }
          />
        </>
      )}
      {isSchedulable && (
        <Button
          label={t(hasSlot ? 'schedule.changeSlot' : 'schedule.setSlot')}
          icon={CalendarIcon}
          variant={hasSlot ? 'outline' : 'primary'}
          flex={1}
          onPress={() => navigation.navigate('SlotForm', { requestId })}
        />
      )}
      {(isSchedulable || Boolean(challanId)) && (
        <Button
          label={t(challanId ? 'challans.open' : 'challans.create')}
          icon={FileTextIcon}
          variant={hasSlot && !isBalanceRequestable ? 'primary' : 'outline'}
          flex={1}
          onPress={() =>
            challanId
              ? navigation.navigate('ChallanDetail', { challanId })
              : navigation.navigate('ChallanForm', { requestId })
          }
        />
      )}
      {isBalanceRequestable && (
        <Button
          label={t('balances.request')}
          flex={1}
          isDisabled={!isOnline}
          isBusy={runningAction === 'requestBalance'}
          onPress={() =>
            runOperation(
              'requestBalance',
              requestBalance,
              t('balances.draftCreated'),
            )
          }
        />
      )}
    </ActionBar>
  );
}

import RefreshIcon from 'lucide-react-native/icons/refresh-cw';
import TrashIcon from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useQueueActions } from '../../services/api/operations.js';
import { useIsOnline } from '../../services/api/syncStatus.js';
import { describeError } from '../../utils/describeError.js';
import { joinDetails } from '../../utils/joinDetails.js';
import { Button, ButtonRow } from '../Button.jsx';
import { ConfirmationButton } from './ConfirmationButton.jsx';
import { ErrorNotice } from './ErrorNotice.jsx';
import { Notice } from './Notice.jsx';
import { announceMessage, announceOutcome } from './toasts.js';

/** Lists the operations that would be discarded with `operation`. */
export function DependentOperations({ operation }) {
  const { t } = useTranslation();
  const dependents = useQueueActions().getDependents(operation.id);
  if (dependents.length === 0) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      title={t('sync.dependentsDiscarded', { count: dependents.length })}
      message={dependents
        .map(({ summary }) => joinDetails(summary.description, summary.title))
        .join('\n')}
    />
  );
}

/** Retry and Discard for a refused operation, or Confirm now for an unconfirmed one. */
export function OperationActions({ operation }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { retryOperation, discardOperation } = useQueueActions();
  const { runAction, error } = useAsyncAction();

  // A retried operation is pending again and this component unmounts, so a toast reports the answer.
  async function handleRetry() {
    try {
      announceOutcome(await retryOperation(operation.id), t('sync.confirmed'));
    } catch (retryError) {
      announceMessage(describeError(retryError), 'critical');
    }
  }

  if (operation.status === 'unconfirmed') {
    return (
      <Button
        label={t('sync.confirmNow')}
        icon={RefreshIcon}
        isCompact
        isDisabled={!isOnline}
        onPress={handleRetry}
      />
    );
  }
  return (
    <>
      <ErrorNotice error={error} />
      <ButtonRow>
        <ConfirmationButton
          label={t('common.discard')}
          variant="outline"
          isCompact
          flex={1}
          dialog={{
            icon: TrashIcon,
            isDestructive: true,
            title: t('sync.discardTitle'),
            message: joinDetails(
              operation.summary.description,
              operation.summary.title,
            ),
            confirmLabel: t('sync.discardChange'),
            children: <DependentOperations operation={operation} />,
          }}
          onConfirm={() =>
            runAction('discard', () => discardOperation(operation.id))
          }
        />
        <Button
          label={t('common.retry')}
          icon={RefreshIcon}
          isCompact
          flex={1}
          onPress={handleRetry}
        />
      </ButtonRow>
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import ClipboardCheckIcon from 'lucide-react-native/icons/clipboard-check';
import SendIcon from 'lucide-react-native/icons/send';
import ShipIcon from 'lucide-react-native/icons/ship';
import { useTranslation } from 'react-i18next';
import { getExportStage, isExportTransitionAllowed } from '#domain/exports.js';
import { Button } from '../../components/Button.jsx';
import { ConfirmationButton } from '../../components/feedback/ConfirmationButton.jsx';
import { ActionBar } from '../../components/layout/ActionBar.jsx';
import { useAuthorization } from '../../hooks/useAuthorization.js';
import { useOperationAction } from '../../hooks/useOperationAction.js';
import { useCachedDocument } from '../../services/api/documents.js';
import { useShipExport, useSubmitExport } from '../../services/api/exports.js';
import { useIsOnline } from '../../services/api/syncStatus.js';
import { QcReviewButtons } from '../Qc/QcReviewButtons.jsx';
import { useExportTransitions } from './useExportTransitions.js';

/** The next actions of the user's role on `exportOrder`, and the reason why it cannot ship. */
export function ExportActions({ exportOrder }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAllowed = useAuthorization();
  const isTransitionAllowed = useExportTransitions(exportOrder);
  const isOnline = useIsOnline();
  const submitExport = useSubmitExport();
  const shipExport = useShipExport();
  const { runOperation, runningAction, error } = useOperationAction();
  const qcRecord = useCachedDocument('qcRecords', exportOrder.latestQcRecordId);

  const exportId = exportOrder.id;
  const isInQc = isExportTransitionAllowed(exportOrder, 'inspect');
  const isReviewable =
    isInQc && isAllowed('reviewQc') && qcRecord?.reviewedAt === null;

  function getHint() {
    if (!isOnline && isReviewable) {
      return t('sync.needsConnection.review');
    }
    if (!isOnline && isTransitionAllowed('ship')) {
      return t('sync.needsConnection.ship');
    }
    return t(`exports.shippingHints.${getExportStage(exportOrder)}`, {
      defaultValue: '',
    });
  }

  return (
    <ActionBar error={error} hint={getHint()}>
      {(isTransitionAllowed('submit') || runningAction === 'submit') && (
        <Button
          label={t('exports.submit')}
          icon={SendIcon}
          flex={1}
          isBusy={runningAction === 'submit'}
          onPress={() =>
            runOperation(
              'submit',
              () => submitExport({ exportId }),
              t('exports.submitted'),
            )
          }
        />
      )}
      {isTransitionAllowed('inspect') && (
        <Button
          label={t('qc.record')}
          icon={ClipboardCheckIcon}
          variant={
            isTransitionAllowed('ship') || exportOrder.isAwaitingReview
              ? 'outline'
              : 'primary'
          }
          flex={1}
          onPress={() => navigation.navigate('QcForm', { exportId })}
        />
      )}
      {isReviewable && (
        <QcReviewButtons
          qcRecord={qcRecord}
          runOperation={runOperation}
          isBusy={runningAction !== null}
        />
      )}
      {isInQc && isAllowed('shipExport') && !isReviewable && (
        <ConfirmationButton
          label={t('exports.ship')}
          icon={ShipIcon}
          flex={1}
          isDisabled={!isTransitionAllowed('ship') || !isOnline}
          isBusy={runningAction !== null}
          dialog={{
            icon: ShipIcon,
            ...t('exports.shipDialog', { returnObjects: true }),
          }}
          onConfirm={() =>
            runOperation(
              'ship',
              () => shipExport({ exportId }),
              t('exports.shipped'),
            )
          }
        />
      )}
    </ActionBar>
  );
}

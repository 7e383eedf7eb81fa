import { useTranslation } from 'react-i18next';
import { usePendingOperations } from '../../services/api/operations.js';
import { describeError } from '../../utils/describeError.js';
import { Notice } from './Notice.jsx';
import { OperationActions } from './OperationActions.jsx';

/** Shows the refused and unconfirmed operations that have `documentPath` or `lockKey`. */
export function OperationNotices({ documentPath, lockKey }) {
  const { t } = useTranslation();
  const operations = usePendingOperations(
    operation =>
      ['notSent', 'unconfirmed'].includes(operation.status) &&
      (operation.documentPath === documentPath ||
        operation.lockKey === lockKey),
  );
  return operations.map(operation => (
    <Notice
      key={operation.id}
      tone={operation.error ? 'critical' : 'warning'}
      title={`${t(`statuses.${operation.status}`)}: ${operation.summary.description}`}
      message={
        operation.error
          ? describeError(operation.error)
          : t('sync.unconfirmedExplanation')
      }
    >
      <OperationActions operation={operation} />
    </Notice>
  ));
}

import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText.jsx';
import { OperationActions } from '../../components/feedback/OperationActions.jsx';
import { ListItem } from '../../components/ListItem.jsx';
import { useCalendar } from '../../hooks/useCalendar.js';
import { useRefusedDependency } from '../../services/api/operations.js';
import { describeError } from '../../utils/describeError.js';
import { joinDetails } from '../../utils/joinDetails.js';

export const OperationRow = memo(function OperationRow({ operation, isCard }) {
  const { t } = useTranslation();
  const { formatInstant } = useCalendar();
  const refusedDependency = useRefusedDependency(operation);
  const { summary, status, error, createdAt } = operation;
  return (
    <ListItem
      isCard={isCard}
      title={summary.title}
      subtitle={joinDetails(summary.description, formatInstant(createdAt))}
      status={status}
    >
      {error && (
        <AppText variant="bodySmall" color="criticalText">
          {describeError(error)}
        </AppText>
      )}
      {refusedDependency && (
        <AppText variant="bodySmall" color="warningText">
          {t('sync.waitingBehind', { replace: refusedDependency.summary })}
        </AppText>
      )}
      {status === 'unconfirmed' && (
        <AppText variant="bodySmall" color="warningText">
          {t('sync.unconfirmedExplanation')}
        </AppText>
      )}
      {['notSent', 'unconfirmed'].includes(status) && (
        <OperationActions operation={operation} />
      )}
    </ListItem>
  );
});

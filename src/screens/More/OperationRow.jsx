import { memo } from 'react';
import { AppText } from '../../components/AppText.jsx';
import { OperationActions } from '../../components/feedback/OperationActions.jsx';
import { ListItem } from '../../components/ListItem.jsx';
import { useCalendar } from '../../hooks/useCalendar.js';
import { describeError } from '../../utils/describeError.js';
import { joinDetails } from '../../utils/joinDetails.js';

export const OperationRow = memo(function OperationRow({ operation, isCard }) {
  const { formatInstant } = useCalendar();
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
      {['notSent', 'unconfirmed'].includes(status) && (
        <OperationActions operation={operation} />
      )}
    </ListItem>
  );
});

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '../../components/DetailRow.jsx';
import { Notice } from '../../components/feedback/Notice.jsx';
import { RecordSummary } from '../../components/RecordSummary.jsx';
import { useCalendar } from '../../hooks/useCalendar.js';
import { useCachedDocument } from '../../services/api/documents.js';
import { usePartnerName } from '../../services/api/partners.js';
import { useRequestStatuses } from './useRequestStatuses.js';

function LinkedRequestRow({ label, requestId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const request = useCachedDocument('deliveryRequests', requestId);
  return (
    <DetailRow
      label={label}
      value={requestId && (request?.number ?? t('balances.openRequest'))}
      onPress={() => navigation.push('RequestDetail', { requestId })}
    />
  );
}

export function RequestSummary({ request }) {
  const { t } = useTranslation();
  const { formatLongDate, formatInstant } = useCalendar();
  return (
    <RecordSummary
      title={usePartnerName(request.customerId)}
      statuses={useRequestStatuses(request)}
    >
      <DetailRow
        label={t('fields.requestedDate')}
        value={formatLongDate(request.requestedDate)}
      />
      <DetailRow label={t('requests.deliverTo')} value={request.address} />
      <DetailRow
        label={t('fields.customerReference')}
        value={request.customerReference}
      />
      <DetailRow
        label={t('fields.slotStart')}
        value={request.slotStart && formatInstant(request.slotStart)}
      />
      <DetailRow label={t('fields.vehicle')} value={request.vehicle} />
      <LinkedRequestRow
        label={t('balances.parentRequest')}
        requestId={request.parentRequestId}
      />
      <LinkedRequestRow
        label={t('balances.backorderRequest')}
        requestId={request.backorderRequestId}
      />
      {request.rejectReason && (
        <Notice
          tone="critical"
          title={t('requests.rejectReason')}
          message={request.rejectReason}
        />
      )}
    </RecordSummary>
  );
}

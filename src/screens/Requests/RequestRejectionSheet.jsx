import { useTranslation } from 'react-i18next';
import { rejectRequestSchema } from '#domain/schemas/requests.js';
import { RejectionSheet } from '../../components/form/RejectionSheet.jsx';
import { useRejectRequest } from '../../services/api/deliveryRequests.js';

export function RequestRejectionSheet({ route }) {
  const { t } = useTranslation();
  return (
    <RejectionSheet
      title={t('requests.reject')}
      target={{ requestId: route.params.requestId }}
      schema={rejectRequestSchema}
      suggestions={t('requests.rejectSuggestions', { returnObjects: true })}
      successText={t('requests.rejected')}
      onSubmit={useRejectRequest()}
    />
  );
}

import { useTranslation } from 'react-i18next';
import { rejectQcSchema } from '#domain/schemas/qc.js';
import { RejectionSheet } from '../../components/form/RejectionSheet.jsx';
import { useRejectQc } from '../../services/api/qcRecords.js';

export function QcRejectionSheet({ route }) {
  const { t } = useTranslation();
  return (
    <RejectionSheet
      title={t('qc.reject')}
      target={{ qcRecordId: route.params.qcRecordId }}
      schema={rejectQcSchema}
      suggestions={t('qc.rejectSuggestions', { returnObjects: true })}
      successText={t('qc.rejected')}
      onSubmit={useRejectQc()}
    />
  );
}

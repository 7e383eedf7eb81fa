import { useTranslation } from 'react-i18next';
import { LoadingState } from '../../components/RecordList.jsx';
import { TitledSection } from '../../components/TitledSection.jsx';
import { useDocument } from '../../services/api/documents.js';
import { useQcRecordIds } from '../../services/api/qcRecords.js';
import { QcRecordCard } from './QcRecordCard.jsx';

// The records of an export that closed before the cache window are fetched on demand.
function QcRecordLoader({ qcRecordId, ...cardProps }) {
  const { document, error, reloadDocument } = useDocument(
    'qcRecords',
    qcRecordId,
  );
  return document ? (
    <QcRecordCard qcRecord={document} {...cardProps} />
  ) : (
    <LoadingState error={error} onRetry={reloadDocument} rowCount={1} />
  );
}

/** Every QC record of `exportOrder`, newest first. It renders nothing before the first. */
export function QcRecordSection({ exportOrder }) {
  const { t } = useTranslation();
  const qcRecordIds = useQcRecordIds(exportOrder);
  if (qcRecordIds.length === 0) {
    return null;
  }
  return (
    <TitledSection
      title={t('qc.sectionTitle')}
      caption={t('qc.recordCount', { count: qcRecordIds.length })}
    >
      {qcRecordIds.map((qcRecordId, recordIndex) => (
        <QcRecordLoader
          key={qcRecordId}
          qcRecordId={qcRecordId}
          exportOrder={exportOrder}
          isNewest={recordIndex === 0}
        />
      ))}
    </TitledSection>
  );
}

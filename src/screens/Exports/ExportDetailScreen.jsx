import { useNavigation } from '@react-navigation/native';
import PencilIcon from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { getExportStage, isExportTransitionAllowed } from '#domain/exports.js';
import { ListCard } from '../../components/Card.jsx';
import { DetailRow } from '../../components/DetailRow.jsx';
import { OperationNotices } from '../../components/feedback/OperationNotices.jsx';
import { OwnerNotice } from '../../components/feedback/OwnerNotice.jsx';
import { IconButton } from '../../components/IconButton.jsx';
import { DocumentLoader } from '../../components/layout/DocumentLoader.jsx';
import { ScreenContent } from '../../components/layout/ScreenContent.jsx';
import { ScreenHeader } from '../../components/layout/ScreenHeader.jsx';
import { FreeStockLines } from '../../components/lines/FreeStock.jsx';
import { LineRow } from '../../components/lines/LineRow.jsx';
import { RecordSummary } from '../../components/RecordSummary.jsx';
import { Timeline } from '../../components/Timeline.jsx';
import { TitledSection } from '../../components/TitledSection.jsx';
import { useAuthorization } from '../../hooks/useAuthorization.js';
import { useCalendar } from '../../hooks/useCalendar.js';
import { usePartnerName } from '../../services/api/partners.js';
import { getQcLockKey } from '../../services/api/qcRecords.js';
import { getCountryName } from '../../utils/countryNames.js';
import { SharePackingListButton } from '../Documents/ExportDocumentButtons.jsx';
import { QcRecordSection } from '../Qc/QcRecordSection.jsx';
import { ArchiveExportButton } from './ArchiveExportButton.jsx';
import { ExportActions } from './ExportActions.jsx';
import { useExportStatuses } from './useExportStatuses.js';
import { useExportTransitions } from './useExportTransitions.js';

function ExportSummary({ exportOrder }) {
  const { t } = useTranslation();
  const { formatLongDate } = useCalendar();
  const { customerId, destination, shipDate } = exportOrder;
  return (
    <RecordSummary
      title={usePartnerName(customerId)}
      statuses={useExportStatuses(exportOrder)}
    >
      <DetailRow
        label={t('fields.destination')}
        value={getCountryName(destination)}
      />
      <DetailRow
        label={t('fields.shipDate')}
        value={formatLongDate(shipDate)}
      />
    </RecordSummary>
  );
}

function ExportLines({ exportOrder }) {
  const { t } = useTranslation();
  const isOpen = isExportTransitionAllowed(exportOrder, 'edit');
  return (
    <TitledSection
      title={t('fields.lines')}
      caption={t('lines.count', { count: exportOrder.lines.length })}
    >
      {isOpen ? (
        <FreeStockLines order={exportOrder} />
      ) : (
        <ListCard>
          {exportOrder.lines.map(line => (
            <LineRow key={line.itemId} line={line} />
          ))}
        </ListCard>
      )}
      {!exportOrder.isArchived && (
        <SharePackingListButton exportOrder={exportOrder} variant="surface" />
      )}
    </TitledSection>
  );
}

function ExportDetail({ exportOrder }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAllowed = useAuthorization();
  const isTransitionAllowed = useExportTransitions(exportOrder);
  const { id: exportId, number, ownerId, events } = exportOrder;
  const stage = getExportStage(exportOrder);

  return (
    <>
      <ScreenHeader
        title={t(number ? 'exports.numbered' : 'exports.export', { number })}
        actions={
          isTransitionAllowed('edit') && (
            <IconButton
              icon={PencilIcon}
              label={t('exports.editExport')}
              onPress={() => navigation.navigate('ExportForm', { exportId })}
            />
          )
        }
      />
      <ScreenContent>
        <OperationNotices
          documentPath={`exports/${exportId}`}
          lockKey={getQcLockKey(exportId)}
        />
        <ExportSummary exportOrder={exportOrder} />
        {stage === 'draft' && !isTransitionAllowed('edit') && (
          <OwnerNotice ownerId={ownerId} />
        )}
        <QcRecordSection exportOrder={exportOrder} />
        <ExportLines exportOrder={exportOrder} />
        <Timeline
          events={events}
          nextStep={t(`exports.nextSteps.${stage}`, {
            context: isAllowed('reviewQc') ? 'reviewer' : undefined,
            defaultValue: '',
          })}
        />
        <ArchiveExportButton exportOrder={exportOrder} />
      </ScreenContent>
      <ExportActions exportOrder={exportOrder} />
    </>
  );
}

export function ExportDetailScreen({ route }) {
  const { t } = useTranslation();
  return (
    <DocumentLoader
      collectionName="exports"
      id={route.params.exportId}
      title={t('exports.export')}
    >
      {exportOrder => <ExportDetail exportOrder={exportOrder} />}
    </DocumentLoader>
  );
}

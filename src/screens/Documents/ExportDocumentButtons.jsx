import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices.js';
import { fetchPhotoDataUris } from '../../services/api/photoDataUris.js';
import { usePrintData } from '../../services/api/printData.js';
import { useUserName } from '../../services/api/users.js';
import { SharePdfButton } from './SharePdfButton.jsx';
import { renderPackingList } from './templates/renderPackingList.js';
import { renderQcReport } from './templates/renderQcReport.js';

export function SharePackingListButton({ exportOrder, ...buttonProps }) {
  const { t } = useTranslation();
  const { getExportPrintData } = usePrintData();
  return (
    <SharePdfButton
      label={t('documents.packingList.share')}
      createDocument={() => ({
        html: renderPackingList(
          getExportPrintData(exportOrder, exportOrder.lines),
        ),
        fileName: t('documents.packingList.fileName', {
          number: exportOrder.number ?? t('statuses.draft'),
        }),
      })}
      {...buttonProps}
    />
  );
}

export function ShareQcReportButton({ exportOrder, qcRecord, ...buttonProps }) {
  const { t } = useTranslation();
  const { mediaStore } = useServices();
  const { getExportPrintData } = usePrintData();
  const inspectorName = useUserName(qcRecord.ownerId);
  const reviewerName = useUserName(qcRecord.approvedBy ?? qcRecord.rejectedBy);

  async function createDocument() {
    const printData = getExportPrintData(exportOrder, qcRecord.inspectedLines);
    const photoDataUris = await fetchPhotoDataUris(
      mediaStore,
      qcRecord.photoUrls,
    );
    const missingCount = photoDataUris.filter(uri => uri === null).length;
    return {
      html: renderQcReport({
        ...printData,
        qcRecord,
        inspectorName,
        reviewerName,
        photoDataUris,
      }),
      fileName: t('documents.qc.fileName', { number: exportOrder.number }),
      warning: missingCount > 0 && {
        title: t('documents.qc.photosMissing', { count: missingCount }),
        message: t('documents.qc.photosMissingHint'),
      },
    };
  }

  return (
    <SharePdfButton
      label={t('documents.qc.share')}
      createDocument={createDocument}
      {...buttonProps}
    />
  );
}

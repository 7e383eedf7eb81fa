import { useTranslation } from 'react-i18next';
import { usePrintData } from '../../services/api/printData.js';
import { SharePdfButton } from './SharePdfButton.jsx';
import { renderChallan } from './templates/renderChallan.js';

export function ShareChallanButton({ challan, ...buttonProps }) {
  const { t } = useTranslation();
  const { getChallanPrintData } = usePrintData();
  return (
    <SharePdfButton
      label={t('documents.challan.share')}
      createDocument={() => ({
        html: renderChallan(getChallanPrintData(challan)),
        fileName: t('documents.challan.fileName', {
          context: challan.status,
          number: challan.number ?? challan.requestNumber,
        }),
      })}
      {...buttonProps}
    />
  );
}

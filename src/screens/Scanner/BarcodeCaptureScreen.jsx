import { useTranslation } from 'react-i18next';
import { ScannerView } from './ScannerView.jsx';

/** Returns a barcode to the item form as its route parameter. */
export function BarcodeCaptureScreen({ navigation }) {
  const { t } = useTranslation();

  function handleScan(scannedText) {
    if (navigation.isFocused()) {
      navigation.popTo(
        'ItemForm',
        { barcode: scannedText.trim() },
        { merge: true },
      );
    }
  }

  return (
    <ScannerView
      title={t('scanner.scanBarcode')}
      submitLabel={t('scanner.use')}
      onScan={handleScan}
    />
  );
}

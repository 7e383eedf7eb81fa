import { useNavigation } from '@react-navigation/native';
import PlusIcon from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { findItemByScannedText } from '#domain/stock.js';
import { Button } from '../../components/Button.jsx';
import { Notice } from '../../components/feedback/Notice.jsx';
import { useAuthorization } from '../../hooks/useAuthorization.js';
import { useCollection } from '../../services/api/documents.js';
import { ScannerView } from './ScannerView.jsx';

/** Looks a scanned code up in the cached items. `onItem(item)` must navigate to another route. */
export function ItemScanner({ title, onItem }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAllowed = useAuthorization();
  const { documents: items, isLoading } = useCollection('stockItems');
  const [unknownCode, setUnknownCode] = useState(null);

  function handleScan(scannedText) {
    // The camera reports a barcode on every frame, including during the transition after a match.
    if (!navigation.isFocused() || isLoading) {
      return;
    }
    const item = findItemByScannedText(items, scannedText);
    setUnknownCode(item ? null : scannedText.trim());
    if (item) {
      onItem(item);
    }
  }

  return (
    <ScannerView
      title={title}
      submitLabel={t('scanner.find')}
      onScan={handleScan}
    >
      {isLoading && <Notice tone="info" title={t('scanner.itemsLoading')} />}
      {unknownCode !== null && (
        <Notice
          tone="warning"
          title={t('scanner.unknownCode', { code: unknownCode })}
          message={t('scanner.unknownCodeHint')}
        >
          {isAllowed('writeStock') && (
            <Button
              label={t('scanner.addItem')}
              icon={PlusIcon}
              variant="surface"
              isCompact
              onPress={() =>
                navigation.replace('ItemForm', { barcode: unknownCode })
              }
            />
          )}
        </Notice>
      )}
    </ScannerView>
  );
}

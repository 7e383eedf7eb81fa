import { useNavigation } from '@react-navigation/native';
import PlusIcon from 'lucide-react-native/icons/plus';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { findItemByScannedText } from '#domain/stock.js';
import { Button } from '../../components/Button.jsx';
import { Notice } from '../../components/feedback/Notice.jsx';
import { useAuthorization } from '../../hooks/useAuthorization.js';
import { useCollection } from '../../services/api/documents.js';
import { useSyncState } from '../../services/api/syncStatus.js';
import { ScannerView } from './ScannerView.jsx';

/** Calls `onItem(item)` with the cached item of a scanned code. `children` go above the manual entry. */
export function ItemScanner({ title, onItem, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAllowed = useAuthorization();
  const { documents: items, isLoading } = useCollection('stockItems');
  const isInitialSyncComplete = useSyncState(
    state => state.isInitialSyncComplete,
  );
  const hasAllItems = !isLoading && isInitialSyncComplete;
  // The code is state, so one that is scanned while items load is resolved when they arrive.
  const [code, setCode] = useState('');
  const item = useMemo(() => findItemByScannedText(items, code), [items, code]);

  const openItem = useEffectEvent(scannedItem => {
    setCode('');
    onItem(scannedItem);
  });
  useEffect(() => {
    if (item) {
      openItem(item);
    }
  }, [item]);
  useEffect(
    () => navigation.addListener('blur', () => setCode('')),
    [navigation],
  );

  function handleScan(scannedText) {
    // The camera reports a barcode on every frame, including during the transition after a match.
    if (navigation.isFocused()) {
      setCode(scannedText.trim());
    }
  }

  return (
    <ScannerView
      title={title}
      submitLabel={t('scanner.find')}
      onScan={handleScan}
    >
      {!hasAllItems && <Notice tone="info" title={t('scanner.itemsLoading')} />}
      {hasAllItems && code !== '' && !item && (
        <Notice
          tone="warning"
          title={t('scanner.unknownCode', { code })}
          message={t('scanner.unknownCodeHint')}
        >
          {isAllowed('writeStock') && (
            <Button
              label={t('scanner.addItem')}
              icon={PlusIcon}
              variant="surface"
              isCompact
              onPress={() => navigation.replace('ItemForm', { barcode: code })}
            />
          )}
        </Notice>
      )}
      {children}
    </ScannerView>
  );
}

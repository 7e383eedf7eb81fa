import ListIcon from 'lucide-react-native/icons/list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.jsx';
import { DetailRow } from '../../components/DetailRow.jsx';
import { Notice } from '../../components/feedback/Notice.jsx';
import { ItemSheet } from '../../components/lines/ItemSheet.jsx';
import { useIsOnline } from '../../services/api/syncStatus.js';
import { ItemScanner } from '../Scanner/ItemScanner.jsx';

/** Selects one item after another. The count sheet returns here with route parameter `lastCount`. */
export function StockCountScreen({ navigation, route }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isItemSheetOpen, setIsItemSheetOpen] = useState(false);
  const openCountForm = item =>
    navigation.navigate('StockCountForm', { itemId: item.id });

  function handleScannedItem(item) {
    // The camera keeps scanning behind the item sheet.
    if (!isItemSheetOpen) {
      openCountForm(item);
    }
  }

  return (
    <>
      <ItemScanner title={t('stockCount.title')} onItem={handleScannedItem}>
        {!isOnline && (
          <Notice tone="neutral" title={t('sync.needsConnection.stockCount')} />
        )}
        <DetailRow
          label={t('stockCount.lastCount')}
          value={route.params?.lastCount}
        />
        <Button
          label={t('pickers.chooseItem')}
          icon={ListIcon}
          variant="tonal"
          onPress={() => setIsItemSheetOpen(true)}
        />
      </ItemScanner>
      {isItemSheetOpen && (
        <ItemSheet
          onSelect={openCountForm}
          onClose={() => setIsItemSheetOpen(false)}
        />
      )}
    </>
  );
}

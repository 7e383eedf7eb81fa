import { useTranslation } from 'react-i18next';
import { ItemScanner } from './ItemScanner.jsx';

export function ItemScannerScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <ItemScanner
      title={t('scanner.title')}
      onItem={item => navigation.replace('ItemDetail', { itemId: item.id })}
    />
  );
}

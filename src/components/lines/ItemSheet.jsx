import PackageIcon from 'lucide-react-native/icons/package';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatQuantity } from '#domain/numberFormat.js';
import { useCollection } from '../../services/api/documents.js';
import { searchStockItems } from '../../services/api/stockItems.js';
import { joinDetails } from '../../utils/joinDetails.js';
import { OptionSheet } from '../form/OptionSheet.jsx';

function describeItem(item) {
  return {
    title: item.description,
    subtitle: joinDetails(item.code, item.colour),
    value: formatQuantity(item.availableQty, item.unit),
  };
}

/**
 * Selects an unarchived item that is on none of `excludedLines`. `getCaption(item)` returns the
 * text under its available quantity.
 */
export function ItemSheet({ excludedLines, getCaption, onSelect, onClose }) {
  const { t } = useTranslation();
  const { documents, isLoading } = useCollection('stockItems');
  const items = useMemo(() => {
    const excludedIds = new Set(excludedLines?.map(line => line.itemId));
    return documents.filter(
      item => !item.isArchived && !excludedIds.has(item.id),
    );
  }, [documents, excludedLines]);

  return (
    <OptionSheet
      title={t('pickers.chooseItem')}
      searchPlaceholder={t('pickers.searchItems')}
      options={items}
      isLoading={isLoading}
      searchOptions={searchStockItems}
      describeOption={item => ({
        ...describeItem(item),
        valueCaption: getCaption?.(item),
      })}
      emptyState={{
        icon: PackageIcon,
        title: t('pickers.noItems'),
        message: t('pickers.noItemsHint'),
      }}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}

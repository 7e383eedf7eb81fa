import { useTranslation } from 'react-i18next';
import { formatQuantity } from '#domain/numberFormat.js';
import { useCachedDocument } from '../../services/api/documents.js';
import { ListItem } from '../ListItem.jsx';

/** Returns the item details of `line`: its own copy if it has one, or else the cached item's. */
export function useLineItem(line) {
  const { t } = useTranslation();
  const item = useCachedDocument('stockItems', line.itemId);
  return {
    description: t('common.unknownItem'),
    code: '',
    unit: '',
    ...item,
    ...line,
  };
}

/** One line of a request, challan or export. `getCaption(item)` returns the text under the quantity. */
export function LineRow({ line, getCaption, ...listItemProps }) {
  const item = useLineItem(line);
  return (
    <ListItem
      title={item.description}
      subtitle={item.code}
      value={formatQuantity(line.qty, item.unit)}
      valueCaption={getCaption?.(item)}
      {...listItemProps}
    />
  );
}

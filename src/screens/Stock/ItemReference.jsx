import { useTranslation } from 'react-i18next';
import { formatQuantity } from '#domain/numberFormat.js';
import { ListCard } from '../../components/Card.jsx';
import { ListItem } from '../../components/ListItem.jsx';

/** Names, at the top of a form, the item that the form is about. */
export function ItemReference({ item, availableQty = item.availableQty }) {
  const { t } = useTranslation();
  return (
    <ListCard isInset>
      <ListItem
        title={item.description}
        subtitle={item.code}
        value={formatQuantity(availableQty, item.unit)}
        valueCaption={t('stock.availableCaption')}
      />
    </ListCard>
  );
}

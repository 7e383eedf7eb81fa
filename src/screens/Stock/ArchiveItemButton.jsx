import ArchiveIcon from 'lucide-react-native/icons/archive';
import ArchiveRestoreIcon from 'lucide-react-native/icons/archive-restore';
import { useTranslation } from 'react-i18next';
import { isPositiveQuantity } from '#domain/quantity.js';
import { stockItemContentSchema } from '#domain/schemas/stock.js';
import { parseValues } from '#domain/validation.js';
import { Button } from '../../components/Button.jsx';
import { ErrorNotice } from '../../components/feedback/ErrorNotice.jsx';
import { useOperationAction } from '../../hooks/useOperationAction.js';
import { useSaveStockItem } from '../../services/api/stockItems.js';

/** Archives or restores an item. An item with stock cannot be archived, so it has no button. */
export function ArchiveItemButton({ item }) {
  const { t } = useTranslation();
  const saveStockItem = useSaveStockItem();
  const { runOperation, runningAction, error } = useOperationAction();
  if (isPositiveQuantity(item.availableQty)) {
    return null;
  }

  const actionName = item.isArchived ? 'restore' : 'archive';
  const toggleArchived = () =>
    saveStockItem({
      ...parseValues(stockItemContentSchema, item),
      id: item.id,
      baseVersion: item.contentVersion,
      isArchived: !item.isArchived,
    });
  return (
    <>
      <ErrorNotice error={error} />
      <Button
        label={t(`stock.${actionName}.label`)}
        icon={item.isArchived ? ArchiveRestoreIcon : ArchiveIcon}
        variant="surface"
        isBusy={runningAction !== null}
        onPress={() =>
          runOperation(
            actionName,
            toggleArchived,
            t(`stock.${actionName}.success`),
          )
        }
      />
    </>
  );
}

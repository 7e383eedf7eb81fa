import ArrowUpDownIcon from 'lucide-react-native/icons/arrow-up-down';
import PlusIcon from 'lucide-react-native/icons/plus';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton.jsx';
import { ScreenHeader } from '../../components/layout/ScreenHeader.jsx';
import { ItemSheet } from '../../components/lines/ItemSheet.jsx';
import { PaginationFooter } from '../../components/PaginationFooter.jsx';
import { RecordList } from '../../components/RecordList.jsx';
import { useAuthorization } from '../../hooks/useAuthorization.js';
import { useCachedDocument } from '../../services/api/documents.js';
import { useMovements } from '../../services/api/stockMovements.js';
import { joinDetails } from '../../utils/joinDetails.js';
import { MovementRow } from './MovementRow.jsx';

/** Lists the movements of route parameter `itemId`, or of all items without it. */
export function MovementListScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { itemId } = route.params;
  const isAllowed = useAuthorization();
  const item = useCachedDocument('stockItems', itemId);
  const { movements, isLoading, error, reloadMovements, pagination } =
    useMovements(itemId);
  const [isItemSheetOpen, setIsItemSheetOpen] = useState(false);
  const renderMovement = useCallback(
    ({ item: movement }) => (
      <MovementRow movement={movement} isCard isItemShown={!itemId} />
    ),
    [itemId],
  );
  const openMovementForm = ({ id }) =>
    navigation.navigate('MovementForm', { itemId: id });

  return (
    <>
      <ScreenHeader
        title={joinDetails(t('stock.movements'), item?.code)}
        actions={
          isAllowed('writeStock') &&
          !item?.isArchived && (
            <IconButton
              icon={PlusIcon}
              label={t('stock.recordMovement')}
              onPress={() =>
                item ? openMovementForm(item) : setIsItemSheetOpen(true)
              }
            />
          )
        }
      />
      <RecordList
        records={movements}
        renderItem={renderMovement}
        isLoading={isLoading}
        error={error}
        onRetry={reloadMovements}
        footer={<PaginationFooter pagination={pagination} />}
        emptyState={{
          icon: ArrowUpDownIcon,
          title: t('stock.noMovementsTitle'),
          message: t('stock.noMovementsMessage'),
        }}
      />
      {isItemSheetOpen && (
        <ItemSheet
          onSelect={openMovementForm}
          onClose={() => setIsItemSheetOpen(false)}
        />
      )}
    </>
  );
}

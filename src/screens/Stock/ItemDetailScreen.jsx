import { useNavigation } from '@react-navigation/native';
import ArrowUpDownIcon from 'lucide-react-native/icons/arrow-up-down';
import PencilIcon from 'lucide-react-native/icons/pencil';
import ScanIcon from 'lucide-react-native/icons/scan-barcode';
import { useTranslation } from 'react-i18next';
import { formatQuantity } from '#domain/numberFormat.js';
import { Button } from '../../components/Button.jsx';
import { Card, ListCard } from '../../components/Card.jsx';
import { DetailRow } from '../../components/DetailRow.jsx';
import { EmptySection } from '../../components/feedback/EmptyState.jsx';
import { OperationNotices } from '../../components/feedback/OperationNotices.jsx';
import { IconButton } from '../../components/IconButton.jsx';
import { ActionBar } from '../../components/layout/ActionBar.jsx';
import { DocumentLoader } from '../../components/layout/DocumentLoader.jsx';
import { ScreenContent } from '../../components/layout/ScreenContent.jsx';
import { ScreenHeader } from '../../components/layout/ScreenHeader.jsx';
import { LoadingState } from '../../components/RecordList.jsx';
import { TitledSection } from '../../components/TitledSection.jsx';
import { useAuthorization } from '../../hooks/useAuthorization.js';
import {
  getMovementLockKey,
  useMovements,
} from '../../services/api/stockMovements.js';
import { ArchiveItemButton } from './ArchiveItemButton.jsx';
import { BalanceTrendCard } from './BalanceTrendCard.jsx';
import { ItemCommitments } from './ItemCommitments.jsx';
import { ItemSummary } from './ItemSummary.jsx';
import { MovementRow } from './MovementRow.jsx';

const RECENT_MOVEMENT_COUNT = 5;

function RecentMovements({ itemId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { movements, isLoading, error, reloadMovements } = useMovements(itemId);
  const hasMovements = movements.length > 0;
  return (
    <TitledSection
      title={t('stock.movements')}
      action={
        hasMovements && {
          label: t('common.seeAll'),
          onPress: () => navigation.navigate('MovementList', { itemId }),
        }
      }
    >
      {hasMovements && (
        <ListCard>
          {movements.slice(0, RECENT_MOVEMENT_COUNT).map(movement => (
            <MovementRow key={movement.id} movement={movement} />
          ))}
        </ListCard>
      )}
      {!hasMovements &&
        (isLoading ? (
          <LoadingState error={error} onRetry={reloadMovements} rowCount={3} />
        ) : (
          <EmptySection message={t('stock.noMovementsMessage')} />
        ))}
    </TitledSection>
  );
}

function ItemDetail({ item }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAllowed = useAuthorization();
  const itemId = item.id;
  return (
    <>
      <ScreenHeader
        title={item.code}
        actions={
          isAllowed('writeStock') && (
            <IconButton
              icon={PencilIcon}
              label={t('stock.editItem')}
              onPress={() => navigation.navigate('ItemForm', { itemId })}
            />
          )
        }
      />
      <ScreenContent>
        <OperationNotices
          documentPath={`stockItems/${itemId}`}
          lockKey={getMovementLockKey(itemId)}
        />
        <ItemSummary item={item} />
        {item.movementCount > 0 && <BalanceTrendCard item={item} />}
        <RecentMovements itemId={itemId} />
        <ItemCommitments item={item} />
        <Card>
          <DetailRow
            label={t('fields.reorderLevel')}
            value={formatQuantity(item.reorderLevel, item.unit)}
          />
          <DetailRow label={t('fields.barcode')} value={item.barcode} />
        </Card>
        {isAllowed('writeStock') && <ArchiveItemButton item={item} />}
      </ScreenContent>
      <ActionBar>
        <Button
          label={t('stock.scanNext')}
          icon={ScanIcon}
          variant="outline"
          flex={1}
          onPress={() => navigation.replace('ItemScanner')}
        />
        {isAllowed('writeStock') && !item.isArchived && (
          <Button
            label={t('stock.recordMovement')}
            icon={ArrowUpDownIcon}
            flex={1}
            onPress={() => navigation.navigate('MovementForm', { itemId })}
          />
        )}
      </ActionBar>
    </>
  );
}

export function ItemDetailScreen({ route }) {
  const { t } = useTranslation();
  return (
    <DocumentLoader
      collectionName="stockItems"
      id={route.params.itemId}
      title={t('stock.item')}
    >
      {item => <ItemDetail item={item} />}
    </DocumentLoader>
  );
}

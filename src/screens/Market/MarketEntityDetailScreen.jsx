import { useNavigation } from '@react-navigation/native';
import ChartLineIcon from 'lucide-react-native/icons/chart-line';
import PencilIcon from 'lucide-react-native/icons/pencil';
import PlusIcon from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText.jsx';
import { Button } from '../../components/Button.jsx';
import { DetailRow } from '../../components/DetailRow.jsx';
import { DeleteRecordButton } from '../../components/feedback/DeleteRecordButton.jsx';
import { OperationNotices } from '../../components/feedback/OperationNotices.jsx';
import { OwnerNotice } from '../../components/feedback/OwnerNotice.jsx';
import { IconButton } from '../../components/IconButton.jsx';
import { ActionBar } from '../../components/layout/ActionBar.jsx';
import { DocumentLoader } from '../../components/layout/DocumentLoader.jsx';
import { ScreenHeader } from '../../components/layout/ScreenHeader.jsx';
import { Column } from '../../components/layout/Stack.jsx';
import { RecordList } from '../../components/RecordList.jsx';
import { RecordSummary } from '../../components/RecordSummary.jsx';
import { TitledSection } from '../../components/TitledSection.jsx';
import { useAuthorization } from '../../hooks/useAuthorization.js';
import { useCachedDocument } from '../../services/api/documents.js';
import { usePriceHistory } from '../../services/api/priceObservations.js';
import { useUserName } from '../../services/api/users.js';
import { SPACING } from '../../theme/index.js';
import { PriceRow } from './PriceRow.jsx';
import { PriceTrend } from './PriceTrend.jsx';

function renderPrice({ item }) {
  return <PriceRow price={item} />;
}

function MarketEntitySummary({ entity }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const partner = useCachedDocument('partners', entity.partnerId);
  return (
    <RecordSummary title={entity.name} statuses={[entity.syncStatus]}>
      {entity.notes && (
        <AppText color="textSecondary" selectable>
          {entity.notes}
        </AppText>
      )}
      <DetailRow
        label={t('market.linkedPartner')}
        value={partner?.name}
        onPress={() =>
          navigation.navigate('PartnerDetail', { partnerId: partner.id })
        }
      />
      <DetailRow
        label={t('partners.owner')}
        value={useUserName(entity.ownerId)}
      />
    </RecordSummary>
  );
}

function MarketEntityDetail({ entity }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwner = useAuthorization()('writeSalesRecord', entity);
  const { id: marketEntityId, kind } = entity;
  const { prices, isLoading } = usePriceHistory(marketEntityId);

  const header = (
    <Column gap="md" style={styles.header}>
      <OperationNotices documentPath={`marketEntities/${marketEntityId}`} />
      <MarketEntitySummary entity={entity} />
      {!isOwner && <OwnerNotice ownerId={entity.ownerId} />}
      {prices.length > 0 && <PriceTrend prices={prices} />}
      <TitledSection
        title={t('prices.history')}
        caption={
          prices.length > 0 && t('prices.count', { count: prices.length })
        }
      />
    </Column>
  );
  const footer = isOwner ? (
    <Column style={styles.footer}>
      <DeleteRecordButton
        collectionName="marketEntities"
        document={entity}
        name={entity.name}
        label={t(`market.delete.${kind}`)}
        dialog={{ message: t('market.deleteMessage') }}
        successText={t(`market.deleted.${kind}`)}
      />
    </Column>
  ) : null;

  return (
    <>
      <ScreenHeader
        title={t(`options.${kind}`)}
        actions={
          isOwner && (
            <IconButton
              icon={PencilIcon}
              label={t(`market.edit.${kind}`)}
              onPress={() =>
                navigation.navigate('MarketEntityForm', { marketEntityId })
              }
            />
          )
        }
      />
      <RecordList
        records={prices}
        renderItem={renderPrice}
        isLoading={isLoading}
        header={header}
        footer={footer}
        emptyState={{
          icon: ChartLineIcon,
          title: t('prices.none'),
          message: t('prices.emptyMessage'),
        }}
      />
      <ActionBar>
        <Button
          label={t('prices.add')}
          icon={PlusIcon}
          flex={1}
          onPress={() => navigation.navigate('PriceForm', { marketEntityId })}
        />
      </ActionBar>
    </>
  );
}

export function MarketEntityDetailScreen({ route }) {
  const { t } = useTranslation();
  return (
    <DocumentLoader
      collectionName="marketEntities"
      id={route.params.marketEntityId}
      title={t('market.title')}
    >
      {entity => <MarketEntityDetail entity={entity} />}
    </DocumentLoader>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.sm },
  footer: { paddingTop: SPACING.md },
});

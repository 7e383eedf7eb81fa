import { useNavigation } from '@react-navigation/native';
import PencilIcon from 'lucide-react-native/icons/pencil';
import UndoIcon from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getItemQuantity } from '#domain/lines.js';
import { formatQuantity } from '#domain/numberFormat.js';
import { isRequestTransitionAllowed } from '#domain/requests.js';
import { Button } from '../../components/Button.jsx';
import { Card, ListCard } from '../../components/Card.jsx';
import { DetailRow } from '../../components/DetailRow.jsx';
import { OperationNotices } from '../../components/feedback/OperationNotices.jsx';
import { OwnerNotice } from '../../components/feedback/OwnerNotice.jsx';
import { IconButton } from '../../components/IconButton.jsx';
import { DocumentLoader } from '../../components/layout/DocumentLoader.jsx';
import { ScreenContent } from '../../components/layout/ScreenContent.jsx';
import { ScreenHeader } from '../../components/layout/ScreenHeader.jsx';
import { LineRow } from '../../components/lines/LineRow.jsx';
import { StoredPhoto } from '../../components/photos/StoredPhoto.jsx';
import { RecordSummary } from '../../components/RecordSummary.jsx';
import { Timeline } from '../../components/Timeline.jsx';
import { TitledSection } from '../../components/TitledSection.jsx';
import { useAuthorization } from '../../hooks/useAuthorization.js';
import { usePartnerName } from '../../services/api/partners.js';
import { ChallanActions } from './ChallanActions.jsx';
import { ReturnsSection } from './ReturnsSection.jsx';

function ChallanDetail({ challan, request }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAllowed = useAuthorization();
  const partnerName = usePartnerName(challan.customerId);
  const { id: challanId, requestId } = challan;
  const isDraft = challan.status === 'draft';
  const isOwner = isAllowed('writeChallan', challan);
  const isReturnable =
    isRequestTransitionAllowed(request, 'recordReturn') &&
    !request.isFullyReturned &&
    isAllowed('recordReturn');
  const getRequestedCaption = ({ itemId, unit }) =>
    t('challans.ofRequested', {
      quantity: formatQuantity(getItemQuantity(request.lines, itemId), unit),
    });

  return (
    <>
      <ScreenHeader
        title={
          isDraft
            ? t('challans.draft')
            : t('challans.numbered', { number: challan.number })
        }
        actions={
          isDraft &&
          isOwner && (
            <IconButton
              icon={PencilIcon}
              label={t('challans.edit')}
              onPress={() =>
                navigation.navigate('ChallanForm', { requestId, challanId })
              }
            />
          )
        }
      />
      <ScreenContent>
        <OperationNotices documentPath={`challans/${challanId}`} />
        <RecordSummary
          title={challan.customerName ?? partnerName}
          statuses={[
            challan.status,
            request.isFullyReturned && 'returned',
            challan.syncStatus,
          ]}
        >
          <DetailRow
            label={t('requests.request')}
            value={challan.requestNumber}
            onPress={() => navigation.navigate('RequestDetail', { requestId })}
          />
          <DetailRow label={t('requests.deliverTo')} value={challan.address} />
          <DetailRow label={t('fields.vehicle')} value={challan.vehicle} />
          <DetailRow label={t('fields.driver')} value={challan.driver} />
        </RecordSummary>
        {isDraft && !isOwner && <OwnerNotice ownerId={challan.ownerId} />}
        <TitledSection
          title={t(
            isDraft ? 'challans.itemsToDispatch' : 'challans.dispatchedItems',
          )}
          caption={
            isDraft
              ? t('lines.count', { count: challan.lines.length })
              : t('challans.locked')
          }
        >
          <ListCard>
            {[...challan.lines, ...challan.omittedLines].map(line => (
              <LineRow
                key={line.itemId}
                line={line}
                getCaption={getRequestedCaption}
              />
            ))}
          </ListCard>
        </TitledSection>
        <ReturnsSection request={request} />
        {challan.proofPhotoUrl && (
          <TitledSection title={t('challans.proof')}>
            <Card gap="md">
              <DetailRow
                label={t('fields.receiverName')}
                value={challan.receiverName}
              />
              <StoredPhoto
                url={challan.proofPhotoUrl}
                label={t('challans.proofPhoto')}
                style={styles.photo}
              />
            </Card>
          </TitledSection>
        )}
        <Timeline
          events={challan.events}
          nextStep={
            !request.isFullyReturned &&
            t(`challans.nextSteps.${challan.status}`, { defaultValue: '' })
          }
        />
        {isReturnable && (
          <Button
            label={t('returns.record')}
            icon={UndoIcon}
            variant="surface"
            onPress={() => navigation.navigate('ReturnForm', { challanId })}
          />
        )}
      </ScreenContent>
      <ChallanActions challan={challan} request={request} />
    </>
  );
}

export function ChallanDetailScreen({ route }) {
  const { t } = useTranslation();
  return (
    <DocumentLoader
      collectionName="challans"
      id={route.params.challanId}
      title={t('challans.challan')}
    >
      {challan => (
        <DocumentLoader
          collectionName="deliveryRequests"
          id={challan.requestId}
          title={t('challans.challan')}
        >
          {request => <ChallanDetail challan={challan} request={request} />}
        </DocumentLoader>
      )}
    </DocumentLoader>
  );
}

const styles = StyleSheet.create({
  photo: { height: 180 },
});

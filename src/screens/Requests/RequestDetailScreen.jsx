import { useNavigation } from '@react-navigation/native';
import PencilIcon from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { isRequestTransitionAllowed } from '#domain/requests.js';
import { ListCard } from '../../components/Card.jsx';
import { DetailRow } from '../../components/DetailRow.jsx';
import { Notice } from '../../components/feedback/Notice.jsx';
import { OperationNotices } from '../../components/feedback/OperationNotices.jsx';
import { OwnerNotice } from '../../components/feedback/OwnerNotice.jsx';
import { IconButton } from '../../components/IconButton.jsx';
import { DocumentLoader } from '../../components/layout/DocumentLoader.jsx';
import { ScreenContent } from '../../components/layout/ScreenContent.jsx';
import { ScreenHeader } from '../../components/layout/ScreenHeader.jsx';
import { LineRow } from '../../components/lines/LineRow.jsx';
import { RecordSummary } from '../../components/RecordSummary.jsx';
import { Timeline } from '../../components/Timeline.jsx';
import { TitledSection } from '../../components/TitledSection.jsx';
import { useAuthorization } from '../../hooks/useAuthorization.js';
import { useCalendar } from '../../hooks/useCalendar.js';
import { useRequestChallans } from '../../services/api/challans.js';
import { usePartnerName } from '../../services/api/partners.js';
import { ChallanRow } from '../Challans/ChallanRow.jsx';
import { CancelRequestButton } from './CancelRequestButton.jsx';
import { RequestActions } from './RequestActions.jsx';
import { useRequestStatuses } from './useRequestStatuses.js';

function RequestSummary({ request }) {
  const { t } = useTranslation();
  const { formatLongDate, formatInstant } = useCalendar();
  return (
    <RecordSummary
      title={usePartnerName(request.customerId)}
      statuses={useRequestStatuses(request)}
    >
      <DetailRow
        label={t('fields.requestedDate')}
        value={formatLongDate(request.requestedDate)}
      />
      <DetailRow label={t('requests.deliverTo')} value={request.address} />
      <DetailRow
        label={t('fields.customerReference')}
        value={request.customerReference}
      />
      <DetailRow
        label={t('fields.slotStart')}
        value={request.slotStart && formatInstant(request.slotStart)}
      />
      <DetailRow label={t('fields.vehicle')} value={request.vehicle} />
      {request.rejectReason && (
        <Notice
          tone="critical"
          title={t('requests.rejectReason')}
          message={request.rejectReason}
        />
      )}
    </RecordSummary>
  );
}

function RequestDetail({ request }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAllowed = useAuthorization();
  const challans = useRequestChallans(request.id);
  const isDraft = isRequestTransitionAllowed(request, 'edit');
  const isOwner = isAllowed('writeRequest', request);
  const nextStep = t(`requests.nextSteps.${request.status}`, {
    context: isAllowed('reviewRequest') ? 'reviewer' : undefined,
    defaultValue: '',
  });

  return (
    <>
      <ScreenHeader
        title={
          request.number
            ? t('requests.numbered', { number: request.number })
            : t('requests.request')
        }
        actions={
          isDraft &&
          isOwner && (
            <IconButton
              icon={PencilIcon}
              label={t('requests.editRequest')}
              onPress={() =>
                navigation.navigate('RequestForm', { requestId: request.id })
              }
            />
          )
        }
      />
      <ScreenContent>
        <OperationNotices documentPath={`deliveryRequests/${request.id}`} />
        <RequestSummary request={request} />
        {isDraft && !isOwner && <OwnerNotice ownerId={request.ownerId} />}
        <TitledSection
          title={t('fields.lines')}
          caption={t('lines.count', { count: request.lines.length })}
        >
          <ListCard>
            {request.lines.map(line => (
              <LineRow key={line.itemId} line={line} />
            ))}
          </ListCard>
        </TitledSection>
        {challans.length > 0 && (
          <TitledSection
            title={t('challans.sectionTitle', { count: challans.length })}
          >
            <ListCard>
              {challans.map(challan => (
                <ChallanRow key={challan.id} challan={challan} />
              ))}
            </ListCard>
          </TitledSection>
        )}
        <Timeline
          events={request.events}
          nextStep={!request.isFullyReturned && nextStep}
        />
        <CancelRequestButton request={request} />
      </ScreenContent>
      <RequestActions request={request} challans={challans} />
    </>
  );
}

export function RequestDetailScreen({ route }) {
  const { t } = useTranslation();
  return (
    <DocumentLoader
      collectionName="deliveryRequests"
      id={route.params.requestId}
      title={t('requests.request')}
    >
      {request => <RequestDetail request={request} />}
    </DocumentLoader>
  );
}

import { useNavigation } from '@react-navigation/native';
import PencilIcon from 'lucide-react-native/icons/pencil';
import RepeatIcon from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { isRequestTransitionAllowed } from '#domain/requests.js';
import { Button } from '../../components/Button.jsx';
import { ListCard } from '../../components/Card.jsx';
import { OperationNotices } from '../../components/feedback/OperationNotices.jsx';
import { OwnerNotice } from '../../components/feedback/OwnerNotice.jsx';
import { IconButton } from '../../components/IconButton.jsx';
import { DocumentLoader } from '../../components/layout/DocumentLoader.jsx';
import { ScreenContent } from '../../components/layout/ScreenContent.jsx';
import { ScreenHeader } from '../../components/layout/ScreenHeader.jsx';
import { Timeline } from '../../components/Timeline.jsx';
import { TitledSection } from '../../components/TitledSection.jsx';
import { useAuthorization } from '../../hooks/useAuthorization.js';
import { useRequestChallans } from '../../services/api/challans.js';
import { ChallanRow } from '../Challans/ChallanRow.jsx';
import { ReturnsSection } from '../Challans/ReturnsSection.jsx';
import { CancelRequestButton } from './CancelRequestButton.jsx';
import { RequestActions } from './RequestActions.jsx';
import { RequestLines } from './RequestLines.jsx';
import { RequestSummary } from './RequestSummary.jsx';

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
          <RequestLines request={request} />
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
        <ReturnsSection request={request} />
        <Timeline
          events={request.events}
          nextStep={!request.isFullyReturned && nextStep}
        />
        {isAllowed('writeRequest') && (
          <Button
            label={t('requests.repeat')}
            icon={RepeatIcon}
            variant="surface"
            onPress={() =>
              navigation.navigate('RequestForm', {
                sourceRequestId: request.id,
              })
            }
          />
        )}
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

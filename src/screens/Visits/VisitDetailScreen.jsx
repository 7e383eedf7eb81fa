import { useNavigation } from '@react-navigation/native';
import PencilIcon from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText.jsx';
import { Card } from '../../components/Card.jsx';
import { DetailRow } from '../../components/DetailRow.jsx';
import { DeleteRecordButton } from '../../components/feedback/DeleteRecordButton.jsx';
import { EmptySection } from '../../components/feedback/EmptyState.jsx';
import { OperationNotices } from '../../components/feedback/OperationNotices.jsx';
import { OwnerNotice } from '../../components/feedback/OwnerNotice.jsx';
import { IconButton } from '../../components/IconButton.jsx';
import { DocumentLoader } from '../../components/layout/DocumentLoader.jsx';
import { ScreenContent } from '../../components/layout/ScreenContent.jsx';
import { ScreenHeader } from '../../components/layout/ScreenHeader.jsx';
import { RecordSummary } from '../../components/RecordSummary.jsx';
import { TitledSection } from '../../components/TitledSection.jsx';
import { useCalendar } from '../../hooks/useCalendar.js';
import { usePartnerName } from '../../services/api/partners.js';
import { useUserName } from '../../services/api/users.js';
import { useVisitState } from './useVisitState.js';
import { VisitActions } from './VisitActions.jsx';
import { isCheckInWithoutLocation } from './visitLocations.js';
import { VisitLocationSection } from './VisitLocationSection.jsx';

function VisitSummary({ visit, status, partnerName }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatLongDate, formatInstant } = useCalendar();
  return (
    <RecordSummary
      title={partnerName}
      statuses={[
        status,
        isCheckInWithoutLocation(visit) && 'noLocation',
        visit.syncStatus,
      ]}
    >
      <AppText color="textSecondary">{visit.purpose}</AppText>
      <DetailRow label={t('fields.date')} value={formatLongDate(visit.date)} />
      <DetailRow
        label={t('visits.checkIn.title')}
        value={visit.checkInAt && formatInstant(visit.checkInAt)}
      />
      <DetailRow
        label={t('visits.plannedBy')}
        value={useUserName(visit.ownerId)}
      />
      <DetailRow
        label={t('fields.partnerId')}
        value={t('visits.openPartner')}
        onPress={() =>
          navigation.navigate('PartnerDetail', { partnerId: visit.partnerId })
        }
      />
    </RecordSummary>
  );
}

function OutcomeSection({ outcome }) {
  const { t } = useTranslation();
  return (
    <TitledSection title={t('fields.outcome')}>
      {outcome ? (
        <Card>
          <AppText selectable>{outcome}</AppText>
        </Card>
      ) : (
        <EmptySection message={t('visits.outcome.empty')} />
      )}
    </TitledSection>
  );
}

function VisitDetail({ visit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, isOwner } = useVisitState(visit);
  const partnerName = usePartnerName(visit.partnerId);
  const isEditable = isOwner && status === 'planned';
  return (
    <>
      <ScreenHeader
        title={t('visits.visit')}
        actions={
          isEditable && (
            <IconButton
              icon={PencilIcon}
              label={t('visits.edit')}
              onPress={() =>
                navigation.navigate('VisitForm', { visitId: visit.id })
              }
            />
          )
        }
      />
      <ScreenContent>
        <OperationNotices documentPath={`visitPlans/${visit.id}`} />
        <VisitSummary visit={visit} status={status} partnerName={partnerName} />
        {!isOwner && <OwnerNotice ownerId={visit.ownerId} />}
        {status === 'done' && <OutcomeSection outcome={visit.outcome} />}
        <VisitLocationSection visit={visit} />
        {isEditable && (
          <DeleteRecordButton
            collectionName="visitPlans"
            document={visit}
            name={t('visits.named', { partnerName })}
            label={t('visits.delete')}
            dialog={{ title: t('visits.deleteTitle') }}
            successText={t('visits.deleted')}
          />
        )}
      </ScreenContent>
      <VisitActions visit={visit} />
    </>
  );
}

export function VisitDetailScreen({ route }) {
  const { t } = useTranslation();
  return (
    <DocumentLoader
      collectionName="visitPlans"
      id={route.params.visitId}
      title={t('visits.visit')}
    >
      {visit => <VisitDetail visit={visit} />}
    </DocumentLoader>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { createCondition } from '#domain/conditions.js';
import { Button } from '../../components/Button.jsx';
import { ListCard } from '../../components/Card.jsx';
import { Column, Row } from '../../components/layout/Stack.jsx';
import { ListItem } from '../../components/ListItem.jsx';
import { TitledSection } from '../../components/TitledSection.jsx';
import { useAuthorization } from '../../hooks/useAuthorization.js';
import { useCalendar } from '../../hooks/useCalendar.js';
import { usePartnerName } from '../../services/api/partners.js';
import { useUnscheduledRequests } from '../../services/api/schedule.js';
import { joinDetails } from '../../utils/joinDetails.js';

const VISIBLE_REQUEST_COUNT = 10;

function UnscheduledRow({ request, date }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAllowed = useAuthorization();
  const { formatCalendarDate } = useCalendar();
  const requestId = request.id;
  return (
    <Row>
      <Column isFlexible>
        <ListItem
          title={usePartnerName(request.customerId)}
          subtitle={joinDetails(
            request.number,
            t('requests.forDate', {
              date: formatCalendarDate(request.requestedDate),
            }),
          )}
          onPress={() => navigation.navigate('RequestDetail', { requestId })}
        />
      </Column>
      {isAllowed('scheduleRequest') && (
        <Button
          label={t('schedule.setSlot')}
          variant="tonal"
          isCompact
          onPress={() => navigation.navigate('SlotForm', { requestId, date })}
        />
      )}
    </Row>
  );
}

/** The approved requests without a slot. "Set slot" proposes `date`. */
export function UnscheduledRequests({ date }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requests = useUnscheduledRequests();
  if (requests.length === 0) {
    return null;
  }

  function openApprovedRequests() {
    navigation.replaceParams({
      segment: 'requests',
      filter: {
        label: t('schedule.unscheduled'),
        conditions: [createCondition('status', '==', 'approved')],
      },
    });
  }

  return (
    <TitledSection
      title={t('schedule.unscheduled')}
      caption={t('schedule.approvedCount', { count: requests.length })}
    >
      <ListCard>
        {requests.slice(0, VISIBLE_REQUEST_COUNT).map(request => (
          <UnscheduledRow key={request.id} request={request} date={date} />
        ))}
      </ListCard>
      {requests.length > VISIBLE_REQUEST_COUNT && (
        <Button
          label={t('common.seeAll')}
          variant="surface"
          isCompact
          onPress={openApprovedRequests}
        />
      )}
    </TitledSection>
  );
}

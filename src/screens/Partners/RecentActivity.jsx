import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { createCondition } from '#domain/conditions.js';
import { getVisitStatus } from '#domain/visits.js';
import { ListCard } from '../../components/Card.jsx';
import { ListItem } from '../../components/ListItem.jsx';
import { TitledSection } from '../../components/TitledSection.jsx';
import { useCalendar } from '../../hooks/useCalendar.js';
import { useLinkedDocuments } from '../../services/api/ownedDocuments.js';
import { useUserName } from '../../services/api/users.js';
import { joinDetails } from '../../utils/joinDetails.js';
import { useShipmentText } from '../Exports/ExportRow.jsx';
import { useExportStatuses } from '../Exports/useExportStatuses.js';
import { useRequestStatuses } from '../Requests/useRequestStatuses.js';

const MAX_ROW_COUNT = 3;

function RecentRequestRow({ record: request }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const date = useCalendar().formatCalendarDate(request.requestedDate);
  return (
    <ListItem
      title={request.number ?? t('requests.request')}
      subtitle={joinDetails(
        t('requests.forDate', { date }),
        t('lines.count', { count: request.lines.length }),
      )}
      status={useRequestStatuses(request).at(-1)}
      onPress={() =>
        navigation.navigate('RequestDetail', { requestId: request.id })
      }
    />
  );
}

function RecentExportRow({ record: exportOrder }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListItem
      title={exportOrder.number ?? t('exports.export')}
      subtitle={useShipmentText(exportOrder)}
      status={useExportStatuses(exportOrder).at(-1)}
      onPress={() =>
        navigation.navigate('ExportDetail', { exportId: exportOrder.id })
      }
    />
  );
}

function RecentVisitRow({ record: visit }) {
  const navigation = useNavigation();
  const { today, formatRelativeDate } = useCalendar();
  const ownerName = useUserName(visit.ownerId);
  return (
    <ListItem
      title={visit.purpose}
      subtitle={joinDetails(
        formatRelativeDate(visit.date),
        visit.outcome ?? ownerName,
      )}
      status={visit.syncStatus ?? getVisitStatus(visit, today)}
      onPress={() => navigation.navigate('VisitDetail', { visitId: visit.id })}
    />
  );
}

const SECTIONS = [
  {
    collectionName: 'deliveryRequests',
    linkField: 'customerId',
    tab: 'Logistics',
    segment: 'requests',
    RowComponent: RecentRequestRow,
  },
  {
    collectionName: 'exports',
    linkField: 'customerId',
    tab: 'Logistics',
    segment: 'exports',
    RowComponent: RecentExportRow,
  },
  {
    collectionName: 'visitPlans',
    linkField: 'partnerId',
    isOldestFirst: true,
    tab: 'Partners',
    segment: 'visits',
    RowComponent: RecentVisitRow,
  },
];

function RecentSection({
  partner,
  collectionName,
  linkField,
  isOldestFirst,
  tab,
  segment,
  RowComponent,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const records = useLinkedDocuments(collectionName, linkField, partner.id);
  if (records.length === 0) {
    return null;
  }
  const recentRecords = isOldestFirst
    ? records.slice(-MAX_ROW_COUNT).reverse()
    : records.slice(0, MAX_ROW_COUNT);

  function openFilteredList() {
    const filter = {
      label: partner.name,
      conditions: [createCondition(linkField, '==', partner.id)],
    };
    navigation.popTo('Tabs', { screen: tab, params: { segment, filter } });
  }

  return (
    <TitledSection
      title={t(`partners.recent.${collectionName}`)}
      action={{ label: t('common.seeAll'), onPress: openFilteredList }}
    >
      <ListCard>
        {recentRecords.map(record => (
          <RowComponent key={record.id} record={record} />
        ))}
      </ListCard>
    </TitledSection>
  );
}

/** The newest requests, exports and visits of `partner`. A section without records is hidden. */
export function RecentActivity({ partner }) {
  return SECTIONS.map(section => (
    <RecentSection
      key={section.collectionName}
      partner={partner}
      {...section}
    />
  ));
}

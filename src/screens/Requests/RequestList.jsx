import { useNavigation } from '@react-navigation/native';
import ClipboardListIcon from 'lucide-react-native/icons/clipboard-list';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { REQUEST_STATUSES } from '#domain/requests.js';
import { ListItem } from '../../components/ListItem.jsx';
import { useAuthorization } from '../../hooks/useAuthorization.js';
import { useCalendar } from '../../hooks/useCalendar.js';
import { usePartnerName } from '../../services/api/partners.js';
import { createStatusFilters } from '../../utils/createStatusFilters.js';
import { joinDetails } from '../../utils/joinDetails.js';
import { OrderList } from '../Logistics/OrderList.jsx';
import { useRequestStatuses } from './useRequestStatuses.js';

const [ALL_FILTER, ...STATUS_FILTERS] = createStatusFilters(REQUEST_STATUSES);
const FILTERS = [
  ALL_FILTER,
  {
    key: 'balanceDue',
    labelKey: 'statuses.balanceDue',
    matchesRecord: request => request.hasBalanceDue,
  },
  ...STATUS_FILTERS,
];

const RequestRow = memo(function RequestRow({ request }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatCalendarDate } = useCalendar();
  return (
    <ListItem
      isCard
      title={usePartnerName(request.customerId)}
      subtitle={joinDetails(
        request.number,
        t('requests.forDate', {
          date: formatCalendarDate(request.requestedDate),
        }),
        t('lines.count', { count: request.lines.length }),
      )}
      status={useRequestStatuses(request).at(-1)}
      onPress={() =>
        navigation.navigate('RequestDetail', { requestId: request.id })
      }
    />
  );
});

function renderRequest({ item }) {
  return <RequestRow request={item} />;
}

export function RequestList(segmentProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAllowed = useAuthorization();
  const addAction = isAllowed('writeRequest') && {
    label: t('requests.newRequest'),
    onPress: () => navigation.navigate('RequestForm', {}),
  };
  return (
    <OrderList
      {...segmentProps}
      collectionName="deliveryRequests"
      filters={FILTERS}
      searchPlaceholder={t('requests.search')}
      renderItem={renderRequest}
      addAction={addAction}
      emptyState={{
        icon: ClipboardListIcon,
        title: t('requests.emptyTitle'),
        message: t(
          addAction ? 'requests.emptyMessage' : 'requests.emptyReadOnlyMessage',
        ),
      }}
    />
  );
}

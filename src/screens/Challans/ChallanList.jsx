import { useNavigation } from '@react-navigation/native';
import FileTextIcon from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { CHALLAN_STATUSES } from '#domain/challans.js';
import { createStatusFilters } from '../../utils/createStatusFilters.js';
import { OrderList } from '../Logistics/OrderList.jsx';
import { ChallanRow } from './ChallanRow.jsx';

const FILTERS = createStatusFilters(CHALLAN_STATUSES);

function renderChallan({ item }) {
  return <ChallanRow challan={item} isCard />;
}

export function ChallanList(segmentProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <OrderList
      {...segmentProps}
      collectionName="challans"
      filters={FILTERS}
      searchPlaceholder={t('challans.search')}
      renderItem={renderChallan}
      emptyState={{
        icon: FileTextIcon,
        title: t('challans.emptyTitle'),
        message: t('challans.emptyMessage'),
        action: {
          label: t('dashboard.viewRequests'),
          onPress: () => navigation.replaceParams({ segment: 'requests' }),
        },
      }}
    />
  );
}

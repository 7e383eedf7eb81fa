import { useNavigation } from '@react-navigation/native';
import ShipIcon from 'lucide-react-native/icons/ship';
import { useTranslation } from 'react-i18next';
import { EXPORT_STATUSES } from '#domain/exports.js';
import { useAuthorization } from '../../hooks/useAuthorization.js';
import { createStatusFilters } from '../../utils/createStatusFilters.js';
import { OrderList } from '../Logistics/OrderList.jsx';
import { ExportRow } from './ExportRow.jsx';

const FILTERS = [
  ...createStatusFilters(EXPORT_STATUSES).map(filter => ({
    ...filter,
    matchesRecord: exportOrder =>
      !exportOrder.isArchived && filter.matchesRecord(exportOrder),
  })),
  {
    key: 'archived',
    labelKey: 'statuses.archived',
    matchesRecord: exportOrder => exportOrder.isArchived,
  },
];

function renderExport({ item }) {
  return <ExportRow exportOrder={item} />;
}

export function ExportList(segmentProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAllowed = useAuthorization();
  const isAuthor = isAllowed('writeExport');
  return (
    <OrderList
      {...segmentProps}
      collectionName="exports"
      filters={FILTERS}
      searchPlaceholder={t('exports.search')}
      renderItem={renderExport}
      addAction={
        isAuthor && {
          label: t('exports.newExport'),
          onPress: () => navigation.navigate('ExportForm', {}),
        }
      }
      emptyState={{
        icon: ShipIcon,
        title: t('exports.emptyTitle'),
        message: t(
          isAuthor ? 'exports.emptyMessage' : 'exports.emptyReadOnlyMessage',
        ),
      }}
    />
  );
}

import CheckCheckIcon from 'lucide-react-native/icons/check-check';
import { useTranslation } from 'react-i18next';
import { ScreenHeader } from '../../components/layout/ScreenHeader.jsx';
import { RecordList } from '../../components/RecordList.jsx';
import { usePendingOperations } from '../../services/api/operations.js';
import { OperationRow } from './OperationRow.jsx';

function renderOperation({ item }) {
  return <OperationRow operation={item} isCard />;
}

export function PendingChangesScreen() {
  const { t } = useTranslation();
  return (
    <>
      <ScreenHeader title={t('sync.pendingChanges')} />
      <RecordList
        records={usePendingOperations()}
        renderItem={renderOperation}
        emptyState={{
          icon: CheckCheckIcon,
          tone: 'success',
          title: t('sync.allSentTitle'),
          message: t('sync.allSentMessage'),
        }}
      />
    </>
  );
}

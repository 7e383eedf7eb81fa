import { useNavigation } from '@react-navigation/native';
import ClipboardPenIcon from 'lucide-react-native/icons/clipboard-pen';
import ImageUpIcon from 'lucide-react-native/icons/image-up';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar.jsx';
import { ListItem } from '../../components/ListItem.jsx';
import { useCachedDocument } from '../../services/api/documents.js';
import { getUnattachedPhotos } from '../../services/api/draftPhotos.js';
import { useDrafts } from '../../services/api/drafts.js';
import { usePartnerName } from '../../services/api/partners.js';
import { joinDetails } from '../../utils/joinDetails.js';
import { useQcDrafts } from './useQcDrafts.js';

function ReminderRow({ exportId, routeName, title, icon }) {
  const navigation = useNavigation();
  const exportOrder = useCachedDocument('exports', exportId);
  const customerName = usePartnerName(exportOrder?.customerId);
  if (!exportOrder) {
    return null;
  }
  return (
    <ListItem
      isCard
      hasChevron
      title={title}
      subtitle={joinDetails(exportOrder.number, customerName)}
      leading={<Avatar icon={icon} tone="warning" />}
      onPress={() => navigation.navigate(routeName, { exportId })}
    />
  );
}

function PhotoReminder({ qcRecordId, photos }) {
  const { t } = useTranslation();
  const qcRecord = useCachedDocument('qcRecords', qcRecordId);
  const isEditable = qcRecord?.isOpen && !qcRecord.reviewedAt;
  const count = isEditable ? getUnattachedPhotos(photos, qcRecord).length : 0;
  return (
    count > 0 && (
      <ReminderRow
        exportId={qcRecord.exportId}
        routeName="ExportDetail"
        title={t('qc.photos.reminder', { count })}
        icon={ImageUpIcon}
      />
    )
  );
}

/** Links to the inspector's unsaved QC forms, and to records whose photos are still on the phone. */
export function UnfinishedQc() {
  const { t } = useTranslation();
  const { drafts } = useQcDrafts();
  const { draftsById: photosByRecordId } = useDrafts('qcPhotos');
  return (
    <>
      {drafts.map(({ exportId }) => (
        <ReminderRow
          key={exportId}
          exportId={exportId}
          routeName="QcForm"
          title={t('qc.draft.reminder')}
          icon={ClipboardPenIcon}
        />
      ))}
      {Object.entries(photosByRecordId).map(([qcRecordId, photos]) => (
        <PhotoReminder
          key={qcRecordId}
          qcRecordId={qcRecordId}
          photos={photos}
        />
      ))}
    </>
  );
}

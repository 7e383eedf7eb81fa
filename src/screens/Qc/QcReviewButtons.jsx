import { useNavigation } from '@react-navigation/native';
import CheckIcon from 'lucide-react-native/icons/check';
import XIcon from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.jsx';
import { useApproveQc } from '../../services/api/qcRecords.js';
import { useIsOnline } from '../../services/api/syncStatus.js';

/** `runOperation` comes from the useOperationAction of the enclosing ActionBar. */
export function QcReviewButtons({ qcRecord, runOperation, isBusy }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const approveQc = useApproveQc();
  const { id: qcRecordId, result } = qcRecord;

  function handleApproval() {
    runOperation(
      'approve',
      () => approveQc({ qcRecordId }),
      t(`qc.approved.${result}`),
    );
  }

  return (
    <>
      <Button
        label={t('common.reject')}
        icon={XIcon}
        variant="destructiveOutline"
        flex={1}
        isDisabled={!isOnline || isBusy}
        onPress={() => navigation.navigate('QcRejection', { qcRecordId })}
      />
      <Button
        label={t(`qc.approve.${result}`)}
        icon={CheckIcon}
        flex={2}
        isDisabled={!isOnline}
        isBusy={isBusy}
        onPress={handleApproval}
      />
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText.jsx';
import { DeleteButton } from '../../components/feedback/DeleteRecordButton.jsx';
import { ErrorNotice } from '../../components/feedback/ErrorNotice.jsx';
import { useOperationAction } from '../../hooks/useOperationAction.js';
import { useDeletePartner } from '../../services/api/partners.js';
import { useIsOnline } from '../../services/api/syncStatus.js';

export function DeletePartnerButton({ partner }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const deletePartner = useDeletePartner();
  const { runOperation, runningAction, error } = useOperationAction();

  async function deleteAndClose() {
    const outcome = await deletePartner({ partner });
    // The user may have left the screen while the server was checking the links.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
    return outcome;
  }

  return (
    <>
      <ErrorNotice error={error} />
      <DeleteButton
        name={partner.name}
        label={t(`partners.delete.${partner.type}`)}
        dialog={{ message: t('partners.deleteMessage') }}
        isBusy={runningAction !== null}
        isDisabled={!isOnline}
        onConfirm={() =>
          runOperation('delete', deleteAndClose, t('partners.deleted'))
        }
      />
      {!isOnline && (
        <AppText variant="bodySmall" color="textSecondary" align="center">
          {t('partners.needsConnection')}
        </AppText>
      )}
    </>
  );
}

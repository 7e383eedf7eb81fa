import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText.jsx';
import { DeleteButton } from '../../components/feedback/DeleteRecordButton.jsx';
import { useDeletePartner } from '../../services/api/partners.js';
import { useIsOnline } from '../../services/api/syncStatus.js';

/** `operationAction` comes from useOperationAction; the screen shows its error. */
export function DeletePartnerButton({ partner, operationAction }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const deletePartner = useDeletePartner();
  const { runOperation, runningAction } = operationAction;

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

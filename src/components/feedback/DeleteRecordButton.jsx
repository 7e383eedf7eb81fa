import { useNavigation } from '@react-navigation/native';
import TrashIcon from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useDeleteOwnedDocument } from '../../services/api/ownedDocuments.js';
import { describeError } from '../../utils/describeError.js';
import { ConfirmationButton } from './ConfirmationButton.jsx';
import { announceMessage, announceOutcome } from './toasts.js';

/** A button that asks before it deletes the record called `name`. `dialog` overrides the question. */
export function DeleteButton({ name, dialog, ...buttonProps }) {
  const { t } = useTranslation();
  return (
    <ConfirmationButton
      icon={TrashIcon}
      variant="destructiveSurface"
      dialog={{
        icon: TrashIcon,
        isDestructive: true,
        title: t('deletion.title', { name }),
        message: t('deletion.message'),
        confirmLabel: t('deletion.confirm'),
        ...dialog,
      }}
      {...buttonProps}
    />
  );
}

/** Deletes a directly written `document` and closes the route that shows it. */
export function DeleteRecordButton({
  collectionName,
  document,
  name,
  successText,
  ...buttonProps
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteDocument = useDeleteOwnedDocument(collectionName);

  // The document leaves the cache as soon as the deletion is queued, so a toast reports the answer.
  async function handleConfirm() {
    navigation.goBack();
    try {
      const summary = { title: name, description: successText };
      announceOutcome(await deleteDocument({ document, summary }), successText);
    } catch (error) {
      announceMessage(
        t('deletion.failed', { name, reason: describeError(error) }),
        'critical',
      );
    }
  }

  return (
    <DeleteButton name={name} onConfirm={handleConfirm} {...buttonProps} />
  );
}

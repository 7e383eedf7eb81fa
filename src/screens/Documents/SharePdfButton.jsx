import ShareIcon from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OperationError } from '#domain/OperationError.js';
import { Button } from '../../components/Button.jsx';
import { ConfirmationDialog } from '../../components/feedback/Dialog.jsx';
import { announceMessage } from '../../components/feedback/toasts.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useServices } from '../../hooks/useServices.js';
import { describeError } from '../../utils/describeError.js';

/**
 * Sends a PDF to the share sheet. `createDocument()` returns or resolves with
 * `{ html, fileName, warning? }`. With a `warning`, `{ title, message }`, the user confirms first.
 */
export function SharePdfButton({ createDocument, ...buttonProps }) {
  const { t } = useTranslation();
  const { documentSharing } = useServices();
  const { runAction, runningAction } = useAsyncAction();
  const [incompleteDocument, setIncompleteDocument] = useState(null);

  function shareDocument(getDocument) {
    setIncompleteDocument(null);
    runAction('share', async () => {
      try {
        const { warning, ...document } = await getDocument();
        if (warning) {
          setIncompleteDocument({ warning, document });
        } else {
          await documentSharing.sharePdf(document);
        }
      } catch (error) {
        announceMessage(
          error instanceof OperationError
            ? describeError(error)
            : t('documents.shareFailed'),
          'critical',
        );
        // useAsyncAction reports an unexpected error.
        throw error;
      }
    });
  }

  return (
    <>
      <Button
        icon={ShareIcon}
        variant="outline"
        isBusy={runningAction !== null}
        onPress={() => shareDocument(createDocument)}
        {...buttonProps}
      />
      <ConfirmationDialog
        isVisible={incompleteDocument !== null}
        {...incompleteDocument?.warning}
        confirmLabel={t('documents.shareAnyway')}
        onConfirm={() => shareDocument(() => incompleteDocument.document)}
        onCancel={() => setIncompleteDocument(null)}
      />
    </>
  );
}

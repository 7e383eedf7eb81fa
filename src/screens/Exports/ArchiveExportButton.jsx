import ArchiveIcon from 'lucide-react-native/icons/archive';
import { useTranslation } from 'react-i18next';
import { ConfirmationButton } from '../../components/feedback/ConfirmationButton.jsx';
import { ErrorNotice } from '../../components/feedback/ErrorNotice.jsx';
import { useOperationAction } from '../../hooks/useOperationAction.js';
import { useArchiveExport } from '../../services/api/exports.js';
import { useExportTransitions } from './useExportTransitions.js';

export function ArchiveExportButton({ exportOrder }) {
  const { t } = useTranslation();
  const isTransitionAllowed = useExportTransitions(exportOrder);
  const archiveExport = useArchiveExport();
  const { runOperation, runningAction, error } = useOperationAction();

  function handleConfirm() {
    runOperation(
      'archive',
      () => archiveExport({ exportId: exportOrder.id }),
      t('exports.archived'),
    );
  }

  return (
    <>
      <ErrorNotice error={error} />
      {isTransitionAllowed('archive') && (
        <ConfirmationButton
          label={t('exports.archive')}
          icon={ArchiveIcon}
          variant="destructiveSurface"
          isBusy={runningAction !== null}
          onConfirm={handleConfirm}
          dialog={{
            icon: ArchiveIcon,
            isDestructive: true,
            ...t('exports.archiveDialog', { returnObjects: true }),
          }}
        />
      )}
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatQuantity } from '#domain/numberFormat.js';
import { Button } from '../../components/Button.jsx';
import { DetailRow } from '../../components/DetailRow.jsx';
import { ConfirmationButton } from '../../components/feedback/ConfirmationButton.jsx';
import { Notice } from '../../components/feedback/Notice.jsx';
import { useLineItem } from '../../components/lines/LineRow.jsx';

export function RestoredDraftNotice({ form }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const buttonProps = {
    label: t('qc.draft.discard'),
    variant: 'surface',
    isCompact: true,
  };

  function discardAndClose() {
    form.discardDraft();
    navigation.goBack();
  }

  // A changed form asks for confirmation by itself when it closes.
  return (
    <Notice tone="info" title={t('qc.draft.restored')}>
      {form.isDirty ? (
        <Button {...buttonProps} onPress={navigation.goBack} />
      ) : (
        <ConfirmationButton
          {...buttonProps}
          dialog={{
            isDestructive: true,
            title: t('common.discardTitle'),
            message: t('common.discardMessage'),
            confirmLabel: t('common.discard'),
            cancelLabel: t('common.keepEditing'),
          }}
          onConfirm={discardAndClose}
        />
      )}
    </Notice>
  );
}

function ChangedLine({ line }) {
  const { code, qty, unit } = useLineItem(line);
  return (
    <DetailRow
      label={code}
      value={formatQuantity(qty, unit)}
      color="warningText"
    />
  );
}

/** Asks the inspector to confirm that their readings apply to the export's new `lines`. */
export function ChangedLinesNotice({ lines, onConfirm }) {
  const { t } = useTranslation();
  return (
    <Notice
      tone="warning"
      title={t('qc.changedLines.title')}
      message={t('qc.changedLines.message')}
    >
      {lines.map(line => (
        <ChangedLine key={line.itemId} line={line} />
      ))}
      <Button
        label={t('qc.changedLines.confirm')}
        variant="surface"
        isCompact
        onPress={onConfirm}
      />
    </Notice>
  );
}

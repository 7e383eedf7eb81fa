import isDeepEqual from 'fast-deep-equal';
import CloudIcon from 'lucide-react-native/icons/cloud';
import RefreshOffIcon from 'lucide-react-native/icons/refresh-cw-off';
import SmartphoneIcon from 'lucide-react-native/icons/smartphone';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText.jsx';
import { Button } from '../../components/Button.jsx';
import { DialogOverlay } from '../../components/feedback/Dialog.jsx';
import { ErrorNotice } from '../../components/feedback/ErrorNotice.jsx';
import { DependentOperations } from '../../components/feedback/OperationActions.jsx';
import { Icon } from '../../components/Icon.jsx';
import { Column, Row } from '../../components/layout/Stack.jsx';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import {
  usePendingOperations,
  useQueueActions,
} from '../../services/api/operations.js';
import { RADII, SPACING, useColors } from '../../theme/index.js';
import { useFieldFormatter } from './useFieldFormatter.js';

function VersionColumn({ icon, tone, title, fields, document }) {
  const { t } = useTranslation();
  const colors = useColors();
  const formatField = useFieldFormatter();
  return (
    <Column
      gap="sm"
      isFlexible
      style={[styles.column, { backgroundColor: colors[`${tone}Background`] }]}
    >
      <Row gap="xs">
        <Icon icon={icon} color={`${tone}Text`} size={14} />
        <AppText variant="label" color={`${tone}Text`} style={styles.title}>
          {title}
        </AppText>
      </Row>
      {!document || document.isDeleted ? (
        <AppText variant="label">{t('sync.conflict.deleted')}</AppText>
      ) : (
        fields.map(field => (
          <Column key={field}>
            <AppText variant="caption" color="textSecondary">
              {t(`fields.${field}`)}
            </AppText>
            <AppText variant="label" selectable>
              {formatField(field, document[field])}
            </AppText>
          </Column>
        ))
      )}
    </Column>
  );
}

/** Shows the oldest conflict. The local change is discarded only when the user acknowledges it. */
export function ConflictDialog() {
  const { t, i18n } = useTranslation();
  const [operation] = usePendingOperations(
    ({ status }) => status === 'conflict',
  );
  const { discardOperation } = useQueueActions();
  const { runAction, error } = useAsyncAction();
  useEffect(() => {
    if (operation) {
      Keyboard.dismiss();
    }
  }, [operation]);
  if (!operation) {
    return null;
  }

  const { serverDocument } = operation.error.details;
  const localChanges = operation.localChanges ?? operation.body;
  const labelledFields = Object.keys(localChanges).filter(field =>
    i18n.exists(`fields.${field}`),
  );
  const differingFields = labelledFields.filter(
    field => !isDeepEqual(localChanges[field], serverDocument?.[field]),
  );
  const fields = differingFields.length > 0 ? differingFields : labelledFields;
  return (
    // Not a Modal: iOS never presents one that mounts while another is open.
    <DialogOverlay
      icon={RefreshOffIcon}
      tone="warning"
      title={t('sync.conflict.title')}
      message={t('sync.conflict.message', { name: operation.summary.title })}
      actions={
        <Button
          label={t('sync.conflict.acknowledge')}
          flex={1}
          onPress={() =>
            runAction('discard', () => discardOperation(operation.id))
          }
        />
      }
    >
      <Row align="stretch">
        <VersionColumn
          icon={SmartphoneIcon}
          tone="neutral"
          title={t('sync.conflict.local')}
          fields={fields}
          document={localChanges}
        />
        <VersionColumn
          icon={CloudIcon}
          tone="info"
          title={t('sync.conflict.server')}
          fields={fields}
          document={serverDocument}
        />
      </Row>
      <DependentOperations operation={operation} />
      <AppText variant="bodySmall" color="textSecondary" align="center">
        {t('sync.conflict.consequence')}
      </AppText>
      <ErrorNotice error={error} />
    </DialogOverlay>
  );
}

const styles = StyleSheet.create({
  column: { padding: SPACING.md, borderRadius: RADII.card },
  title: { flexShrink: 1 },
});

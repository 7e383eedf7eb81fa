import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View } from 'react-native';
import {
  createThemedStyles,
  OVERLAY_SHADOW,
  RADII,
  SPACING,
} from '../../theme/index.js';
import { AppText } from '../AppText.jsx';
import { Avatar } from '../Avatar.jsx';
import { Button, ButtonRow } from '../Button.jsx';
import { Column } from '../layout/Stack.jsx';

/** `onRequestClose` handles Android Back. `actions` stay visible while `children` scroll. */
export function Dialog({
  icon,
  tone,
  title,
  message,
  actions,
  onRequestClose,
  children,
}) {
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onRequestClose}
    >
      <View style={styles.scrim}>
        <View role="alertdialog" aria-modal style={styles.dialog}>
          <ScrollView contentContainerStyle={styles.content}>
            <Column align="center">
              <Avatar icon={icon} tone={tone} size={56} />
            </Column>
            <Column gap="xs">
              <AppText role="heading" variant="heading" align="center">
                {title}
              </AppText>
              <AppText variant="bodySmall" color="textSecondary" align="center">
                {message}
              </AppText>
            </Column>
            {children}
          </ScrollView>
          <ButtonRow>{actions}</ButtonRow>
        </View>
      </View>
    </Modal>
  );
}

export function ConfirmationDialog({
  isVisible,
  icon = TriangleAlertIcon,
  isDestructive,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  ...dialogProps
}) {
  const { t } = useTranslation();
  if (!isVisible) {
    return null;
  }
  return (
    <Dialog
      icon={icon}
      tone={isDestructive ? 'critical' : 'info'}
      onRequestClose={onCancel}
      actions={
        <>
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="outline"
            flex={1}
            onPress={onCancel}
          />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            flex={1}
            onPress={onConfirm}
          />
        </>
      }
      {...dialogProps}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '92%',
    gap: SPACING.lg,
    padding: SPACING.lg,
    borderRadius: RADII.dialog,
    backgroundColor: colors.surfaceElevated,
    boxShadow: OVERLAY_SHADOW,
  },
  content: { gap: SPACING.md, paddingTop: SPACING.sm },
}));

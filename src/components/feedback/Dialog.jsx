import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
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

/** A dialog over a scrim that covers its parent. `actions` stay visible while `children` scroll. */
export function DialogOverlay({
  icon,
  tone,
  title,
  message,
  actions,
  children,
}) {
  const styles = useStyles();
  return (
    <View aria-modal style={[StyleSheet.absoluteFill, styles.scrim]}>
      <View role="alertdialog" style={styles.dialog}>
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
  );
}

/** `onRequestClose` handles Android Back. It is not animated, because iOS presents nothing during a dismissal. */
export function Dialog({ onRequestClose, ...overlayProps }) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onRequestClose}
    >
      <DialogOverlay {...overlayProps} />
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

import { useIsFocused, useNavigation } from '@react-navigation/native';
import CameraOffIcon from 'lucide-react-native/icons/camera-off';
import FlashlightIcon from 'lucide-react-native/icons/flashlight';
import XIcon from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  StatusBar,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText.jsx';
import { Notice } from '../../components/feedback/Notice.jsx';
import { PermissionNotice } from '../../components/feedback/PermissionNotice.jsx';
import { Icon } from '../../components/Icon.jsx';
import { IconButton } from '../../components/IconButton.jsx';
import { Column, Row } from '../../components/layout/Stack.jsx';
import { useServices } from '../../hooks/useServices.js';
import { createThemedStyles, RADII, SPACING } from '../../theme/index.js';
import { ManualEntryField } from './ManualEntryField.jsx';
import { useCameraStatus } from './useCameraStatus.js';
import { useRepeatFilter } from './useRepeatFilter.js';

/**
 * Captures a code by camera or keyboard and calls `onScan(text)`, repeatedly while a barcode is
 * in view. `children` go above the manual entry.
 */
export function ScannerView({ title, submitLabel, onScan, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { BarcodeCamera } = useServices();
  const { status, isForeground, reportCameraError } = useCameraStatus();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const handleCameraScan = useRepeatFilter(onScan);
  const hasCamera = status === 'granted';

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {isFocused && <StatusBar barStyle="light-content" />}
      {hasCamera && (
        <BarcodeCamera
          isActive={isFocused && isForeground}
          isTorchOn={isTorchOn}
          onScan={handleCameraScan}
          onError={reportCameraError}
          style={StyleSheet.absoluteFill}
        />
      )}
      <Row
        gap="md"
        style={[styles.header, { paddingTop: insets.top + SPACING.sm }]}
      >
        <IconButton
          icon={XIcon}
          label={t('common.close')}
          variant="media"
          onPress={navigation.goBack}
        />
        <AppText
          role="heading"
          variant="heading"
          color="onMedia"
          style={styles.title}
        >
          {title}
        </AppText>
        {hasCamera && (
          <IconButton
            icon={FlashlightIcon}
            label={t(isTorchOn ? 'scanner.torchOff' : 'scanner.torchOn')}
            variant={isTorchOn ? 'primary' : 'media'}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        )}
      </Row>
      <Column
        gap="lg"
        align="center"
        justify="center"
        style={styles.viewfinder}
      >
        {hasCamera && (
          <>
            <View style={styles.window}>
              <View style={styles.guideLine} />
            </View>
            <View style={styles.instruction}>
              <AppText variant="label" color="onMedia">
                {t('scanner.instruction')}
              </AppText>
            </View>
          </>
        )}
        {['denied', 'failed'].includes(status) && (
          <Icon
            icon={CameraOffIcon}
            color="onMedia"
            size={64}
            strokeWidth={1.25}
          />
        )}
      </Column>
      <Column
        gap="md"
        style={[styles.panel, { paddingBottom: insets.bottom + SPACING.lg }]}
      >
        {status === 'denied' && (
          <PermissionNotice
            title={t('photos.cameraDenied')}
            message={t('scanner.deniedHint')}
          />
        )}
        {status === 'failed' && (
          <Notice tone="critical" title={t('scanner.failed')} />
        )}
        {children}
        {/* The key clears the field for the next item. */}
        <ManualEntryField
          key={isFocused}
          submitLabel={submitLabel}
          onScan={onScan}
        />
      </Column>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.mediaBackground },
  header: {
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
    backgroundColor: colors.mediaScrim,
  },
  title: { flex: 1 },
  viewfinder: { flex: 1, overflow: 'hidden' },
  window: {
    width: '86%',
    height: 140,
    justifyContent: 'center',
    padding: SPACING.lg,
    borderWidth: 3,
    borderRadius: RADII.dialog,
    borderColor: colors.onMedia,
  },
  guideLine: { height: 2, backgroundColor: colors.destructive },
  instruction: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.mediaScrim,
  },
  // Above the keyboard, the top of the panel is clipped and the manual entry stays visible.
  panel: {
    flexShrink: 1,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    padding: SPACING.lg,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
}));

import EyeIcon from 'lucide-react-native/icons/eye';
import EyeOffIcon from 'lucide-react-native/icons/eye-off';
import LockIcon from 'lucide-react-native/icons/lock';
import MailIcon from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { signInSchema } from '#domain/schemas/users.js';
import { AppLogo } from '../../components/AppLogo.jsx';
import { AppText } from '../../components/AppText.jsx';
import { Button } from '../../components/Button.jsx';
import { ErrorNotice } from '../../components/feedback/ErrorNotice.jsx';
import { Notice } from '../../components/feedback/Notice.jsx';
import { InputSequence } from '../../components/form/InputSequence.jsx';
import { TextField } from '../../components/form/TextField.jsx';
import { IconButton } from '../../components/IconButton.jsx';
import { Column } from '../../components/layout/Stack.jsx';
import { useForm } from '../../hooks/useForm.js';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible.js';
import { useServices } from '../../hooks/useServices.js';
import { useSessionState } from '../../services/api/session.js';
import { createThemedStyles, SPACING } from '../../theme/index.js';

export function SignInScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { session, device } = useServices();
  const { isExpired } = useSessionState();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const form = useForm({
    initialValues: { email: '', password: '' },
    schema: signInSchema,
    onSubmit: credentials => session.signIn(credentials),
  });

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <SafeAreaView style={styles.screen}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <Column gap="lg" justify="center" style={styles.form}>
            {!isKeyboardVisible && (
              <Column gap="xs" align="center" style={styles.brand}>
                <AppLogo />
                <AppText role="heading" variant="display" style={styles.name}>
                  {t('session.appName')}
                </AppText>
                <AppText color="textSecondary" align="center">
                  {t('session.tagline')}
                </AppText>
              </Column>
            )}
            {isExpired && (
              <Notice
                tone="info"
                title={t('session.expiredTitle')}
                message={t('session.expiredMessage')}
              />
            )}
            <InputSequence>
              <TextField
                form={form}
                name="email"
                label={t('fields.email')}
                icon={MailIcon}
                inputMode="email"
                autoComplete="email"
                autoCapitalize="none"
                autoCorrect={false}
              />
              <TextField
                form={form}
                name="password"
                label={t('session.password')}
                icon={LockIcon}
                secureTextEntry={!isPasswordVisible}
                autoComplete="current-password"
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="go"
                onSubmitEditing={() => form.submitForm()}
                trailing={
                  <IconButton
                    icon={isPasswordVisible ? EyeOffIcon : EyeIcon}
                    label={t(
                      isPasswordVisible
                        ? 'session.hidePassword'
                        : 'session.showPassword',
                    )}
                    size={40}
                    onPress={() => setIsPasswordVisible(!isPasswordVisible)}
                  />
                }
              />
            </InputSequence>
            <ErrorNotice error={form.submitError} />
            <Button
              label={t('session.signIn')}
              isBusy={form.runningAction !== null}
              onPress={form.submitForm}
            />
            <AppText variant="bodySmall" color="textTertiary" align="center">
              {t('session.help')}
            </AppText>
          </Column>
          <AppText variant="caption" color="textTertiary" align="center">
            {t('session.version', { version: device.appVersion })}
          </AppText>
        </ScrollView>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  content: { flexGrow: 1, gap: SPACING.lg, padding: SPACING.xl },
  form: { flexGrow: 1 },
  brand: { paddingBottom: SPACING.xl },
  name: { paddingTop: SPACING.sm },
}));

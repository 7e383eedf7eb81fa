import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView } from 'react-native';
import { createThemedStyles, SPACING } from '../../theme/index.js';
import { Button } from '../Button.jsx';
import { ConfirmationDialog } from '../feedback/Dialog.jsx';
import { ActionBar } from '../layout/ActionBar.jsx';
import { BottomSheet } from '../layout/BottomSheet.jsx';
import { ScreenHeader } from '../layout/ScreenHeader.jsx';
import { FormScrollView } from './FormScrollView.jsx';
import { InputSequence } from './InputSequence.jsx';

/**
 * `form` comes from useOperationForm. A `disabledReason` disables the submit button and is shown
 * beside it. `secondaryAction` is a button to its left.
 */
function FormBody({
  form,
  submitLabel,
  submitIcon,
  submitVariant,
  disabledReason,
  secondaryAction,
  isSheet,
  children,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      <FormScrollView
        submitCount={form.submitCount}
        contentStyle={[styles.fields, isSheet && styles.sheetFields]}
      >
        <InputSequence>{children}</InputSequence>
      </FormScrollView>
      <ActionBar
        error={form.submitError}
        hint={disabledReason || (form.hasFieldErrors && t('common.fixFields'))}
      >
        {secondaryAction}
        <Button
          label={submitLabel}
          icon={submitIcon}
          variant={submitVariant}
          flex={1}
          isBusy={form.runningAction === 'submit'}
          isDisabled={Boolean(disabledReason)}
          onPress={form.submitForm}
        />
      </ActionBar>
      <ConfirmationDialog
        isDestructive
        title={t('common.discardTitle')}
        message={t('common.discardMessage')}
        confirmLabel={t('common.discard')}
        cancelLabel={t('common.keepEditing')}
        {...form.discardPrompt}
      />
    </>
  );
}

/** A form with lines or many fields. */
export function FormScreen({ title, headerActions, ...bodyProps }) {
  return (
    <KeyboardAvoidingView behavior="padding" style={useStyles().screen}>
      <ScreenHeader title={title} actions={headerActions} />
      <FormBody {...bodyProps} />
    </KeyboardAvoidingView>
  );
}

/** A short form. Its route has `isSheet`. */
export function FormSheet({ title, ...bodyProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <BottomSheet title={title} onClose={navigation.goBack}>
      <FormBody
        isSheet
        secondaryAction={
          <Button
            label={t('common.cancel')}
            variant="outline"
            flex={1}
            onPress={navigation.goBack}
          />
        }
        {...bodyProps}
      />
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  fields: { gap: SPACING.lg, padding: SPACING.lg },
  sheetFields: { paddingTop: SPACING.xs },
}));

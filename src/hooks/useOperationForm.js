import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { announceOutcome } from '../components/feedback/toasts.js';
import { useForm } from './useForm.js';

/**
 * A form on its own route whose `onSubmit` resolves with an operation's outcome. It asks before
 * changed values are discarded. After saving it announces `successText` and runs
 * `onSaved(payload, outcome)`, which closes the route by default.
 */
export function useOperationForm({
  onSubmit,
  onSaved,
  successText,
  ...formOptions
}) {
  const navigation = useNavigation();
  const [submission, setSubmission] = useState(null);
  const [blockedAction, setBlockedAction] = useState(null);

  const form = useForm({
    ...formOptions,
    async onSubmit(payload, submitOptions) {
      // The form stays mounted during the closing transition.
      if (!submission) {
        const outcome = await onSubmit(payload, submitOptions);
        announceOutcome(outcome, submitOptions.successText ?? successText);
        setSubmission({ payload, outcome });
      }
    },
  });

  usePreventRemove(
    !submission && (form.isDirty || form.runningAction !== null),
    ({ data }) => {
      // During a submission, only this form can show a refusal.
      if (form.runningAction === null) {
        setBlockedAction(data.action);
      }
    },
  );

  // An effect, because navigation must wait for the render that lifts usePreventRemove.
  const handleSaved = useEffectEvent(({ payload, outcome }) =>
    onSaved ? onSaved(payload, outcome) : navigation.goBack(),
  );
  useEffect(() => {
    if (submission) {
      handleSaved(submission);
    }
  }, [submission]);

  return {
    ...form,
    discardPrompt: {
      isVisible: blockedAction !== null,
      onCancel: () => setBlockedAction(null),
      onConfirm() {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      },
    },
  };
}

import { announceOutcome } from '../components/feedback/toasts.js';
import { useAsyncAction } from './useAsyncAction.js';

/** Runs the operation behind a button. `runOperation(name, sendOperation, successText)` announces its outcome. */
export function useOperationAction() {
  const { runAction, runningAction, error } = useAsyncAction();

  function runOperation(name, sendOperation, successText) {
    return runAction(name, async () =>
      announceOutcome(await sendOperation(), successText),
    );
  }

  // OperationNotices shows an unconfirmed operation for exactly as long as it is unconfirmed.
  return {
    runOperation,
    runningAction,
    error: error?.details?.reason === 'not_confirmed' ? null : error,
  };
}

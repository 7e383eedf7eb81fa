import { useRef, useState } from 'react';
import { OperationError } from '#domain/OperationError.js';
import { useServices } from './useServices.js';

/**
 * Runs one asynchronous action at a time; a second tap is ignored. `runAction(name, action)`
 * sets `runningAction` to `name` meanwhile, and leaves a failure in `error`.
 */
export function useAsyncAction() {
  const { crashReporter } = useServices();
  const [runningAction, setRunningAction] = useState(null);
  const [error, setError] = useState(null);
  const isRunningRef = useRef(false);

  async function runAction(name, action) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setRunningAction(name);
    setError(null);
    try {
      await action();
    } catch (actionError) {
      if (!(actionError instanceof OperationError)) {
        crashReporter.reportError(actionError);
      }
      setError(actionError);
    } finally {
      isRunningRef.current = false;
      setRunningAction(null);
    }
  }

  return { runAction, runningAction, error, clearError: () => setError(null) };
}

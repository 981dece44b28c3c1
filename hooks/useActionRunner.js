// Runs one user action at a time, so that a double tap acts once, and reports its failure.
import { useRef, useState } from 'react';

import { useToast } from './useToast';

/**
 * runAction(name, action) resolves to the action's result, or undefined if it failed or another
 * action was running. runningActionName lets the pressed button show a spinner.
 */
export function useActionRunner(fallbackErrorCode) {
  const { showError } = useToast();
  const isRunningRef = useRef(false);
  const [runningActionName, setRunningActionName] = useState(null);

  async function runAction(name, action) {
    if (isRunningRef.current) return undefined;
    isRunningRef.current = true;
    setRunningActionName(name);
    try {
      return await action();
    } catch (error) {
      await showError(error, fallbackErrorCode);
      return undefined;
    } finally {
      isRunningRef.current = false;
      setRunningActionName(null);
    }
  }

  return { runAction, runningActionName };
}

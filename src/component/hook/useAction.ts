import { useCallback, useRef, useState } from 'react';
import { TierLimitError } from '../../domain/error/TierLimitError';
import { getUserMessage } from '../../domain/error/UserFacingError';
import { useToast } from '../common/toast/useToast';
import { useOpenPaywall } from './usePaywall';

const SAVE_FAILED_MESSAGE = 'That could not be saved, so nothing changed. Try again.';

type RunAction = (action: () => Promise<unknown>, failureMessage?: string) => Promise<void>;

/** Opens the paywall for a `TierLimitError`, and passes any other error's text to `showError`. */
function useErrorRouting(showError: (message: string) => void): RunAction {
  const openPaywall = useOpenPaywall();
  return useCallback(
    async (action, failureMessage = SAVE_FAILED_MESSAGE) => {
      try {
        await action();
      } catch (error) {
        if (error instanceof TierLimitError) openPaywall(error.reason);
        else showError(getUserMessage(error, failureMessage));
      }
    },
    [openPaywall, showError],
  );
}

/** For a switch, menu item or undo: a failure appears as a toast. */
export function useToastAction(): RunAction {
  const showToast = useToast();
  return useErrorRouting(
    useCallback((message) => showToast({ message, tone: 'error' }), [showToast]),
  );
}

interface FormAction {
  /** Ignores a call while the previous one is pending, which prevents a double submit. */
  runAction: RunAction;
  isPending: boolean;
  errorMessage: string | null;
}

/** For a form: a failure is returned as `errorMessage`, to show beside the submit button. */
export function useFormAction(): FormAction {
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isPending, setIsPending] = useState(false);
  const isPendingRef = useRef(false);
  const runWithErrorRouting = useErrorRouting(setErrorMessage);

  const runAction: RunAction = async (action, failureMessage) => {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    setErrorMessage(null);
    await runWithErrorRouting(action, failureMessage);
    isPendingRef.current = false;
    setIsPending(false);
  };
  return { runAction, isPending, errorMessage };
}

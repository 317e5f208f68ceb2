import { useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Toast } from './Toast';
import { HideToastContext, ToastContext, type ToastRequest } from './useToast';

const SHORT_DURATION_MILLISECONDS = 4000;
/** For a toast with an action or an error. */
const LONG_DURATION_MILLISECONDS = 8000;

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<(ToastRequest & { id: number }) | null>(null);

  const showToast = useCallback((request: ToastRequest) => {
    // The keyboard would cover the toast.
    if (request.tone === 'error') Keyboard.dismiss();
    setToast((previous) => ({ ...request, id: (previous?.id ?? 0) + 1 }));
  }, []);

  const hideToast = useCallback(() => setToast(null), []);

  useEffect(() => {
    if (toast === null) return;
    const isLong = toast.action !== undefined || toast.tone === 'error';
    const timeout = setTimeout(
      () => setToast(null),
      isLong ? LONG_DURATION_MILLISECONDS : SHORT_DURATION_MILLISECONDS,
    );
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      <HideToastContext value={hideToast}>{children}</HideToastContext>
      {toast && <Toast key={toast.id} {...toast} onHide={hideToast} />}
    </ToastContext>
  );
}

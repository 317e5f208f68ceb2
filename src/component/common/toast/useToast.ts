import { createContext, useContext, useEffect } from 'react';

export interface ToastRequest {
  message: string;
  tone?: 'error';
  action?: { label: string; onPress(): void };
}

/** Replaces the visible toast, if any. */
type ShowToast = (request: ToastRequest) => void;

export const ToastContext = createContext<ShowToast | null>(null);

export const HideToastContext = createContext<(() => void) | null>(null);

/** For a form or dialog: an Undo that stayed above it could change the record that it shows. */
export function useToastDismissalOnMount(): void {
  const hideToast = useContext(HideToastContext);
  useEffect(() => hideToast?.(), [hideToast]);
}

export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (showToast === null) throw new Error('useToast requires a ToastProvider ancestor.');
  return showToast;
}

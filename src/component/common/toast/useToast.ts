import { createContext, useContext } from 'react';

export interface ToastRequest {
  message: string;
  tone?: 'error';
  action?: { label: string; onPress(): void };
}

/** Replaces the visible toast, if any. */
type ShowToast = (request: ToastRequest) => void;

export const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (showToast === null) throw new Error('useToast requires a ToastProvider ancestor.');
  return showToast;
}

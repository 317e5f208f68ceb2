import type { LucideIcon } from 'lucide-react-native';
import { createContext, useContext, type ReactNode } from 'react';
import type { CalendarDate, TimeOfDay } from '../../../domain/date/types';

export interface ConfirmRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Adds a third button between confirm and cancel. */
  alternativeLabel?: string;
}

export type ConfirmAnswer = 'confirm' | 'alternative' | 'cancel';

export interface SelectableOption<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: LucideIcon;
  isDestructive?: boolean;
}

export interface SelectOptionRequest<Value> {
  title: string;
  subtitle?: string;
  options: readonly SelectableOption<Value>[];
  selectedValue?: Value;
}

/** Each promise resolves when its overlay closes: with undefined or `cancel` when it is dismissed. */
export interface Overlay {
  open<Result>(
    render: (close: (result?: Result) => void) => ReactNode,
  ): Promise<Result | undefined>;
  confirm(request: ConfirmRequest): Promise<ConfirmAnswer>;
  selectOption<Value>(request: SelectOptionRequest<Value>): Promise<Value | undefined>;
  pickDate(request: {
    label: string;
    value: CalendarDate;
    minimumDate?: CalendarDate;
  }): Promise<CalendarDate | undefined>;
  pickTime(request: { label: string; value: TimeOfDay }): Promise<TimeOfDay | undefined>;
}

export const OverlayContext = createContext<Overlay | null>(null);

export function useOverlay(): Overlay {
  const overlay = useContext(OverlayContext);
  if (overlay === null) throw new Error('useOverlay requires an OverlayProvider ancestor.');
  return overlay;
}

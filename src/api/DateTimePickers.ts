import type { ComponentType } from 'react';
import type { CalendarDate, TimeOfDay } from '../domain/date/types';

interface PickerProps<Value> {
  /** The accessibility label. */
  label: string;
  value: Value;
  onValueChange(value: Value): void;
  /** Called by a `dialog` picker that was closed without a choice. */
  onDismiss(): void;
}

export interface DatePickerProps extends PickerProps<CalendarDate> {
  minimumDate: CalendarDate;
  maximumDate: CalendarDate;
}

export type TimePickerProps = PickerProps<TimeOfDay>;

export interface DateTimePickers {
  /**
   * `dialog` (Android): mounting opens the system dialog, and `onValueChange` is its confirmation.
   * `inline` (iOS): the picker is a view that reports each change; the caller supplies the sheet.
   */
  presentation: 'dialog' | 'inline';
  DatePicker: ComponentType<DatePickerProps>;
  TimePicker: ComponentType<TimePickerProps>;
}

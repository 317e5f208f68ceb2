import DateTimePicker from '@react-native-community/datetimepicker';
import { useCallback, useLayoutEffect, useRef, type ReactElement } from 'react';
import { Platform } from 'react-native';
import type { CalendarDate } from '../../domain/date/types';
import type { DatePickerProps, DateTimePickers, TimePickerProps } from '../DateTimePickers';

const IOS_DISPLAY_BY_MODE = { date: 'inline', time: 'spinner' } as const;

interface UtcPickerProps {
  mode: 'date' | 'time';
  label: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  /** Receives `YYYY-MM-DDTHH:mm:ss.sssZ`. */
  onTimestampChange(timestamp: string): void;
  onDismiss(): void;
}

/** The system picker exchanges instants. In UTC, no time zone can shift the chosen day or time. */
function UtcPicker(props: UtcPickerProps): ReactElement {
  // On Android, a new callback identity reopens the dialog and resets the user's selection.
  const latestProps = useRef(props);
  useLayoutEffect(() => {
    latestProps.current = props;
  });
  const handleValueChange = useCallback(
    (_event: unknown, date: Date) => latestProps.current.onTimestampChange(date.toISOString()),
    [],
  );
  const handleDismiss = useCallback(() => latestProps.current.onDismiss(), []);

  return (
    <DateTimePicker
      accessibilityLabel={props.label}
      mode={props.mode}
      display={Platform.OS === 'ios' ? IOS_DISPLAY_BY_MODE[props.mode] : 'default'}
      timeZoneName="UTC"
      value={props.value}
      minimumDate={props.minimumDate}
      maximumDate={props.maximumDate}
      onValueChange={handleValueChange}
      onDismiss={handleDismiss}
    />
  );
}

function toUtcNoon(date: CalendarDate): Date {
  return new Date(`${date}T12:00:00Z`);
}

function DatePicker(props: DatePickerProps): ReactElement {
  const { label, value, minimumDate, maximumDate, onValueChange, onDismiss } = props;

  function changeDate(timestamp: string): void {
    // Android's dialog applies the limits in the device's zone, so it can offer one day too many.
    const date = timestamp.slice(0, 10);
    if (date < minimumDate) onValueChange(minimumDate);
    else if (date > maximumDate) onValueChange(maximumDate);
    else onValueChange(date);
  }

  return (
    <UtcPicker
      mode="date"
      label={label}
      value={toUtcNoon(value)}
      minimumDate={toUtcNoon(minimumDate)}
      maximumDate={toUtcNoon(maximumDate)}
      onTimestampChange={changeDate}
      onDismiss={onDismiss}
    />
  );
}

function TimePicker({ label, value, onValueChange, onDismiss }: TimePickerProps): ReactElement {
  return (
    <UtcPicker
      mode="time"
      label={label}
      value={new Date(`2000-01-01T${value}:00Z`)}
      onTimestampChange={(timestamp) => onValueChange(timestamp.slice(11, 16))}
      onDismiss={onDismiss}
    />
  );
}

export function createDateTimePickers(): DateTimePickers {
  return { presentation: Platform.OS === 'android' ? 'dialog' : 'inline', DatePicker, TimePicker };
}

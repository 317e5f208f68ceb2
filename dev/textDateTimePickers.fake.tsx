import { useState, type ReactElement } from 'react';
import { TextInput } from 'react-native';
import type { DatePickerProps, DateTimePickers, TimePickerProps } from '../src/api/DateTimePickers';

const DATE_PATTERN = /^\d{4}-\d\d-\d\d$/;
const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

interface TextPickerProps extends TimePickerProps {
  isSelectable(text: string): boolean;
}

/** Reports only the values that a system picker could produce. */
function TextPicker({ label, value, onValueChange, isSelectable }: TextPickerProps): ReactElement {
  const [incompleteText, setIncompleteText] = useState<string | null>(null);

  function changeText(text: string): void {
    setIncompleteText(isSelectable(text) ? null : text);
    if (isSelectable(text)) onValueChange(text);
  }

  return (
    <TextInput
      testID="text-picker"
      aria-label={label}
      value={incompleteText ?? value}
      onChangeText={changeText}
    />
  );
}

function DatePicker({ minimumDate, maximumDate, ...props }: DatePickerProps): ReactElement {
  return (
    <TextPicker
      {...props}
      isSelectable={(text) => DATE_PATTERN.test(text) && text >= minimumDate && text <= maximumDate}
    />
  );
}

function TimePicker(props: TimePickerProps): ReactElement {
  return <TextPicker {...props} isSelectable={(text) => TIME_PATTERN.test(text)} />;
}

export const textDateTimePickers: DateTimePickers = {
  presentation: 'inline',
  DatePicker,
  TimePicker,
};

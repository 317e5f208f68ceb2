import type { CSSProperties, ReactElement } from 'react';
import type { DatePickerProps, DateTimePickers, TimePickerProps } from '../src/api/DateTimePickers';
import { fontFamily, radius, useTheme } from '../src/component/common/theme';

interface PickerInputProps extends TimePickerProps {
  type: 'date' | 'time';
  min?: string;
  max?: string;
}

/** Reports only complete values within range, as the system pickers do. */
function PickerInput({
  label,
  value,
  onValueChange,
  type,
  min,
  max,
}: PickerInputProps): ReactElement {
  const { colors } = useTheme();
  const style: CSSProperties = {
    boxSizing: 'border-box',
    width: '100%',
    height: 56,
    padding: '0 14px',
    border: `1px solid ${colors.inputBorder}`,
    borderRadius: radius.field,
    background: colors.surface,
    color: colors.text,
    font: `18px ${fontFamily.regular}`,
  };
  return (
    <input
      required
      type={type}
      aria-label={label}
      min={min}
      max={max}
      defaultValue={value}
      onChange={({ target }) => {
        if (target.validity.valid) onValueChange(target.value);
      }}
      style={style}
    />
  );
}

function DatePicker({ minimumDate, maximumDate, ...pickerProps }: DatePickerProps): ReactElement {
  return <PickerInput {...pickerProps} type="date" min={minimumDate} max={maximumDate} />;
}

function TimePicker(pickerProps: TimePickerProps): ReactElement {
  return <PickerInput {...pickerProps} type="time" />;
}

export const fakeDateTimePickers: DateTimePickers = {
  presentation: 'inline',
  DatePicker,
  TimePicker,
};

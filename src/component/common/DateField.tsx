import Calendar from 'lucide-react-native/icons/calendar';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { formatDate } from '../../domain/date/formatDate';
import type { CalendarDate } from '../../domain/date/types';
import { FieldError } from './FieldError';
import { FieldLabel } from './FieldLabel';
import { fieldStyles, getFieldBoxStyle } from './fieldStyles';
import { IconButton } from './IconButton';
import { useOverlay } from './overlay/useOverlay';
import { Text } from './Text';
import { PRESSED_OPACITY, useTheme } from './theme';

export interface DateFieldProps {
  label: string;
  isOptional?: boolean;
  value: CalendarDate | null;
  onChange(value: CalendarDate | null): void;
  /** Where the picker starts when `value` is null. */
  initialDate: CalendarDate;
  minimumDate?: CalendarDate;
  errorMessage?: string | null;
  placeholder?: string;
  isClearable?: boolean;
}

export function DateField({
  label,
  isOptional,
  value,
  onChange,
  initialDate,
  minimumDate,
  errorMessage,
  placeholder = 'Choose date',
  isClearable,
}: DateFieldProps): ReactElement {
  const { colors } = useTheme();
  const { pickDate } = useOverlay();
  const valueText = value === null ? placeholder : formatDate(value);
  const hasClearButton = isClearable && value !== null;
  const boxStyle = getFieldBoxStyle(colors, { isFocused: false, isInvalid: Boolean(errorMessage) });

  async function openPicker(): Promise<void> {
    const date = await pickDate({ label, value: value ?? initialDate, minimumDate });
    if (date !== undefined) onChange(date);
  }

  return (
    <View style={fieldStyles.field}>
      <FieldLabel label={label} isOptional={isOptional} />
      <View style={[fieldStyles.box, boxStyle]}>
        <Pressable
          role="button"
          aria-label={`${label}, ${valueText}`}
          onPress={openPicker}
          style={({ pressed }) => [styles.button, pressed && styles.pressed]}
        >
          <Text
            tone={value === null ? 'secondary' : undefined}
            style={[fieldStyles.value, styles.value]}
          >
            {valueText}
          </Text>
          {!hasClearButton && (
            <View style={styles.icon}>
              <Calendar size={18} color={colors.textSecondary} />
            </View>
          )}
        </Pressable>
        {hasClearButton && (
          <IconButton
            variant="plain"
            icon={X}
            label={`Clear ${label.toLowerCase()}`}
            onPress={() => onChange(null)}
          />
        )}
      </View>
      <FieldError message={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center' },
  pressed: { opacity: PRESSED_OPACITY },
  value: { paddingRight: 0 },
  icon: { paddingRight: 14 },
});

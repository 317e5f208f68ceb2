import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DateTimePickers, TimePickerProps } from '../../../api/DateTimePickers';
import { Button } from '../Button';
import { Sheet } from '../Sheet';

interface Props {
  presentation: DateTimePickers['presentation'];
  label: string;
  /** A `CalendarDate` or a `TimeOfDay`. */
  initialValue: string;
  renderPicker(pickerProps: TimePickerProps): ReactElement;
  onClose(value?: string): void;
}

export function PickerOverlay({
  presentation,
  label,
  initialValue,
  renderPicker,
  onClose,
}: Props): ReactElement {
  const [value, setValue] = useState(initialValue);
  const onDismiss = (): void => onClose();
  if (presentation === 'dialog') {
    return renderPicker({ label, value, onValueChange: onClose, onDismiss });
  }
  return (
    <Sheet
      title={label}
      onClose={onDismiss}
      footer={<Button label="Done" onPress={() => onClose(value)} />}
    >
      <View style={styles.picker}>
        {renderPicker({ label, value, onValueChange: setValue, onDismiss })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ picker: { alignItems: 'center' } });

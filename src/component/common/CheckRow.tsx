import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RowContentProps } from './RowContent';
import { useTheme } from './theme';
import { ToggleRow } from './ToggleRow';

interface Props extends RowContentProps {
  value: boolean;
  onValueChange(value: boolean): void;
  disabled?: boolean;
}

export function CheckRow({ value, onValueChange, ...rowProps }: Props): ReactElement {
  const { colors } = useTheme();
  const boxColors = value
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { borderColor: colors.inputBorder };
  return (
    <ToggleRow
      {...rowProps}
      role="checkbox"
      isChecked={value}
      onPress={() => onValueChange(!value)}
      indicator={
        <View style={[styles.box, boxColors]}>
          {value && <Check size={16} strokeWidth={3} color={colors.onAccent} />}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: 7,
  },
});

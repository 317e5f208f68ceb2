import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RowContentProps } from './RowContent';
import { radius, useTheme } from './theme';
import { ToggleRow } from './ToggleRow';

interface Props extends Omit<RowContentProps, 'leading'> {
  isSelected: boolean;
  onPress(): void;
  disabled?: boolean;
}

export function RadioRow({ isSelected, ...rowProps }: Props): ReactElement {
  const { colors } = useTheme();
  const ringStyle = isSelected
    ? { borderWidth: 7, borderColor: colors.accent }
    : { borderWidth: 2, borderColor: colors.inputBorder };
  return (
    <ToggleRow
      {...rowProps}
      role="radio"
      isChecked={isSelected}
      leading={<View style={[styles.ring, ringStyle]} />}
    />
  );
}

const styles = StyleSheet.create({ ring: { width: 22, height: 22, borderRadius: radius.pill } });

import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { RowContent, type RowContentProps } from './RowContent';
import { useTheme } from './theme';

interface Props extends RowContentProps {
  role: 'switch' | 'checkbox' | 'radio';
  isChecked: boolean;
  onPress(): void;
  disabled?: boolean;
  indicator?: ReactNode;
}

/** The base of `SwitchRow`, `CheckRow` and `RadioRow`: the whole row is one control. */
export function ToggleRow({
  role,
  isChecked,
  onPress,
  disabled,
  ...contentProps
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Pressable
      role={role}
      aria-checked={isChecked}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        pressed && { backgroundColor: colors.surfaceMuted },
        disabled && styles.disabled,
      ]}
    >
      <RowContent {...contentProps} />
    </Pressable>
  );
}

const styles = StyleSheet.create({ disabled: { opacity: 0.5 } });

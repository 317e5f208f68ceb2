import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { FieldError } from './FieldError';
import { FieldLabel } from './FieldLabel';
import { fieldStyles, getFieldBoxStyle } from './fieldStyles';
import { Text } from './Text';
import { PRESSED_OPACITY, spacing, useTheme } from './theme';

interface Props {
  label: string;
  isOptional?: boolean;
  valueText: string | null;
  placeholder: string;
  errorMessage?: string | null;
  onPress(): void;
}

/** A field whose value is chosen in a sheet that `onPress` opens. */
export function SelectField(props: Props): ReactElement {
  const { label, isOptional, valueText, placeholder, errorMessage, onPress } = props;
  const { colors } = useTheme();
  const boxStyle = getFieldBoxStyle(colors, { isFocused: false, isInvalid: Boolean(errorMessage) });
  return (
    <View style={fieldStyles.field}>
      <FieldLabel label={label} isOptional={isOptional} />
      <Pressable
        role="button"
        aria-label={`${label}, ${valueText ?? placeholder}`}
        onPress={() => onPress()}
        style={({ pressed }) => [fieldStyles.box, boxStyle, styles.box, pressed && styles.pressed]}
      >
        <Text tone={valueText === null ? 'secondary' : undefined} style={fieldStyles.value}>
          {valueText ?? placeholder}
        </Text>
        <ChevronDown size={18} color={colors.textSecondary} />
      </Pressable>
      <FieldError message={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { paddingRight: spacing.md },
  pressed: { opacity: PRESSED_OPACITY },
});

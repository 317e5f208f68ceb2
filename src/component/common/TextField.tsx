import { useContext, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { FieldError } from './FieldError';
import { FieldLabel } from './FieldLabel';
import { fieldStyles, getFieldBoxStyle } from './fieldStyles';
import { FocusedInputContext } from './FormScrollView';
import { useTheme } from './theme';

export interface TextFieldProps extends TextInputProps {
  label: string;
  isOptional?: boolean;
  errorMessage?: string | null;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isOptional,
  errorMessage,
  trailing,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  const focusedInputRef = useContext(FocusedInputContext);
  const [isFocused, setIsFocused] = useState(false);
  const isInvalid = Boolean(errorMessage);
  return (
    <View style={fieldStyles.field}>
      <FieldLabel label={label} isOptional={isOptional} />
      <View style={[fieldStyles.box, getFieldBoxStyle(colors, { isFocused, isInvalid })]}>
        <TextInput
          aria-label={label}
          aria-invalid={isInvalid}
          placeholderTextColor={colors.textSecondary}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            if (focusedInputRef) focusedInputRef.current = event.currentTarget;
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            if (focusedInputRef) focusedInputRef.current = null;
            onBlur?.(event);
          }}
          style={[
            fieldStyles.value,
            fieldStyles.input,
            inputProps.multiline && styles.multiline,
            { color: colors.text },
            style,
          ]}
        />
        {trailing}
      </View>
      <FieldError message={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({ multiline: { minHeight: 80, textAlignVertical: 'top' } });

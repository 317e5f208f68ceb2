import { useState, type ReactElement, type ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { TextField, type TextFieldProps } from '../common/TextField';
import { useLifecycleListener } from '../hook/useLifecycleListener';

interface Props<Values extends FieldValues> extends Omit<TextFieldProps, 'value' | 'trailing'> {
  control: Control<Values>;
  name: FieldPath<Values>;
  maskText(text: string): string;
  /** Shown while the field has a value and is not being edited. */
  revealControl?: ReactNode;
}

/** A form field that shows its real text only while it is being edited. */
export function MaskedTextField<Values extends FieldValues>(props: Props<Values>): ReactElement {
  const { control, name, maskText, revealControl, ...fieldProps } = props;
  const { field, fieldState } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);

  useLifecycleListener((event) => {
    const hasMaskedText = maskText(field.value) !== field.value;
    if (event !== 'active' && isFocused && hasMaskedText) Keyboard.dismiss();
  });

  return (
    <TextField
      {...fieldProps}
      ref={field.ref}
      value={isFocused || field.value === '' ? field.value : maskText(field.value)}
      errorMessage={fieldState.error?.message}
      trailing={!isFocused && field.value !== '' && revealControl}
      onChangeText={field.onChange}
      onFocus={() => setIsFocused(true)}
      onBlur={() => {
        setIsFocused(false);
        field.onBlur();
      }}
    />
  );
}

import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { DateField, type DateFieldProps } from './DateField';

interface Props<Values extends FieldValues, Output> extends Omit<
  DateFieldProps,
  'value' | 'onChange' | 'errorMessage'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Called after the form value has changed. */
  onChange?: DateFieldProps['onChange'];
}

export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  onChange,
  ...fieldProps
}: Props<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateField
      {...fieldProps}
      value={field.value ?? null}
      errorMessage={fieldState.error?.message}
      onChange={(date) => {
        field.onChange(date);
        onChange?.(date);
      }}
    />
  );
}

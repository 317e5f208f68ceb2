import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { CalendarDate } from '../../domain/date/types';
import type { EvidenceFormValues } from '../../domain/evidence/evidenceSchema';
import { FieldRow } from '../common/FieldRow';
import { FormDateField } from '../common/FormDateField';
import { FormTextField } from '../common/FormTextField';

interface Props {
  form: UseFormReturn<EvidenceFormValues>;
  labelPlaceholder: string;
  currentDate: CalendarDate;
}

export function EvidenceFields({ form, labelPlaceholder, currentDate }: Props): ReactElement {
  const { control, setFocus } = form;
  return (
    <>
      <FormTextField
        control={control}
        name="label"
        label="Name"
        isOptional
        placeholder={labelPlaceholder}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('reference')}
      />
      <FieldRow>
        <FormTextField
          control={control}
          name="reference"
          label="Reference"
          isOptional
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('note')}
        />
        <FormDateField
          control={control}
          name="seenOn"
          label="Original seen"
          isOptional
          isClearable
          initialDate={currentDate}
        />
      </FieldRow>
      <FormTextField control={control} name="note" label="Note" isOptional multiline />
    </>
  );
}

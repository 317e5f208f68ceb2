import { joiResolver } from '@hookform/resolvers/joi';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import type { CommonTitle } from '../../domain/template/commonTitles';
import {
  createRequirementFormSchema,
  toRequirementInput,
  type RequirementFormValues,
  type RequirementInput,
} from '../../domain/template/templateSchemas';
import { Button } from '../common/Button';
import { ButtonRow, buttonRowStyles } from '../common/ButtonRow';
import { CategoryField } from '../common/CategoryField';
import { FormTextField } from '../common/FormTextField';
import { ListGroup } from '../common/ListGroup';
import { useOverlay } from '../common/overlay/useOverlay';
import { Sheet } from '../common/Sheet';
import { SwitchRow } from '../common/SwitchRow';
import { TitleSuggestions } from './TitleSuggestions';

export type RequirementResult = RequirementInput | 'remove';

interface Props {
  /** The requirement to edit; absent for a new one. */
  requirement?: RequirementInput;
  otherTitles: readonly string[];
  onClose(result?: RequirementResult): void;
}

export function RequirementSheet({ requirement, otherTitles, onClose }: Props): ReactElement {
  const { confirm } = useOverlay();
  const form = useForm<RequirementFormValues>({
    resolver: joiResolver(createRequirementFormSchema(otherTitles)),
    defaultValues: {
      requirementKey: null,
      title: '',
      category: 'license',
      evidenceRequired: false,
      ...requirement,
      validityMonths: String(requirement?.validityMonths ?? ''),
    },
  });
  const { control, handleSubmit, setValue, watch } = form;
  const { isDirty } = form.formState;

  async function dismissSheet(): Promise<void> {
    if (!isDirty) return onClose();
    const answer = await confirm({
      title: 'Discard this requirement’s changes?',
      message: 'The rest of the template stays as it is.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (answer === 'confirm') onClose();
  }

  function applySuggestion({ title, category }: CommonTitle): void {
    setValue('title', title, { shouldDirty: true, shouldValidate: true });
    setValue('category', category, { shouldDirty: true });
  }

  const footer = (
    <ButtonRow>
      {requirement && (
        <Button
          variant="secondary"
          label="Remove"
          onPress={() => onClose('remove')}
          style={buttonRowStyles.other}
        />
      )}
      <Button
        label={requirement ? 'Done' : 'Add to template'}
        onPress={handleSubmit((values) => onClose(toRequirementInput(values)))}
        style={buttonRowStyles.main}
      />
    </ButtonRow>
  );

  return (
    <Sheet
      title={requirement ? 'Edit requirement' : 'New requirement'}
      footer={footer}
      onClose={dismissSheet}
    >
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder="Trade license, general liability…"
        autoFocus={!requirement}
        returnKeyType="done"
      />
      <TitleSuggestions
        query={watch('title')}
        excludedTitles={otherTitles}
        onSelect={applySuggestion}
      />
      <CategoryField
        value={watch('category')}
        onChange={(category) => setValue('category', category, { shouldDirty: true })}
      />
      <ListGroup>
        <SwitchRow
          title="Needs evidence"
          subtitle="Shows as Missing until evidence is added"
          value={watch('evidenceRequired')}
          onValueChange={(value) => setValue('evidenceRequired', value, { shouldDirty: true })}
        />
      </ListGroup>
      <FormTextField
        control={control}
        name="validityMonths"
        label="Months valid"
        isOptional
        placeholder="Suggests the expiry date"
        inputMode="numeric"
        returnKeyType="done"
      />
    </Sheet>
  );
}

import { joiResolver } from '@hookform/resolvers/joi';
import Joi from 'joi';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import type { KeyboardTypeOptions } from 'react-native';
import { Button } from '../common/Button';
import { FormTextField } from '../common/FormTextField';
import { Sheet } from '../common/Sheet';

export interface AnswerField {
  title: string;
  label: string;
  schema: Joi.StringSchema;
  keyboardType?: KeyboardTypeOptions;
}

interface Props extends AnswerField {
  initialText: string;
  onClose(text?: string): void;
}

export function AnswerSheet({
  title,
  label,
  schema,
  keyboardType,
  initialText,
  onClose,
}: Props): ReactElement {
  const { control, handleSubmit } = useForm<{ text: string }>({
    defaultValues: { text: initialText },
    resolver: joiResolver(Joi.object({ text: schema })),
  });
  const submitAnswer = handleSubmit(({ text }) => onClose(text));
  return (
    <Sheet
      title={title}
      onClose={() => onClose()}
      footer={<Button label="Done" onPress={submitAnswer} />}
    >
      <FormTextField
        autoFocus
        control={control}
        name="text"
        label={label}
        keyboardType={keyboardType}
        returnKeyType="done"
        onSubmitEditing={() => submitAnswer()}
      />
    </Sheet>
  );
}

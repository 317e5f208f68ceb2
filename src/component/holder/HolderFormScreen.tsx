import { joiResolver } from '@hookform/resolvers/joi';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { holderSchema, type HolderFormValues } from '../../domain/holder/holderSchema';
import { toNullableText } from '../../domain/validation/fieldSchemas';
import { createHolder, editHolder } from '../../store/holder/holderActions';
import { selectHolder } from '../../store/selectors';
import { Button } from '../common/Button';
import { ErrorBanner } from '../common/ErrorBanner';
import { FormTextField } from '../common/FormTextField';
import { ModalPage } from '../common/ModalPage';
import { useToast } from '../common/toast/useToast';
import { useDiscardGuard } from '../common/useDiscardGuard';
import { useAppDispatch, useAppSelector } from '../hook/storeHooks';
import { useFormAction } from '../hook/useAction';
import { TemplateField } from '../template/TemplateField';

interface Props {
  /** The holder to edit; absent for a new one. */
  holderId?: string;
  onSaved(holderId: string): void;
  onClose(): void;
}

export function HolderFormScreen({ holderId, onSaved, onClose }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { runAction, isPending, errorMessage } = useFormAction();
  const holder = useAppSelector((state) =>
    holderId === undefined ? undefined : selectHolder(state, holderId),
  );
  const { control, formState, handleSubmit, setFocus, setValue, watch } = useForm<HolderFormValues>(
    {
      resolver: joiResolver(holderSchema),
      defaultValues: {
        name: holder?.name ?? '',
        roleLabel: holder?.roleLabel ?? '',
        templateId: holder?.templateId ?? null,
      },
    },
  );
  const allowLeave = useDiscardGuard(formState.isDirty);

  async function saveHolder({ name, roleLabel, templateId }: HolderFormValues): Promise<void> {
    const input = { name, roleLabel: toNullableText(roleLabel) };
    if (holderId !== undefined) await dispatch(editHolder(holderId, input, templateId));
    const savedId = holderId ?? (await dispatch(createHolder(input, templateId)));
    allowLeave();
    onSaved(savedId);
    showToast({ message: 'Holder saved' });
  }

  return (
    <ModalPage
      title={holder ? 'Edit holder' : 'New holder'}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner message={errorMessage} />
          <Button
            label="Save holder"
            isLoading={isPending}
            onPress={() => runAction(handleSubmit(saveHolder))}
          />
        </>
      }
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="You, a worker or a company"
        autoFocus={!holder}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('roleLabel')}
      />
      <FormTextField
        control={control}
        name="roleLabel"
        label="Role"
        isOptional
        placeholder="Nurse, electrician…"
        returnKeyType="done"
      />
      <TemplateField
        holderId={holderId ?? null}
        value={watch('templateId')}
        onChange={(templateId) => setValue('templateId', templateId, { shouldDirty: true })}
      />
    </ModalPage>
  );
}

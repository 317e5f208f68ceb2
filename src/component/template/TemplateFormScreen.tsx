import { joiResolver } from '@hookform/resolvers/joi';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { STARTING_POINT_NOTE, type StartingPointId } from '../../domain/template/startingPoints';
import { listOtherTemplateNames } from '../../domain/template/templateChanges';
import { createTemplateSchema, type TemplateInput } from '../../domain/template/templateSchemas';
import { getLatestVersion } from '../../domain/template/templateVersions';
import { selectRecords } from '../../store/selectors';
import { createTemplate, editTemplate } from '../../store/template/templateActions';
import { selectStartingPoint, selectTemplate } from '../../store/template/templateSelectors';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { ErrorBanner } from '../common/ErrorBanner';
import { FormTextField } from '../common/FormTextField';
import { ModalPage } from '../common/ModalPage';
import { Text } from '../common/Text';
import { useToast } from '../common/toast/useToast';
import { useDiscardGuard } from '../common/useDiscardGuard';
import { useAppDispatch, useAppSelector } from '../hook/storeHooks';
import { useFormAction } from '../hook/useAction';
import { RequirementListField } from './RequirementListField';

const EMPTY_TEMPLATE: TemplateInput = { name: '', requirements: [] };
const COMMON_TITLES_NOTE =
  'These are the titles you track most. Remove any that this role does not need.';

interface Props {
  /** The template to edit; absent for a new one. */
  templateId?: string;
  startingPointId?: StartingPointId;
  onCreated(templateId: string): void;
  onClose(): void;
}

export function TemplateFormScreen(props: Props): ReactElement {
  const { templateId, startingPointId, onCreated, onClose } = props;
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { runAction, isPending, errorMessage } = useFormAction();
  const templates = useAppSelector((state) => selectRecords(state).templates);
  const template = useAppSelector((state) =>
    templateId === undefined ? undefined : selectTemplate(state, templateId),
  );
  const latestVersion = template && getLatestVersion(template);
  const startingPoint = useAppSelector(
    (state) => startingPointId && selectStartingPoint(state, startingPointId),
  );
  const { name, requirements } = latestVersion ?? startingPoint ?? EMPTY_TEMPLATE;
  const { control, formState, handleSubmit } = useForm<TemplateInput>({
    resolver: joiResolver(createTemplateSchema(listOtherTemplateNames({ templates }, templateId))),
    defaultValues: { name, requirements: [...requirements] },
  });
  const { field, fieldState } = useController({ control, name: 'requirements' });
  const allowLeave = useDiscardGuard(formState.isDirty);

  async function saveTemplate(input: TemplateInput): Promise<void> {
    if (templateId === undefined) {
      const createdId = await dispatch(createTemplate(input));
      allowLeave();
      onCreated(createdId);
      showToast({ message: 'Template saved' });
      return;
    }
    const version = await dispatch(editTemplate(templateId, input));
    allowLeave();
    onClose();
    showToast({ message: version === null ? 'No changes to save' : `Saved as version ${version}` });
  }

  return (
    <ModalPage
      title={template ? 'Edit template' : 'New template'}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner message={errorMessage} />
          <Button
            label="Save template"
            isLoading={isPending}
            onPress={() => runAction(handleSubmit(saveTemplate))}
          />
        </>
      }
    >
      {startingPointId && (
        <Banner
          tone="accent"
          icon={Info}
          message={startingPointId === 'commonTitles' ? COMMON_TITLES_NOTE : STARTING_POINT_NOTE}
        />
      )}
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="Site crew, night shift…"
        autoFocus={name === ''}
        returnKeyType="done"
      />
      <RequirementListField
        value={field.value}
        errorMessage={fieldState.error?.message}
        onChange={field.onChange}
      />
      {latestVersion && (
        <Text variant="caption" tone="secondary">
          Changes are saved as version {latestVersion.version + 1}. Holders keep their version until
          you update them.
        </Text>
      )}
    </ModalPage>
  );
}

import { STARTING_POINT_NOTE, STARTING_POINTS } from '../../domain/template/startingPoints';
import { getLatestVersion } from '../../domain/template/templateVersions';
import { formatCount } from '../../domain/text/formatCount';
import { selectIsPro } from '../../store/selectors';
import { createTemplate } from '../../store/template/templateActions';
import { selectTemplates } from '../../store/template/templateSelectors';
import { useOverlay } from '../common/overlay/useOverlay';
import { useToast } from '../common/toast/useToast';
import { useAppDispatch, useAppSelector } from '../hook/storeHooks';
import { useToastAction } from '../hook/useAction';
import { useOpenPaywall } from '../hook/usePaywall';
import { STARTING_POINT_OPTIONS } from './startingPointOptions';

/** Returns a function that asks for a holder's template. Only removing one works without Pro. */
export function useTemplateChoice(
  value: string | null,
  onChange: (templateId: string | null) => void,
): () => void {
  const dispatch = useAppDispatch();
  const { selectOption } = useOverlay();
  const showToast = useToast();
  const runAction = useToastAction();
  const openPaywall = useOpenPaywall();
  const isPro = useAppSelector(selectIsPro);
  const templates = useAppSelector(selectTemplates);

  async function chooseStartingPoint(): Promise<void> {
    const startingPointId = await selectOption({
      title: 'Start a template',
      subtitle: STARTING_POINT_NOTE,
      options: STARTING_POINT_OPTIONS,
    });
    if (startingPointId === undefined) return;
    const input = STARTING_POINTS[startingPointId];
    onChange(await dispatch(createTemplate(input)));
    showToast({ message: `${input.name} added to your templates` });
  }

  async function chooseTemplate(): Promise<void> {
    const templateId = await selectOption<string | null>({
      title: 'Template',
      selectedValue: value,
      options: [
        { value: null, label: 'No template' },
        ...templates.map((template) => {
          const { name, requirements } = getLatestVersion(template);
          const description = formatCount(requirements.length, 'requirement');
          return { value: template.id, label: name, description };
        }),
      ],
    });
    if (templateId === undefined || templateId === value) return;
    if (templateId === null || isPro) onChange(templateId);
    else openPaywall('templates');
  }

  return () => {
    if (value !== null || templates.length > 0) void chooseTemplate();
    else if (isPro) void runAction(chooseStartingPoint);
    else openPaywall('templates');
  };
}

import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import type { Template } from '../../domain/record/types';
import { getLatestVersion, isOnOlderVersion } from '../../domain/template/templateVersions';
import { formatCount } from '../../domain/text/formatCount';
import { deleteTemplate } from '../../store/template/templateActions';
import { selectTemplate, selectTemplateHolders } from '../../store/template/templateSelectors';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { DeletedRecordScreen } from '../common/DeletedRecordScreen';
import { IconButton } from '../common/IconButton';
import { NavigationBar } from '../common/NavigationBar';
import { useOverlay } from '../common/overlay/useOverlay';
import { Screen } from '../common/Screen';
import { useToast } from '../common/toast/useToast';
import { useAppDispatch, useAppSelector } from '../hook/storeHooks';
import { useToastAction } from '../hook/useAction';
import { useProGate } from '../hook/usePaywall';
import { TemplateCard } from './TemplateCard';
import { TemplateDetailList } from './TemplateDetailList';

interface Props {
  templateId: string;
  onEdit(): void;
  /** Without `holderIds`, the user chooses the holders next. */
  onApply(holderIds?: string[]): void;
  onOpenHolder(holderId: string): void;
  /** Absent beside the list on a tablet. */
  onBack?(): void;
}

function TemplateDetail({
  template,
  onBack,
  ...props
}: Props & { template: Template }): ReactElement {
  const dispatch = useAppDispatch();
  const { confirm } = useOverlay();
  const showToast = useToast();
  const runAction = useToastAction();
  const runOnPro = useProGate();
  const holders = useAppSelector((state) => selectTemplateHolders(state, template.id));
  const { name, version } = getLatestVersion(template);
  const outdatedIds = holders
    .filter((holder) => isOnOlderVersion(holder, template))
    .map((holder) => holder.id);

  async function confirmDeletion(): Promise<void> {
    const holderNote =
      holders.length > 0
        ? `Credentials and requirements stay as they are for its ${formatCount(holders.length, 'holder')}. `
        : '';
    const answer = await confirm({
      title: `Delete ${name}?`,
      message: `${holderNote}You will not be able to edit or apply it again.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (answer !== 'confirm') return;
    await dispatch(deleteTemplate(template.id));
    onBack?.();
    showToast({ message: 'Template deleted' });
  }

  const navigationBar = (
    <NavigationBar
      onBack={onBack}
      actions={
        <>
          <IconButton
            icon={Pencil}
            label="Edit template"
            onPress={() => runOnPro('templates', props.onEdit)}
          />
          <IconButton
            icon={Trash}
            label="Delete template"
            onPress={() => runAction(confirmDeletion)}
          />
        </>
      }
    />
  );

  const summary = (
    <>
      <TemplateCard template={template} />
      {outdatedIds.length > 0 && (
        <Banner
          tone="expiring"
          icon={RefreshCw}
          title={`${formatCount(outdatedIds.length, 'holder')} on an older version`}
          actionLabel={`Update to version ${version}`}
          onAction={() => runOnPro('templates', () => props.onApply(outdatedIds))}
        />
      )}
    </>
  );

  return (
    <Screen
      isScrollable={false}
      hasBottomInset={onBack !== undefined}
      header={navigationBar}
      footer={
        <Button
          icon={UserPlus}
          label="Apply to holders"
          onPress={() => runOnPro('templates', props.onApply)}
        />
      }
    >
      <TemplateDetailList
        template={template}
        holders={holders}
        header={summary}
        onOpenHolder={props.onOpenHolder}
      />
    </Screen>
  );
}

export function TemplateDetailScreen(props: Props): ReactElement {
  const template = useAppSelector((state) => selectTemplate(state, props.templateId));
  if (!template) return <DeletedRecordScreen onBack={props.onBack} />;
  return <TemplateDetail key={template.id} template={template} {...props} />;
}

import Users from 'lucide-react-native/icons/users';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { getHolderTemplateVersion } from '../../domain/record/accessors';
import type { Holder, Template } from '../../domain/record/types';
import { formatCount } from '../../domain/text/formatCount';
import { joinDetails } from '../../domain/text/joinDetails';
import { selectActiveHolders, selectRecords } from '../../store/selectors';
import { selectTemplate } from '../../store/template/templateSelectors';
import { Button } from '../common/Button';
import { ButtonRow, buttonRowStyles } from '../common/ButtonRow';
import { DeletedRecordScreen } from '../common/DeletedRecordScreen';
import { EmptyState } from '../common/EmptyState';
import { ErrorBanner } from '../common/ErrorBanner';
import { ModalPage } from '../common/ModalPage';
import { ProgressView } from '../common/ProgressView';
import { useToast } from '../common/toast/useToast';
import { HolderChecklist } from '../holder/HolderChecklist';
import { useAppSelector } from '../hook/storeHooks';
import { ApplyPreview } from './ApplyPreview';
import { useApplyTemplate } from './useApplyTemplate';

interface Props {
  templateId: string;
  /** Skips the choice of holders and opens the preview. */
  holderIds?: readonly string[];
  onAddHolder(): void;
  onClose(): void;
}

function TemplateApply({
  template,
  onClose,
  ...props
}: Props & { template: Template }): ReactElement {
  const showToast = useToast();
  const holders = useAppSelector(selectActiveHolders);
  const templates = useAppSelector((state) => selectRecords(state).templates);
  const [selectedIds, setSelectedIds] = useState(() => new Set(props.holderIds));
  const [isChoosing, setIsChoosing] = useState(props.holderIds === undefined);
  const [shouldRemoveBlanks, setShouldRemoveBlanks] = useState(false);
  const holderCountText = formatCount(selectedIds.size, 'holder');
  const task = useApplyTemplate(template.id, () => {
    onClose();
    showToast({ message: `Template applied to ${holderCountText}` });
  });
  const describeHolder = useCallback(
    (holder: Holder) => {
      const applied = getHolderTemplateVersion({ templates }, holder);
      return joinDetails(
        holder.roleLabel,
        applied ? `${applied.name}, version ${applied.version}` : 'No template',
      );
    },
    [templates],
  );

  function renderPage(
    content: ReactElement,
    footer?: ReactNode,
    isScrollable = true,
  ): ReactElement {
    return (
      <ModalPage
        title="Apply template"
        isScrollable={isScrollable}
        footer={footer}
        onClose={onClose}
      >
        {content}
      </ModalPage>
    );
  }

  if (task.progress !== null) {
    return renderPage(
      <ProgressView
        label={`Applying to ${holderCountText}`}
        fraction={task.progress}
        onCancel={task.progress < 1 ? task.cancel : undefined}
      />,
    );
  }
  if (isChoosing && holders.length === 0) {
    return renderPage(
      <EmptyState
        icon={Users}
        title="No holders yet"
        message="Add someone to apply this template to."
      >
        <Button label="Add a holder" onPress={props.onAddHolder} />
      </EmptyState>,
    );
  }
  if (isChoosing) {
    return renderPage(
      <HolderChecklist
        holders={holders}
        selectedIds={selectedIds}
        describeHolder={describeHolder}
        onChange={setSelectedIds}
      />,
      <Button
        label="Preview changes"
        disabled={selectedIds.size === 0}
        onPress={() => setIsChoosing(false)}
      />,
      false,
    );
  }
  return renderPage(
    <ApplyPreview
      template={template}
      holderIds={selectedIds}
      shouldRemoveBlanks={shouldRemoveBlanks}
      onChangeRemoveBlanks={setShouldRemoveBlanks}
    />,
    <>
      <ErrorBanner message={task.errorMessage} />
      <ButtonRow>
        {props.holderIds?.length !== 1 && (
          <Button
            variant="secondary"
            label="Back"
            disabled={task.isPending}
            onPress={() => setIsChoosing(true)}
            style={buttonRowStyles.other}
          />
        )}
        <Button
          label={`Apply to ${holderCountText}`}
          isLoading={task.isPending}
          onPress={() => task.start([...selectedIds], shouldRemoveBlanks)}
          style={buttonRowStyles.main}
        />
      </ButtonRow>
    </>,
  );
}

export function TemplateApplyScreen(props: Props): ReactElement {
  const template = useAppSelector((state) => selectTemplate(state, props.templateId));
  if (!template) return <DeletedRecordScreen onBack={props.onClose} />;
  return <TemplateApply template={template} {...props} />;
}

import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import type { ImportPreview } from '../../domain/import/buildPreview';
import { describeMonthOnlyDates } from '../../domain/import/describeQuestion';
import type { ImportChoices, Question, Worksheet } from '../../domain/import/types';
import { formatCount } from '../../domain/text/formatCount';
import { commitImport } from '../../store/import/importActions';
import type { CompletedImport } from '../../store/import/lastImportSlice';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { ErrorBanner } from '../common/ErrorBanner';
import { ProgressBar } from '../common/ProgressBar';
import { ProgressView } from '../common/ProgressView';
import { Text } from '../common/Text';
import { useDiscardGuard } from '../common/useDiscardGuard';
import { useAppDispatch } from '../hook/storeHooks';
import { useFormAction } from '../hook/useAction';
import { ChangeSummary } from './ChangeSummary';
import { ColumnSection } from './ColumnSection';
import { FileCard } from './FileCard';
import { FreeLimitBanner } from './FreeLimitBanner';
import { ImportPage } from './ImportPage';
import { QuestionCard } from './QuestionCard';
import { usePreview } from './usePreview';

const BLOCKED_LABELS: Record<Question['kind'], string> = {
  holderName: 'Choose the holder first',
  title: 'Enter the title first',
  expiryColumn: 'Choose the expiry column first',
  dateOrder: 'Choose the date order first',
  dateMeaning: 'Say what the dates mean first',
  emptyExpiryMeaning: 'Say what empty means first',
  validity: 'Choose the months first',
};

function getConfirmLabel({ openQuestions: [question], plan }: ImportPreview): string {
  if (question) return BLOCKED_LABELS[question.kind];
  return plan.changeCount === 0
    ? 'Nothing to import'
    : `Import ${formatCount(plan.changeCount, 'credential')}`;
}

interface Props {
  fileName: string;
  worksheets: readonly Worksheet[];
  onBack(): void;
  onCancel(): void;
  /** Must keep its identity between renders. */
  onError(error: unknown): void;
  onChooseFile(): void;
  onImported(completed: CompletedImport, errorCount: number): void;
}

export function PreviewStep({
  fileName,
  worksheets,
  onBack,
  onCancel,
  onError,
  onChooseFile,
  onImported,
}: Props): ReactElement {
  const dispatch = useAppDispatch();
  const [choices, setChoices] = useState<ImportChoices>({});
  const {
    preview,
    isOutdated,
    progress: previewProgress,
  } = usePreview(worksheets, choices, onError);
  const { runAction, isPending, errorMessage } = useFormAction();
  const [progress, setProgress] = useState(0);
  const isCancelled = useRef(false);
  useDiscardGuard(isPending || Object.keys(choices).length > 0);

  function cancelImport(): void {
    isCancelled.current = true;
  }
  useEffect(() => cancelImport, []);

  function addChoices(newChoices: ImportChoices): void {
    setChoices((current) => ({ ...current, ...newChoices }));
  }

  async function importRows(request: ImportPreview): Promise<void> {
    isCancelled.current = false;
    setProgress(0);
    const monitor = { onProgress: setProgress, isCancelled: () => isCancelled.current };
    const completed = await dispatch(commitImport(request, monitor));
    if (completed) onImported(completed, request.errors.length);
  }

  if (preview === null) {
    return (
      <ImportPage onBack={onBack}>
        <ProgressView
          label={`Checking ${fileName}…`}
          fraction={previewProgress ?? 0}
          onCancel={onCancel}
        />
      </ImportPage>
    );
  }
  if (isPending) {
    const isSaving = progress === 1;
    return (
      <ImportPage onBack={onBack}>
        <ProgressView
          label={
            isSaving
              ? 'Saving…'
              : `Importing ${formatCount(preview.plan.changeCount, 'credential')}…`
          }
          fraction={progress}
          onCancel={isSaving ? undefined : cancelImport}
        />
      </ImportPage>
    );
  }

  const canImport = preview.openQuestions.length === 0 && preview.plan.changeCount > 0;
  const footer = (
    <>
      <ErrorBanner message={errorMessage} />
      {previewProgress !== null && (
        <ProgressBar label="Updating the preview" fraction={previewProgress} />
      )}
      {canImport && preview.errors.length > 0 && (
        <Text variant="caption" tone="secondary" align="center">
          {`${formatCount(preview.errors.length, 'entry', 'entries')} to fix will be left out.`}
        </Text>
      )}
      <Button
        label={previewProgress === null ? getConfirmLabel(preview) : 'Checking…'}
        isLoading={isOutdated}
        disabled={!canImport}
        onPress={() => runAction(() => importRows(preview))}
      />
    </>
  );
  return (
    <ImportPage onBack={onBack} footer={footer}>
      <FileCard
        fileName={fileName}
        worksheets={worksheets}
        preview={preview}
        onRestart={setChoices}
      />
      {preview.questions.map((question) => (
        <QuestionCard
          key={question.kind}
          question={question}
          choices={choices}
          columnRoles={preview.columnRoles}
          onChoose={addChoices}
        />
      ))}
      {preview.monthOnlyText !== null && (
        <Banner
          tone="accent"
          icon={CalendarDays}
          message={describeMonthOnlyDates(preview.monthOnlyText)}
        />
      )}
      <ColumnSection preview={preview} onChoose={addChoices} />
      <ChangeSummary preview={preview} onChoose={addChoices} />
      <FreeLimitBanner plan={preview.plan} />
      <Button variant="text" label="Choose another file" onPress={onChooseFile} />
    </ImportPage>
  );
}

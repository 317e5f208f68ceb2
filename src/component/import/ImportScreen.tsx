import FileX from 'lucide-react-native/icons/file-x';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import type { PickedFile } from '../../api/FilePicker';
import { getUserMessage } from '../../domain/error/UserFacingError';
import { MAX_FILE_BYTE_COUNT } from '../../domain/import/limits';
import type { Worksheet } from '../../domain/import/types';
import { formatCount } from '../../domain/text/formatCount';
import { readPickedSpreadsheet, undoImport } from '../../store/import/importActions';
import type { CompletedImport } from '../../store/import/lastImportSlice';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ProgressView } from '../common/ProgressView';
import { useToast } from '../common/toast/useToast';
import { useAppDispatch } from '../hook/storeHooks';
import { useToastAction } from '../hook/useAction';
import { useServices } from '../hook/useServices';
import { useNotificationPermissionPrompt } from '../reminder/useNotificationPermissionPrompt';
import { FinishedStep } from './FinishedStep';
import { ImportPage } from './ImportPage';
import { IntroStep } from './IntroStep';
import { PreviewStep } from './PreviewStep';

const READ_FAILED_MESSAGE = 'The file could not be opened. Save it to this device and try again.';

type Step =
  | { name: 'intro' }
  | { name: 'reading'; fileName: string; progress: number }
  | { name: 'refused'; message: string }
  | { name: 'preview'; fileName: string; worksheets: readonly Worksheet[] }
  | { name: 'finished'; completed: CompletedImport; errorCount: number };

export function ImportScreen({ onBack }: { onBack(): void }): ReactElement {
  const dispatch = useAppDispatch();
  const { filePicker } = useServices();
  const showToast = useToast();
  const runToastAction = useToastAction();
  const promptForNotifications = useNotificationPermissionPrompt();
  const [step, setStep] = useState<Step>({ name: 'intro' });
  const isPicking = useRef(false);
  /** Replacing it cancels the reading of the previous file. */
  const readingFile = useRef<PickedFile | null>(null);
  useEffect(
    () => () => {
      readingFile.current = null;
    },
    [],
  );

  const showRefusal = useCallback((error: unknown) => {
    setStep({ name: 'refused', message: getUserMessage(error, READ_FAILED_MESSAGE) });
  }, []);

  async function readFile(): Promise<void> {
    const file = await filePicker.pickDocument('spreadsheet', MAX_FILE_BYTE_COUNT).finally(() => {
      isPicking.current = false;
    });
    if (file === null) return;
    const fileName = file.fileName ?? 'Spreadsheet';
    readingFile.current = file;
    const isCancelled = (): boolean => readingFile.current !== file;
    const showProgress = (progress: number): void => {
      if (!isCancelled()) setStep({ name: 'reading', fileName, progress });
    };
    showProgress(0);
    const worksheets = await dispatch(
      readPickedSpreadsheet(file, { onProgress: showProgress, isCancelled }),
    );
    if (worksheets !== null && !isCancelled()) setStep({ name: 'preview', fileName, worksheets });
  }

  function chooseFile(): void {
    if (isPicking.current) return;
    isPicking.current = true;
    readFile().catch(showRefusal);
  }

  function cancelReading(): void {
    readingFile.current = null;
    setStep({ name: 'intro' });
  }

  function revertImport(completed: CompletedImport): Promise<void> {
    return runToastAction(async () => {
      await dispatch(undoImport(completed));
      setStep((current) => (current.name === 'finished' ? { name: 'intro' } : current));
      showToast({ message: 'Import undone' });
    });
  }

  function finishImport(completed: CompletedImport, errorCount: number): void {
    setStep({ name: 'finished', completed, errorCount });
    showToast({
      message: `${formatCount(completed.changeCount, 'credential')} imported`,
      action: { label: 'Undo', onPress: () => revertImport(completed) },
    });
    void promptForNotifications();
  }

  switch (step.name) {
    case 'intro':
      return <IntroStep onBack={onBack} onChooseFile={chooseFile} onUndo={revertImport} />;
    case 'reading':
      return (
        <ImportPage onBack={onBack}>
          <ProgressView
            label={`Reading ${step.fileName}…`}
            fraction={step.progress}
            onCancel={cancelReading}
          />
        </ImportPage>
      );
    case 'refused':
      return (
        <ImportPage
          onBack={onBack}
          footer={<Button label="Choose another file" onPress={chooseFile} />}
        >
          <EmptyState
            icon={FileX}
            iconTone="expired"
            title="This file cannot be imported"
            message={step.message}
          />
        </ImportPage>
      );
    case 'preview':
      return (
        <PreviewStep
          fileName={step.fileName}
          worksheets={step.worksheets}
          onBack={onBack}
          onCancel={cancelReading}
          onError={showRefusal}
          onChooseFile={chooseFile}
          onImported={finishImport}
        />
      );
    case 'finished':
      return (
        <FinishedStep
          completed={step.completed}
          errorCount={step.errorCount}
          onBack={onBack}
          onUndo={() => revertImport(step.completed)}
        />
      );
  }
}

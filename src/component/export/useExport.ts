import { useEffect, useRef, useState } from 'react';
import type { ExportOptions } from '../../domain/export/exportOptions';
import { createExport, type CreatedExport } from '../../store/export/createExport';
import type { ExportProgress } from '../../store/export/exportJob';
import { useAppDispatch } from '../hook/storeHooks';
import { useFormAction, useToastAction } from '../hook/useAction';
import { useServices } from '../hook/useServices';

const EXPORT_FAILED_MESSAGE = 'The file could not be written, so nothing was exported. Try again.';
const SHARE_FAILED_MESSAGE = 'The share sheet could not be opened. Try again.';

interface ExportController {
  /** Null unless an export is running. */
  progress: ExportProgress | null;
  result: CreatedExport | null;
  errorMessage: string | null;
  startExport(options: ExportOptions): Promise<void>;
  cancelExport(): void;
  shareExport(createdExport: CreatedExport): Promise<void>;
  clearResult(): void;
}

function waitForAbort(signal: AbortSignal): Promise<null> {
  return new Promise((resolve) => signal.addEventListener('abort', () => resolve(null)));
}

/** Runs one export at a time, and cancels it when the screen unmounts. */
export function useExport(): ExportController {
  const dispatch = useAppDispatch();
  const { shareSheet } = useServices();
  const { runAction, isPending, errorMessage } = useFormAction();
  const runToastAction = useToastAction();
  const [progress, setProgress] = useState<ExportProgress | null>(null);
  const [result, setResult] = useState<CreatedExport | null>(null);
  const abortControllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  function shareExport({ path, mimeType }: CreatedExport): Promise<void> {
    return runToastAction(() => shareSheet.shareFile(path, mimeType), SHARE_FAILED_MESSAGE);
  }

  async function runExport(options: ExportOptions): Promise<void> {
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    const onProgress = (nextProgress: ExportProgress): void => {
      if (!signal.aborted) setProgress(nextProgress);
    };
    onProgress({ step: 'preparing', fraction: 0 });
    // Native printing and compression cannot be interrupted, so a cancel does not wait for them.
    const createdExport = await Promise.race([
      dispatch(createExport(options, { signal, onProgress })),
      waitForAbort(signal),
    ]);
    setResult(createdExport);
    // The share sheet would cover the warning about missing files.
    if (createdExport?.missingFileCount === 0) void shareExport(createdExport);
  }

  return {
    progress: isPending ? progress : null,
    result,
    errorMessage,
    startExport: (options) => runAction(() => runExport(options), EXPORT_FAILED_MESSAGE),
    cancelExport: () => abortControllerRef.current?.abort(),
    shareExport,
    clearResult: () => setResult(null),
  };
}

import { useEffect, useState } from 'react';
import { buildPreview, type ImportPreview } from '../../domain/import/buildPreview';
import type { ImportChoices, Worksheet } from '../../domain/import/types';
import type { Records } from '../../domain/record/types';
import {
  catchCancellation,
  createProgressReporter,
} from '../../store/import/createProgressReporter';
import { selectRecords } from '../../store/selectors';
import { yieldToUi } from '../../store/yieldToUi';
import { useAppSelector } from '../hook/storeHooks';

interface BuiltPreview {
  preview: ImportPreview;
  choices: ImportChoices;
  records: Records;
}

interface PreviewState {
  preview: ImportPreview | null;
  isOutdated: boolean;
  /** From 0 to 1. Null unless a build is running and is slow enough to have yielded. */
  progress: number | null;
}

/**
 * Builds the preview after each render of new `choices`, and keeps the previous one meanwhile.
 * Newer choices cancel a build, and so does unmounting.
 */
export function usePreview(
  worksheets: readonly Worksheet[],
  choices: ImportChoices,
  onError: (error: unknown) => void,
): PreviewState {
  const records = useAppSelector(selectRecords);
  const [built, setBuilt] = useState<BuiltPreview | null>(null);
  const [progress, setProgress] = useState<number | null>(null);

  useEffect(() => {
    let isCancelled = false;
    const monitor = { onProgress: setProgress, isCancelled: () => isCancelled };

    async function updatePreview(): Promise<void> {
      await yieldToUi();
      const preview = await buildPreview(
        worksheets,
        choices,
        records,
        createProgressReporter(monitor),
      );
      if (isCancelled) return;
      setBuilt({ preview, choices, records });
      setProgress(null);
    }

    catchCancellation(updatePreview(), monitor).catch(onError);
    return () => {
      isCancelled = true;
    };
  }, [worksheets, choices, records, onError]);

  return {
    preview: built?.preview ?? null,
    isOutdated: built?.choices !== choices || built.records !== records,
    progress,
  };
}

import { useEffect, useRef, useState } from 'react';
import { applyTemplateToHolders } from '../../store/template/templateActions';
import { useAppDispatch } from '../hook/storeHooks';
import { useFormAction } from '../hook/useAction';

interface ApplyTask {
  start(holderIds: readonly string[], shouldRemoveBlankPlaceholders: boolean): Promise<void>;
  cancel(): void;
  isPending: boolean;
  /** From 0 to 1 while a large selection is applied, and null otherwise. */
  progress: number | null;
  errorMessage: string | null;
}

/** Cancels on unmount. A cancelled task changes no holder. */
export function useApplyTemplate(templateId: string, onApplied: () => void): ApplyTask {
  const dispatch = useAppDispatch();
  const { runAction, isPending, errorMessage } = useFormAction();
  const [progress, setProgress] = useState<number | null>(null);
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const start: ApplyTask['start'] = (holderIds, shouldRemoveBlankPlaceholders) =>
    runAction(async () => {
      controllerRef.current = new AbortController();
      const { signal } = controllerRef.current;
      const options = { shouldRemoveBlankPlaceholders, signal, onProgress: setProgress };
      try {
        await dispatch(applyTemplateToHolders(templateId, holderIds, options));
        if (!signal.aborted) onApplied();
      } catch (error) {
        if (!signal.aborted) throw error;
      } finally {
        setProgress(null);
      }
    });

  return { start, cancel: () => controllerRef.current?.abort(), isPending, progress, errorMessage };
}

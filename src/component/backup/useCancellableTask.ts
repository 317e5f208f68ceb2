import { useEffect, useRef, useState } from 'react';
import { getUserMessage } from '../../domain/error/UserFacingError';
import type { Progress, TaskOptions } from '../../store/backup/ProgressReporter';

export interface CancellableTask {
  /** Ignores a call while a task is running. Never rejects. */
  run(task: (options: TaskOptions) => Promise<void>, failureMessage: string): Promise<void>;
  /** The task stops at its next step. A native call that has started runs to its end. */
  cancel(): void;
  clearError(): void;
  isRunning: boolean;
  isCancelling: boolean;
  progress: Progress | null;
  errorMessage: string | null;
}

/** Cancels on unmount. It needs no navigator, so the recovery screen can use it. */
export function useCancellableTask(): CancellableTask {
  const controllerRef = useRef<AbortController | null>(null);
  const [status, setStatus] = useState<'idle' | 'running' | 'cancelling'>('idle');
  const [progress, setProgress] = useState<Progress | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    async run(task, failureMessage) {
      if (controllerRef.current) return;
      const controller = new AbortController();
      controllerRef.current = controller;
      setStatus('running');
      setErrorMessage(null);
      try {
        await task({ signal: controller.signal, onProgress: setProgress });
      } catch (error) {
        if (!controller.signal.aborted) setErrorMessage(getUserMessage(error, failureMessage));
      }
      controllerRef.current = null;
      setStatus('idle');
      setProgress(null);
    },
    cancel() {
      if (!controllerRef.current) return;
      controllerRef.current.abort();
      setStatus('cancelling');
    },
    clearError: () => setErrorMessage(null),
    isRunning: status !== 'idle',
    isCancelling: status === 'cancelling',
    progress,
    errorMessage,
  };
}

import { yieldToUi } from '../yieldToUi';

export type BackupStep =
  | 'writeRecords'
  | 'collectEvidence'
  | 'createArchive'
  | 'saveArchive'
  | 'extractArchive'
  | 'verifyRecords'
  | 'verifyEvidence'
  | 'restoreEvidence'
  | 'restoreRecords';

export interface Progress {
  step: BackupStep;
  /** From 0 to 1 within the step, or null when the total is unknown. */
  fraction: number | null;
}

export interface TaskOptions {
  signal?: AbortSignal;
  onProgress?(progress: Progress): void;
}

export class TaskCancelledError extends Error {}

const REPORT_INTERVAL_MILLISECONDS = 50;

/** Throttles the progress reports of one task, and stops the task once its signal is aborted. */
export class ProgressReporter {
  private readonly options: TaskOptions;
  private lastStep: BackupStep | null = null;
  private lastReportedAt = 0;

  constructor(options: TaskOptions) {
    this.options = options;
  }

  /** Returns false when the report was dropped. Never throws, so a native callback may call it. */
  report(step: BackupStep, fraction: number | null): boolean {
    const now = Date.now();
    const isRecent = Math.abs(now - this.lastReportedAt) < REPORT_INTERVAL_MILLISECONDS;
    if (step === this.lastStep && isRecent) return false;
    this.lastStep = step;
    this.lastReportedAt = now;
    this.options.onProgress?.({ step, fraction });
    return true;
  }

  throwIfCancelled(): void {
    if (this.options.signal?.aborted) throw new TaskCancelledError('The task was cancelled.');
  }

  /** Reports, lets the UI render the report, and rejects with `TaskCancelledError` on cancel. */
  async reportAndYield(step: BackupStep, fraction: number | null): Promise<void> {
    if (this.report(step, fraction)) await yieldToUi();
    this.throwIfCancelled();
  }
}

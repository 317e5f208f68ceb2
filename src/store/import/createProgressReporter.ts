import type { ReportProgress } from '../../domain/task/mapChunks';
import { yieldToUi } from '../yieldToUi';

/** A yield waits for the next frame, so yielding after every chunk would slow the work down. */
const TIME_SLICE_MS = 40;

export interface ImportMonitor {
  /** Receives a fraction from 0 to 1. */
  onProgress?(fraction: number): void;
  isCancelled?(): boolean;
}

/** Yields and reports once per time slice, and rejects once `monitor` has cancelled. */
export function createProgressReporter(monitor: ImportMonitor): ReportProgress {
  let sliceStartedAt = Date.now();
  return async (fraction) => {
    // The absolute value keeps a change of the device's clock from extending the slice.
    if (Math.abs(Date.now() - sliceStartedAt) >= TIME_SLICE_MS) {
      monitor.onProgress?.(fraction);
      await yieldToUi();
      sliceStartedAt = Date.now();
    }
    throwIfCancelled(monitor);
  };
}

export function throwIfCancelled(monitor: ImportMonitor): void {
  if (monitor.isCancelled?.()) throw new Error('The import was cancelled.');
}

/** Resolves with null when `monitor` has cancelled `work`, whatever error that caused. */
export async function catchCancellation<Result>(
  work: Promise<Result>,
  monitor: ImportMonitor,
): Promise<Result | null> {
  try {
    return await work;
  } catch (error) {
    if (monitor.isCancelled?.()) return null;
    throw error;
  }
}

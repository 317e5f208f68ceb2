import type { Services } from '../../api/Services';
import type { ExportContent } from '../../domain/export/exportContent';

export interface ExportProgress {
  step: 'preparing' | 'printing' | 'copying' | 'compressing';
  /** From 0 to 1 within the step, or null when unknown. */
  fraction: number | null;
}

/** One running export. */
export interface ExportJob {
  content: ExportContent;
  services: Services;
  /** Empty at the start, and deleted when the export fails or is cancelled. */
  workDirectory: string;
  /** Reports without yielding, for callbacks of native work. */
  onProgress(progress: ExportProgress): void;
  /** Reports, yields to the UI, and rejects when the export was cancelled. */
  reportProgress(step: ExportProgress['step'], fraction: number | null): Promise<void>;
}

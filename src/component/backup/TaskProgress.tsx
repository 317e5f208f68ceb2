import type { ReactNode } from 'react';
import type { BackupStep } from '../../store/backup/ProgressReporter';
import { ProgressView } from '../common/ProgressView';
import type { CancellableTask } from './useCancellableTask';

const STEP_LABELS: Record<BackupStep, string> = {
  writeRecords: 'Collecting your records…',
  collectEvidence: 'Collecting evidence files…',
  createArchive: 'Packing the backup…',
  saveArchive: 'Saving the backup…',
  extractArchive: 'Opening the backup…',
  verifyRecords: 'Checking the records…',
  verifyEvidence: 'Checking evidence files…',
  restoreEvidence: 'Restoring evidence files…',
  restoreRecords: 'Restoring your records…',
};

export function TaskProgress({ task }: { task: CancellableTask }): ReactNode {
  if (task.isCancelling) return <ProgressView label="Cancelling…" fraction={null} />;
  if (task.progress === null) return null;
  const { step, fraction } = task.progress;
  // A step without a fraction is a single write, which cannot be stopped.
  const onCancel = fraction === null ? undefined : task.cancel;
  return <ProgressView label={STEP_LABELS[step]} fraction={fraction} onCancel={onCancel} />;
}

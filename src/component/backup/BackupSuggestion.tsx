import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import type { ReactNode } from 'react';
import { MAX_UNSAVED_DAY_COUNT, shouldSuggestBackup } from '../../domain/backup/backupSuggestion';
import { dismissBackupSuggestion } from '../../store/backup/backupStatus';
import { selectNow, selectRecords } from '../../store/selectors';
import { Banner } from '../common/Banner';
import { useAppDispatch, useAppSelector } from '../hook/storeHooks';
import { useToastAction } from '../hook/useAction';

export function BackupSuggestion({ onBackUp }: { onBackUp(): void }): ReactNode {
  const dispatch = useAppDispatch();
  const runAction = useToastAction();
  const isSuggested = useAppSelector((state) =>
    shouldSuggestBackup(selectRecords(state), selectNow(state)),
  );
  if (!isSuggested) return null;
  return (
    <Banner
      tone="accent"
      icon={HardDriveDownload}
      title="Time for a backup"
      message={`Changes from more than ${MAX_UNSAVED_DAY_COUNT} days ago are not in a backup yet.`}
      actionLabel="Back up now"
      onAction={onBackUp}
      onDismiss={() => runAction(() => dispatch(dismissBackupSuggestion()))}
    />
  );
}

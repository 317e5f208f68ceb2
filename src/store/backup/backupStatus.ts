import type { Instant } from '../../domain/date/types';
import { hasPortableChange, type PortableRecords } from '../../domain/record/records';
import { commitChange } from '../commitChange';
import type { AppThunk } from '../types';

/**
 * Notes that a backup of `savedRecords` exists. Changes made since then stay unsaved.
 * Never rejects: the backup is valid without this note.
 */
export function recordBackup(savedRecords: PortableRecords, createdAt: Instant): AppThunk {
  return (dispatch) =>
    dispatch(
      commitChange({
        apply: (draft) =>
          draft.update('device', {
            lastBackupAt: createdAt,
            firstUnsavedChangeAt: hasPortableChange(savedRecords, draft.records) ? createdAt : null,
            backupSuggestionDismissedAt: null,
          }),
      }),
    ).catch(() => undefined);
}

export function dismissBackupSuggestion(): AppThunk {
  return commitChange({
    apply: (draft) => draft.update('device', { backupSuggestionDismissedAt: draft.now }),
  });
}

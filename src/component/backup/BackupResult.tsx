import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileArchive from 'lucide-react-native/icons/file-archive';
import type { ReactNode } from 'react';
import { formatByteCount } from '../../domain/text/formatByteCount';
import { joinDetails } from '../../domain/text/joinDetails';
import type { SavedBackup } from '../../store/backup/createBackup';
import { EmptyState } from '../common/EmptyState';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { MissingFilesBanner } from './MissingFilesBanner';

export function BackupResult({ backup }: { backup: SavedBackup }): ReactNode {
  const protection = backup.isEncrypted ? 'Passphrase protected' : 'No passphrase';
  return (
    <EmptyState
      icon={CircleCheck}
      iconTone="ready"
      title="Backup saved"
      message="Keep it away from this device, on a cloud drive or a computer."
    >
      <ListGroup>
        <ListRow
          icon={FileArchive}
          title={backup.fileName}
          subtitle={joinDetails(formatByteCount(backup.sizeBytes), protection)}
        />
      </ListGroup>
      <MissingFilesBanner
        fileCount={backup.missingFileCount}
        location="backup"
        message="Lanyard could not find every file on this device. Everything else is saved."
      />
    </EmptyState>
  );
}

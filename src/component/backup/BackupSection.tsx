import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import Table from 'lucide-react-native/icons/table';
import type { ReactNode } from 'react';
import { selectRecords } from '../../store/selectors';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { useAppSelector } from '../hook/storeHooks';
import { useInstantFormatter } from './useInstantFormatter';

interface Props {
  onBackUp(): void;
  onRestore(): void;
  onImport(): void;
}

export function BackupSection({ onBackUp, onRestore, onImport }: Props): ReactNode {
  const lastBackupAt = useAppSelector((state) => selectRecords(state).device.lastBackupAt);
  const formatInstant = useInstantFormatter();
  return (
    <Section title="Backup and import">
      <ListGroup>
        <ListRow
          icon={HardDriveDownload}
          title="Back up"
          subtitle={
            lastBackupAt === null ? 'No backup yet' : `Last backup ${formatInstant(lastBackupAt)}`
          }
          onPress={onBackUp}
        />
        <ListRow icon={ArchiveRestore} title="Restore from a backup" onPress={onRestore} />
        <ListRow icon={Table} title="Import a spreadsheet" onPress={onImport} />
      </ListGroup>
    </Section>
  );
}

import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import History from 'lucide-react-native/icons/history';
import { useEffect, useState, type ReactNode } from 'react';
import { listDeclinedSnapshots, type SnapshotListing } from '../../store/backup/snapshotActions';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ErrorBanner } from '../common/ErrorBanner';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Screen } from '../common/Screen';
import { Section } from '../common/Section';
import { useAppDispatch } from '../hook/storeHooks';
import type { CancellableTask } from './useCancellableTask';
import { useInstantFormatter } from './useInstantFormatter';

interface Props {
  header: ReactNode;
  task: CancellableTask;
  onChooseBackup(): void;
  onChooseSnapshot(pathPrefix: string): void;
}

export function RestoreSourceStep(props: Props): ReactNode {
  const { header, task, onChooseBackup, onChooseSnapshot } = props;
  const dispatch = useAppDispatch();
  const formatInstant = useInstantFormatter();
  const [snapshots, setSnapshots] = useState<SnapshotListing[]>([]);
  useEffect(() => {
    dispatch(listDeclinedSnapshots()).then(setSnapshots, () => setSnapshots([]));
  }, [dispatch]);

  return (
    <Screen
      header={header}
      footer={
        <>
          <ErrorBanner message={task.errorMessage} />
          <Button
            label="Choose a backup file"
            isLoading={task.isRunning}
            onPress={onChooseBackup}
          />
        </>
      }
    >
      <EmptyState
        icon={ArchiveRestore}
        title="Bring your records back"
        message="Choose a backup that Lanyard saved. You will see what it holds before anything changes."
      />
      {snapshots.length > 0 && (
        <Section title="Kept on this device">
          <ListGroup>
            {snapshots.map(({ pathPrefix, createdAt }) => (
              <ListRow
                key={pathPrefix}
                icon={History}
                title="Automatic copy"
                subtitle={formatInstant(createdAt)}
                onPress={() => onChooseSnapshot(pathPrefix)}
              />
            ))}
          </ListGroup>
        </Section>
      )}
    </Screen>
  );
}

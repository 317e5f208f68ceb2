import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import History from 'lucide-react-native/icons/history';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { countEntries } from '../../domain/record/shardedCollection';
import { formatCount } from '../../domain/text/formatCount';
import { joinDetails } from '../../domain/text/joinDetails';
import type { OpenedSnapshot } from '../../store/backup/snapshotActions';
import { useInstantFormatter } from '../backup/useInstantFormatter';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { ErrorBanner } from '../common/ErrorBanner';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { useOverlay } from '../common/overlay/useOverlay';
import { Screen } from '../common/Screen';
import { Section } from '../common/Section';
import { RecoveryHeading } from './RecoveryHeading';

interface Props {
  snapshot: OpenedSnapshot | null;
  snapshotErrorMessage: string | null;
  errorMessage: string | null;
  isBusy: boolean;
  onRetry(): void;
  onRestoreSnapshot(snapshot: OpenedSnapshot): void;
  onRestoreBackup(): void;
  onStartOver(): void;
}

export function RecoveryOptions({ snapshot, snapshotErrorMessage, ...props }: Props): ReactNode {
  const { confirm } = useOverlay();
  const formatInstant = useInstantFormatter();

  async function confirmSnapshot(source: OpenedSnapshot): Promise<void> {
    const answer = await confirm({
      title: 'Restore the automatic copy?',
      message: `It was saved ${formatInstant(source.createdAt)}. Changes made after that are not in it.`,
      confirmLabel: 'Restore',
    });
    if (answer === 'confirm') props.onRestoreSnapshot(source);
  }

  return (
    <Screen
      footer={
        <>
          <ErrorBanner message={props.errorMessage} />
          <Button label="Retry" isLoading={props.isBusy} onPress={props.onRetry} />
        </>
      }
    >
      <RecoveryHeading
        icon={TriangleAlert}
        tone="expiring"
        title="Your records could not be opened"
        message="Nothing has been changed or deleted. This is often temporary, so retry first."
      />
      {snapshotErrorMessage !== null && <Banner tone="expiring" message={snapshotErrorMessage} />}
      <Section title="If that does not help">
        <ListGroup>
          {snapshot && (
            <ListRow
              icon={History}
              iconTone="accent"
              title="Restore the automatic copy"
              subtitle={joinDetails(
                formatCount(countEntries(snapshot.records.credentials), 'credential'),
                formatInstant(snapshot.createdAt),
              )}
              onPress={() => confirmSnapshot(snapshot)}
            />
          )}
          <ListRow
            icon={ArchiveRestore}
            iconTone="accent"
            title="Restore from a backup"
            subtitle="Choose a file that Lanyard saved"
            onPress={props.onRestoreBackup}
          />
          <ListRow
            icon={RotateCcw}
            title="Start over"
            subtitle="Begin again with no records"
            isDestructive
            onPress={props.onStartOver}
          />
        </ListGroup>
      </Section>
    </Screen>
  );
}

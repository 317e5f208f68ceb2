import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import type { OpenedSnapshot } from '../../store/backup/snapshotActions';
import { RestoreSourceDetails } from '../backup/RestoreSourceDetails';
import { Button } from '../common/Button';
import { ErrorBanner } from '../common/ErrorBanner';
import { Screen } from '../common/Screen';
import { RecoveryHeading } from './RecoveryHeading';

interface Props {
  snapshot: OpenedSnapshot;
  errorMessage: string | null;
  onRestore(): void;
  onRestoreBackup(): void;
  onStartOver(): void;
}

/** The first screen on a device that received a snapshot without the store. */
export function SnapshotOffer(props: Props): ReactNode {
  return (
    <Screen
      footer={
        <>
          <ErrorBanner message={props.errorMessage} />
          <Button label="Restore my records" onPress={props.onRestore} />
          <Button
            variant="secondary"
            label="Restore from a backup"
            onPress={props.onRestoreBackup}
          />
          <Button variant="text" label="Start over" onPress={props.onStartOver} />
        </>
      }
    >
      <RecoveryHeading
        icon={History}
        tone="accent"
        title="Welcome back"
        message="Lanyard found a copy of your records on this device. Restore it to carry on where you left off."
      />
      <RestoreSourceDetails source={props.snapshot} />
    </Screen>
  );
}

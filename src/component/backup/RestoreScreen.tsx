import type { ReactNode } from 'react';
import { NavigationBar } from '../common/NavigationBar';
import { Screen } from '../common/Screen';
import { RestorePassphraseStep } from './RestorePassphraseStep';
import { RestorePreviewStep } from './RestorePreviewStep';
import { RestoreSourceStep } from './RestoreSourceStep';
import { TaskProgress } from './TaskProgress';
import { useCancellableTask } from './useCancellableTask';
import { useRestoreAction } from './useRestoreAction';
import { useRestoreSource } from './useRestoreSource';

interface Props {
  onBack(): void;
  onRestored?(): void;
  /** Offered before existing records are replaced. */
  onBackUp?(): void;
}

/** The recovery screen also renders this, outside the navigator. */
export function RestoreScreen({ onBack, onRestored, onBackUp }: Props): ReactNode {
  const task = useCancellableTask();
  const restore = useRestoreAction(task, onRestored);
  const { lockedBackup, source, chooseBackup, chooseSnapshot, unlockBackup, clearSource } =
    useRestoreSource(task);
  const header = <NavigationBar title="Restore" onBack={onBack} />;

  if (lockedBackup) {
    return (
      <RestorePassphraseStep
        header={header}
        task={task}
        fileName={lockedBackup.fileName}
        onUnlock={(passphrase) => unlockBackup(lockedBackup, passphrase)}
        onChooseAgain={clearSource}
      />
    );
  }
  if (task.progress) {
    return (
      <Screen header={header}>
        <TaskProgress task={task} />
      </Screen>
    );
  }
  if (source) {
    return (
      <RestorePreviewStep
        header={header}
        task={task}
        source={source}
        onRestore={() => restore(source)}
        onChooseAgain={clearSource}
        onBackUp={onBackUp}
      />
    );
  }
  return (
    <RestoreSourceStep
      header={header}
      task={task}
      onChooseBackup={chooseBackup}
      onChooseSnapshot={chooseSnapshot}
    />
  );
}

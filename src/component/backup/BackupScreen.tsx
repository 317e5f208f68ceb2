import { joiResolver } from '@hookform/resolvers/joi';
import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import { useMemo, useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { backupFormSchema, type BackupFormValues } from '../../domain/backup/passphraseSchemas';
import { isSummaryEmpty, summarizeRecords } from '../../domain/backup/recordSummary';
import { createBackup, type SavedBackup } from '../../store/backup/createBackup';
import { selectRecords } from '../../store/selectors';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ErrorBanner } from '../common/ErrorBanner';
import { NavigationBar } from '../common/NavigationBar';
import { Screen } from '../common/Screen';
import { Section } from '../common/Section';
import { useAppDispatch, useAppSelector } from '../hook/storeHooks';
import { BackupResult } from './BackupResult';
import { EncryptionFields } from './EncryptionFields';
import { RecordSummaryList } from './RecordSummaryList';
import { TaskProgress } from './TaskProgress';
import { useCancellableTask } from './useCancellableTask';

const FAILURE_MESSAGE = 'The backup could not be saved. Your records are unchanged. Try again.';

export function BackupScreen({ onBack }: { onBack(): void }): ReactNode {
  const dispatch = useAppDispatch();
  const records = useAppSelector(selectRecords);
  const summary = useMemo(() => summarizeRecords(records), [records]);
  const task = useCancellableTask();
  const [savedBackup, setSavedBackup] = useState<SavedBackup | null>(null);
  const form = useForm<BackupFormValues>({
    resolver: joiResolver(backupFormSchema),
    defaultValues: { isEncrypted: true, passphrase: '', confirmation: '' },
  });

  const submit = form.handleSubmit(({ isEncrypted, passphrase }) =>
    task.run(async (options) => {
      setSavedBackup(await dispatch(createBackup(isEncrypted ? passphrase : null, options)));
    }, FAILURE_MESSAGE),
  );

  const header = <NavigationBar title="Back up" onBack={onBack} />;
  if (savedBackup) {
    return (
      <Screen header={header} footer={<Button label="Done" onPress={onBack} />}>
        <BackupResult backup={savedBackup} />
      </Screen>
    );
  }
  if (task.progress) {
    return (
      <Screen header={header}>
        <TaskProgress task={task} />
      </Screen>
    );
  }
  if (isSummaryEmpty(summary)) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={HardDriveDownload}
          title="Nothing to back up yet"
          message="Once you have added a credential, you can save everything here as one file."
        >
          <Button label="Go back" onPress={onBack} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <>
          <ErrorBanner message={task.errorMessage} />
          <Button label="Save backup" isLoading={task.isRunning} onPress={submit} />
        </>
      }
    >
      <EncryptionFields form={form} onSubmit={submit} />
      <Section title="What goes in the backup">
        <RecordSummaryList summary={summary} />
      </Section>
    </Screen>
  );
}

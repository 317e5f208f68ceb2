import { joiResolver } from '@hookform/resolvers/joi';
import FileLock from 'lucide-react-native/icons/file-lock';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { unlockFormSchema } from '../../domain/backup/passphraseSchemas';
import { Button } from '../common/Button';
import { ErrorBanner } from '../common/ErrorBanner';
import { FormTextField } from '../common/FormTextField';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Screen } from '../common/Screen';
import { TaskProgress } from './TaskProgress';
import type { CancellableTask } from './useCancellableTask';
import { usePassphraseInput } from './usePassphraseInput';

interface Props {
  header: ReactNode;
  task: CancellableTask;
  fileName: string | null;
  onUnlock(passphrase: string): Promise<void>;
  onChooseAgain(): void;
}

export function RestorePassphraseStep(props: Props): ReactNode {
  const { header, task, fileName, onUnlock, onChooseAgain } = props;
  const inputProps = usePassphraseInput();
  const { control, handleSubmit } = useForm({
    resolver: joiResolver(unlockFormSchema),
    defaultValues: { passphrase: '' },
  });
  const submit = handleSubmit(({ passphrase }) => onUnlock(passphrase));

  // Progress is rendered here so that the form keeps a mistyped passphrase for correction.
  if (task.progress) {
    return (
      <Screen header={header}>
        <TaskProgress task={task} />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={<Button label="Open backup" isLoading={task.isRunning} onPress={submit} />}
    >
      <ListGroup>
        <ListRow icon={FileLock} title={fileName ?? 'Backup'} subtitle="Passphrase protected" />
      </ListGroup>
      <FormTextField
        {...inputProps}
        control={control}
        name="passphrase"
        label="Passphrase"
        autoFocus
        returnKeyType="done"
        onChangeText={task.clearError}
        onSubmitEditing={() => submit()}
      />
      <ErrorBanner message={task.errorMessage} />
      <Button variant="text" label="Choose another file" onPress={onChooseAgain} />
    </Screen>
  );
}

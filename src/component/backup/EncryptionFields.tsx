import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactNode } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import {
  MIN_PASSPHRASE_LENGTH,
  type BackupFormValues,
} from '../../domain/backup/passphraseSchemas';
import { Banner } from '../common/Banner';
import { FormTextField } from '../common/FormTextField';
import { ListGroup } from '../common/ListGroup';
import { SwitchRow } from '../common/SwitchRow';
import { Text } from '../common/Text';
import { usePassphraseInput } from './usePassphraseInput';

interface Props {
  form: UseFormReturn<BackupFormValues>;
  onSubmit(): void;
}

export function EncryptionFields({ form: { control, setFocus }, onSubmit }: Props): ReactNode {
  const { field: isEncrypted } = useController({ control, name: 'isEncrypted' });
  const { trailing, ...inputProps } = usePassphraseInput();
  return (
    <>
      <ListGroup>
        <SwitchRow
          icon={Lock}
          title="Protect with a passphrase"
          subtitle="AES-256 encryption"
          value={isEncrypted.value}
          onValueChange={isEncrypted.onChange}
        />
      </ListGroup>
      {isEncrypted.value ? (
        <>
          <FormTextField
            {...inputProps}
            control={control}
            name="passphrase"
            label="Passphrase"
            placeholder={`At least ${MIN_PASSPHRASE_LENGTH} characters`}
            trailing={trailing}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('confirmation')}
          />
          <FormTextField
            {...inputProps}
            control={control}
            name="confirmation"
            label="Passphrase again"
            returnKeyType="done"
            onSubmitEditing={onSubmit}
          />
          <Text variant="caption" tone="secondary">
            Write it down. Lanyard does not keep it, and the backup cannot be opened without it.
          </Text>
        </>
      ) : (
        <Banner
          tone="expiring"
          icon={LockOpen}
          title="Anyone with the file can read it"
          message="It includes your full numbers and all your evidence."
        />
      )}
    </>
  );
}

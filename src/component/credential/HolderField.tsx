import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { CredentialFormValues } from '../../domain/credential/credentialSchemas';
import { selectActiveHolders, selectHolder } from '../../store/selectors';
import { useOverlay } from '../common/overlay/useOverlay';
import { SelectField } from '../common/SelectField';
import { toHolderOption } from '../holder/holderOption';
import { useAppSelector } from '../hook/storeHooks';

/** The holder picker of the surrounding form. It is hidden when there is nothing to choose. */
export function HolderField(): ReactElement | null {
  const { field, fieldState } = useController<CredentialFormValues, 'holderId'>({
    name: 'holderId',
  });
  const { selectOption } = useOverlay();
  const holders = useAppSelector(selectActiveHolders);
  const selectedHolder = useAppSelector((state) => selectHolder(state, field.value));
  if (holders.every((holder) => holder === selectedHolder)) return null;

  async function chooseHolder(): Promise<void> {
    const options = holders.map(toHolderOption);
    const holderId = await selectOption({ title: 'Holder', options, selectedValue: field.value });
    if (holderId !== undefined) field.onChange(holderId);
  }

  return (
    <SelectField
      label="Holder"
      placeholder="Choose a holder"
      valueText={selectedHolder?.name ?? null}
      errorMessage={fieldState.error?.message}
      onPress={chooseHolder}
    />
  );
}

import { joiResolver } from '@hookform/resolvers/joi';
import { useState, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import type { CredentialRow } from '../../domain/credential/credentialRow';
import {
  credentialSchema,
  hasPeriodValues,
  toCredentialInput,
  type CredentialFormValues,
} from '../../domain/credential/credentialSchemas';
import { listIdentifiers, redactIdentifiers } from '../../domain/credential/identifierMasking';
import { createCredential, editCredential } from '../../store/credential/credentialActions';
import type { PendingEvidence } from '../../store/evidence/prepareEvidence';
import { selectActiveHolders, selectCredentialRow } from '../../store/selectors';
import { Button } from '../common/Button';
import { CategoryField } from '../common/CategoryField';
import { ErrorBanner } from '../common/ErrorBanner';
import { ListGroup } from '../common/ListGroup';
import { ModalPage } from '../common/ModalPage';
import { useToast } from '../common/toast/useToast';
import { useDiscardGuard } from '../common/useDiscardGuard';
import { PendingEvidenceRow } from '../evidence/PendingEvidenceRow';
import { useAppDispatch, useAppSelector } from '../hook/storeHooks';
import { useFormAction } from '../hook/useAction';
import { useIdentifierReveal } from '../hook/useIdentifierReveal';
import { useNotificationPermissionPrompt } from '../reminder/useNotificationPermissionPrompt';
import { HolderField } from './HolderField';
import { IssuerFields } from './IssuerFields';
import { MaskedTextField } from './MaskedTextField';
import { PeriodFields } from './PeriodFields';

const TERM_OPTIONS = [12, 24, 36];

interface Props {
  /** The credential to edit; absent for a new one. */
  credentialId?: string;
  /** The holder of a new credential. */
  holderId?: string;
  onSaved(credentialId: string): void;
  onClose(): void;
}

function getDefaultValues(row: CredentialRow | undefined, holderId = ''): CredentialFormValues {
  return {
    holderId: row?.holder.id ?? holderId,
    title: row?.credential.title ?? '',
    category: row?.credential.category ?? 'license',
    issuer: row?.credential.issuer ?? '',
    identifier: row?.credential.identifier ?? '',
    notes: row?.credential.notes ?? '',
    issueDate: row?.currentPeriod?.issueDate ?? null,
    expiryDate: row?.currentPeriod?.expiryDate ?? null,
    hasPeriod: row?.currentPeriod !== null,
  };
}

export function CredentialFormScreen({ credentialId, ...props }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const promptForPermission = useNotificationPermissionPrompt();
  const { runAction, isPending, errorMessage } = useFormAction();
  const reveal = useIdentifierReveal();
  const holders = useAppSelector(selectActiveHolders);
  const row = useAppSelector((state) =>
    credentialId === undefined ? undefined : selectCredentialRow(state, credentialId),
  );
  const soleHolderId = holders.length === 1 ? holders[0]?.id : undefined;
  const form = useForm<CredentialFormValues>({
    resolver: joiResolver(credentialSchema),
    defaultValues: getDefaultValues(row, props.holderId ?? soleHolderId),
  });
  const [evidence, setEvidence] = useState<PendingEvidence | null>(null);
  const allowLeave = useDiscardGuard(form.formState.isDirty || evidence !== null);
  const values = form.watch();

  const hiddenIdentifiers =
    row && !reveal.isRevealed ? listIdentifiers(row.credential, row.periods) : [];
  const redactText = (text: string): string => redactIdentifiers(text, hiddenIdentifiers);

  async function saveCredential(validValues: CredentialFormValues): Promise<void> {
    const input = toCredentialInput(validValues);
    if (credentialId !== undefined) await dispatch(editCredential(credentialId, input));
    const savedId = credentialId ?? (await dispatch(createCredential(input, evidence)));
    allowLeave();
    props.onSaved(savedId);
    showToast({ message: 'Credential saved' });
    if (validValues.expiryDate !== null) void promptForPermission();
  }

  return (
    <FormProvider {...form}>
      <ModalPage
        title={row ? 'Edit credential' : 'New credential'}
        onClose={props.onClose}
        footer={
          <>
            <ErrorBanner message={errorMessage} />
            <Button
              label="Save credential"
              isLoading={isPending}
              onPress={() => runAction(form.handleSubmit(saveCredential))}
            />
          </>
        }
      >
        <HolderField />
        <MaskedTextField
          control={form.control}
          name="title"
          label="Title"
          maskText={redactText}
          autoFocus={!row}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('issuer')}
        />
        <CategoryField
          value={values.category}
          onChange={(category) => form.setValue('category', category, { shouldDirty: true })}
        />
        <PeriodFields
          issueLabel="Issue date"
          expiryLabel="Expiry date"
          termOptions={TERM_OPTIONS}
          initialTermMonths={row?.currentPeriod ? null : (row?.requirement?.validityMonths ?? null)}
          noExpiry={{
            isSelected: values.expiryDate === null && hasPeriodValues(values),
            onSelect: () => form.setValue('hasPeriod', true, { shouldDirty: true }),
          }}
        />
        <IssuerFields
          reveal={reveal}
          redactText={redactText}
          onNext={() => form.setFocus('notes')}
        />
        {!row && (
          <ListGroup>
            <PendingEvidenceRow value={evidence} onChange={setEvidence} />
          </ListGroup>
        )}
        <MaskedTextField
          control={form.control}
          name="notes"
          label="Notes"
          isOptional
          multiline
          placeholder="Where to renew, who to call…"
          maskText={redactText}
        />
      </ModalPage>
    </FormProvider>
  );
}

import { joiResolver } from '@hookform/resolvers/joi';
import Hash from 'lucide-react-native/icons/hash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import type { CredentialRow } from '../../domain/credential/credentialRow';
import {
  renewalSchema,
  toRenewalInput,
  type RenewalFormValues,
} from '../../domain/credential/credentialSchemas';
import { listIdentifiers, redactIdentifiers } from '../../domain/credential/identifierMasking';
import { getTermMonths, suggestRenewalDates } from '../../domain/credential/periodRules';
import { formatDate } from '../../domain/date/formatDate';
import { recordRenewal, undoLastRenewal } from '../../store/credential/credentialActions';
import type { PendingEvidence } from '../../store/evidence/prepareEvidence';
import { selectCredentialRow, selectCurrentDate } from '../../store/selectors';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { ErrorBanner } from '../common/ErrorBanner';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { useToast } from '../common/toast/useToast';
import { useDiscardGuard } from '../common/useDiscardGuard';
import { PendingEvidenceRow } from '../evidence/PendingEvidenceRow';
import { useAppDispatch, useAppSelector } from '../hook/storeHooks';
import { useFormAction, useToastAction } from '../hook/useAction';
import { useIdentifierReveal } from '../hook/useIdentifierReveal';
import { NextReminderRow } from '../reminder/NextReminderRow';
import { useNotificationPermissionPrompt } from '../reminder/useNotificationPermissionPrompt';
import { IssuerFields } from './IssuerFields';
import { PeriodFields } from './PeriodFields';

const TERM_OPTIONS = [12, 24, 36, 60];
const NO_DATES = { issueDate: null, expiryDate: null };

interface Props {
  credentialId: string;
  onClose(): void;
}

function RenewalForm({ row, credentialId, onClose }: Props & { row: CredentialRow }): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const runToastAction = useToastAction();
  const promptForPermission = useNotificationPermissionPrompt();
  const { runAction, isPending, errorMessage } = useFormAction();
  const reveal = useIdentifierReveal();
  const currentDate = useAppSelector(selectCurrentDate);
  const [evidence, setEvidence] = useState<PendingEvidence | null>(null);
  const [areIssuerFieldsShown, setAreIssuerFieldsShown] = useState(false);
  const [previousDates] = useState(row.currentPeriod ?? NO_DATES);
  const validityMonths = row.requirement?.validityMonths ?? null;
  const suggestedDates = suggestRenewalDates(previousDates, validityMonths, currentDate);
  const form = useForm<RenewalFormValues>({
    resolver: joiResolver(renewalSchema),
    defaultValues: {
      ...suggestedDates,
      issuer: row.credential.issuer ?? '',
      identifier: row.credential.identifier ?? '',
    },
  });
  const allowLeave = useDiscardGuard(form.formState.isDirty || evidence !== null);
  const expiryDate = form.watch('expiryDate');
  const hiddenIdentifiers = reveal.isRevealed ? [] : listIdentifiers(row.credential, row.periods);

  async function saveRenewal(values: RenewalFormValues): Promise<void> {
    await dispatch(recordRenewal(credentialId, toRenewalInput(values), evidence));
    allowLeave();
    onClose();
    const undoRenewal = (): Promise<void> => dispatch(undoLastRenewal(credentialId));
    showToast({
      message: 'Renewal recorded',
      action: { label: 'Undo', onPress: () => runToastAction(undoRenewal) },
    });
    void promptForPermission();
  }

  return (
    <FormProvider {...form}>
      <Sheet
        title="Record renewal"
        subtitle="The current dates stay in the history."
        onClose={onClose}
        footer={
          <>
            <ErrorBanner message={errorMessage} />
            <Button
              label="Save renewal"
              isLoading={isPending}
              onPress={() => runAction(form.handleSubmit(saveRenewal))}
            />
          </>
        }
      >
        <PeriodFields
          issueLabel="New issue date"
          expiryLabel="New expiry date"
          termOptions={TERM_OPTIONS}
          initialTermMonths={getTermMonths(suggestedDates)}
        />
        {expiryDate && previousDates.expiryDate && expiryDate < previousDates.expiryDate && (
          <Banner
            tone="expiring"
            icon={TriangleAlert}
            title="This ends earlier than the current period"
            message={`The current expiry date is ${formatDate(previousDates.expiryDate)}. Check the new one before you save.`}
          />
        )}
        {areIssuerFieldsShown && (
          <IssuerFields
            reveal={reveal}
            redactText={(text) => redactIdentifiers(text, hiddenIdentifiers)}
          />
        )}
        <ListGroup>
          <PendingEvidenceRow row={row} value={evidence} onChange={setEvidence} />
          {!areIssuerFieldsShown && (
            <ListRow
              icon={Hash}
              title="New issuer or number"
              subtitle="Optional · the old ones are kept"
              onPress={() => setAreIssuerFieldsShown(true)}
            />
          )}
          <NextReminderRow credentialId={credentialId} expiryDate={expiryDate} />
        </ListGroup>
      </Sheet>
    </FormProvider>
  );
}

export function RenewalSheet(props: Props): ReactElement | null {
  const row = useAppSelector((state) => selectCredentialRow(state, props.credentialId));
  return row ? <RenewalForm row={row} {...props} /> : null;
}

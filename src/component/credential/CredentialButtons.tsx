import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import type { CredentialRow } from '../../domain/credential/credentialRow';
import { archiveCredential } from '../../store/credential/credentialActions';
import { archiveHolder } from '../../store/holder/holderActions';
import { ArchivedBanner } from '../common/ArchivedBanner';
import { Button } from '../common/Button';
import { ButtonRow, buttonRowStyles } from '../common/ButtonRow';
import { useArchiveAction } from '../hook/useArchiveAction';

interface Props {
  row: CredentialRow;
  onEdit(): void;
  onRenew(): void;
  onOpenPlanner(): void;
}

/** The main action for the credential's situation: unarchive, fill in or renew. */
export function CredentialButtons({ row, onEdit, onRenew, onOpenPlanner }: Props): ReactElement {
  const { credential, holder, currentPeriod } = row;
  const setArchived = useArchiveAction(holder.archived ? 'Holder' : 'Credential', (archived) =>
    holder.archived
      ? archiveHolder(holder.id, archived)
      : archiveCredential(credential.id, archived),
  );

  if (row.isArchived) {
    const subject = holder.archived ? holder.name : 'This credential';
    return <ArchivedBanner subject={subject} onUnarchive={() => setArchived(false)} />;
  }
  if (currentPeriod === null) return <Button icon={Plus} label="Add details" onPress={onEdit} />;
  const hasExpiry = currentPeriod.expiryDate !== null;
  return (
    <ButtonRow>
      <Button
        variant={hasExpiry ? 'primary' : 'secondary'}
        icon={RefreshCw}
        label="Record renewal"
        onPress={onRenew}
        style={buttonRowStyles.main}
      />
      {hasExpiry && (
        <Button
          variant="secondary"
          icon={ListChecks}
          label="Planner"
          onPress={onOpenPlanner}
          style={buttonRowStyles.other}
        />
      )}
    </ButtonRow>
  );
}

import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import type { CredentialRow } from '../../domain/credential/credentialRow';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';

function describeInactiveState(row: CredentialRow): { title: string; subtitle: string } {
  if (row.isArchived) {
    const subject = row.holder.archived ? 'its holder' : 'it';
    return { title: 'Paused while archived', subtitle: `Unarchive ${subject} to get reminders.` };
  }
  return row.currentPeriod
    ? { title: 'No reminders needed', subtitle: 'This credential does not expire.' }
    : { title: 'No reminders yet', subtitle: 'They start when you add an expiry date.' };
}

/** Says why a credential has no reminders. */
export function InactiveReminderRow({ row }: { row: CredentialRow }): ReactElement {
  return (
    <ListGroup>
      <ListRow icon={BellOff} {...describeInactiveState(row)} />
    </ListGroup>
  );
}

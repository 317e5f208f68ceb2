import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import type { CredentialRow } from '../../domain/credential/credentialRow';
import { formatDate } from '../../domain/date/formatDate';
import { toLocalMinute } from '../../domain/date/localTime';
import type { CalendarDate } from '../../domain/date/types';
import { formatOffset } from '../../domain/reminder/describeReminder';
import { buildReminderOverview } from '../../domain/reminder/reminderOverview';
import { selectCredentialRow } from '../../store/selectors';
import { ListRow } from '../common/ListRow';
import { useAppSelector } from '../hook/storeHooks';
import { useReminderContext } from './useReminderContext';

interface Props {
  credentialId: string;
  /** The expiry date in the form, which is not saved yet. */
  expiryDate: CalendarDate | null;
}

function explainMissingReminder(
  { isArchived, credential }: CredentialRow,
  expiryDate: CalendarDate | null,
  isPro: boolean,
): string {
  if (isArchived) return 'Reminders are paused while it is archived';
  if (expiryDate === null) return 'Reminders need an expiry date';
  if (isPro && credential.reminderSchedule.enabledOffsets.length === 0) {
    return 'All reminders are off';
  }
  return 'Its reminder dates have passed';
}

export function NextReminderRow({ credentialId, expiryDate }: Props): ReactElement | null {
  const context = useReminderContext();
  const row = useAppSelector((state) => selectCredentialRow(state, credentialId));
  const changedAtMinute = useAppSelector(({ time }) =>
    toLocalMinute(time.now, () => time.utcOffsetMinutes),
  );
  if (!row) return null;

  const schedule = { ...row.credential.reminderSchedule, changedAtMinute };
  const reminder =
    expiryDate === null || row.isArchived
      ? undefined
      : buildReminderOverview(schedule, expiryDate, context).nextReminder;
  if (!reminder) {
    const subtitle = explainMissingReminder(row, expiryDate, context.isPro);
    return <ListRow icon={BellOff} title="No reminder" subtitle={subtitle} />;
  }
  return (
    <ListRow
      icon={Bell}
      title={`Next reminder ${formatDate(reminder.date)}`}
      subtitle={`${formatOffset(reminder.offsetDays)} before it expires`}
    />
  );
}

import type { ReactElement } from 'react';
import { getRedactedTitle } from '../../domain/credential/identifierMasking';
import { formatDate } from '../../domain/date/formatDate';
import { joinDetails } from '../../domain/text/joinDetails';
import { selectCredentialRow } from '../../store/selectors';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { useAppSelector } from '../hook/storeHooks';
import { InactiveReminderRow } from './InactiveReminderRow';
import { NotificationBanners } from './NotificationBanners';
import { ReminderOffsetList } from './ReminderOffsetList';
import { ReminderTimeGroup } from './ReminderTimeGroup';
import { useReminderOverview } from './useReminderOverview';

interface Props {
  credentialId: string;
  onClose(): void;
}

/** Each change is saved at once. */
export function ReminderScheduleSheet({ credentialId, onClose }: Props): ReactElement {
  const row = useAppSelector((state) => selectCredentialRow(state, credentialId));
  const overview = useReminderOverview(row);
  const subtitle = row
    ? joinDetails(
        getRedactedTitle(row.credential, row.periods),
        overview && formatDate(overview.expiryDate),
      )
    : 'This credential no longer exists.';

  return (
    <Sheet
      title="Reminders"
      subtitle={subtitle}
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      {row && !overview && <InactiveReminderRow row={row} />}
      {row && overview && (
        <>
          <NotificationBanners />
          <ReminderOffsetList credentialId={credentialId} overview={overview} />
          <ReminderTimeGroup credential={row.credential} />
        </>
      )}
    </Sheet>
  );
}

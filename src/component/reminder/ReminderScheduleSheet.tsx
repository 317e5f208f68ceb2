import type { ReactElement } from 'react';
import { formatDate } from '../../domain/date/formatDate';
import { selectCredentialRow } from '../../store/selectors';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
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

  return (
    <Sheet
      title="Reminders"
      subtitle={overview ? `Before its expiry on ${formatDate(overview.expiryDate)}` : undefined}
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      {!row && <Text tone="secondary">This credential no longer exists.</Text>}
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

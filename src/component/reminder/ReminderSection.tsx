import type { ReactElement } from 'react';
import { formatTime } from '../../domain/date/formatDate';
import { selectIsPermissionMissing } from '../../store/reminder/reminderSelectors';
import { selectCredentialRow } from '../../store/selectors';
import { Section } from '../common/Section';
import { useAppSelector } from '../hook/storeHooks';
import { InactiveReminderRow } from './InactiveReminderRow';
import { NotificationBanners } from './NotificationBanners';
import { ReminderNote } from './ReminderNote';
import { ReminderOffsetList } from './ReminderOffsetList';
import { ReminderSteps } from './ReminderSteps';
import { useReminderOverview } from './useReminderOverview';

interface Props {
  credentialId: string;
  /** `summary` is read-only. `list` edits the offsets in place, beside the dashboard's banner. */
  variant: 'summary' | 'list';
  onEdit(): void;
}

export function ReminderSection({ credentialId, variant, onEdit }: Props): ReactElement | null {
  const row = useAppSelector((state) => selectCredentialRow(state, credentialId));
  const overview = useReminderOverview(row);
  const isPermissionMissing = useAppSelector(selectIsPermissionMissing);
  if (!row) return null;
  if (!overview) {
    return (
      <Section title="Reminders">
        <InactiveReminderRow row={row} />
      </Section>
    );
  }

  const time = formatTime(overview.time);
  if (variant === 'list') {
    return (
      <Section
        title="Reminders"
        actionLabel={time}
        actionAccessibilityLabel={`Edit reminders, ${time}`}
        onAction={onEdit}
      >
        <ReminderOffsetList credentialId={credentialId} overview={overview} />
      </Section>
    );
  }
  return (
    <Section
      title={`${overview.isPro ? 'Reminders' : 'Reminder'} at ${time}`}
      actionLabel="Edit"
      actionAccessibilityLabel="Edit reminders"
      onAction={onEdit}
    >
      <ReminderSteps overview={overview} />
      <ReminderNote overview={overview} />
      {isPermissionMissing && overview.nextReminder && <NotificationBanners />}
    </Section>
  );
}

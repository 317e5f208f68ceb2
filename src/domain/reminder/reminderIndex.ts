import { toEpochDay } from '../date/calendarDate';
import type { CalendarDate, LocalMinute } from '../date/types';
import { getCurrentPeriod } from '../record/accessors';
import { getShard, listEntries } from '../record/shardedCollection';
import type { Credential, Records } from '../record/types';
import { getFireMinute, listActiveOffsets, type ReminderContext } from './reminderRules';

export interface ExpiringCredential {
  credential: Credential;
  expiryDate: CalendarDate;
  expiryDay: number;
}

type ReminderIndex = Map<LocalMinute, ExpiringCredential[]>;

/** Lists the credentials that have an expiry date, unless they or their holders are archived. */
export function listExpiringCredentials(records: Records): ExpiringCredential[] {
  const archivedHolders = listEntries(records.holders).filter((holder) => holder.archived);
  const archivedHolderIds = new Set(archivedHolders.map((holder) => holder.id));
  const expiringCredentials: ExpiringCredential[] = [];
  records.credentials.forEach((credentialShard, shardIndex) => {
    const periodShard = getShard(records.periods, shardIndex);
    Object.values(credentialShard).forEach((credential) => {
      const periods = periodShard[credential.id];
      const expiryDate = periods && getCurrentPeriod(periods)?.expiryDate;
      if (!expiryDate || credential.archived || archivedHolderIds.has(credential.holderId)) return;
      expiringCredentials.push({ credential, expiryDate, expiryDay: toEpochDay(expiryDate) });
    });
  });
  return expiringCredentials;
}

/** Groups the credentials by the wall-clock time of each active reminder, past ones included. */
export function buildReminderIndex(records: Records, context: ReminderContext): ReminderIndex {
  const index: ReminderIndex = new Map();
  listExpiringCredentials(records).forEach((entry) => {
    const schedule = entry.credential.reminderSchedule;
    listActiveOffsets(schedule, entry.expiryDay, context).forEach((offset) => {
      const fireMinute = getFireMinute(schedule, entry.expiryDay - offset, context);
      const entries = index.get(fireMinute);
      if (entries) entries.push(entry);
      else index.set(fireMinute, [entry]);
    });
  });
  return index;
}

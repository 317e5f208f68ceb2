import type { CredentialRow } from '../../domain/credential/credentialRow';
import {
  buildReminderOverview,
  type ReminderOverview,
} from '../../domain/reminder/reminderOverview';
import { useReminderContext } from './useReminderContext';

/** Returns null when the credential is deleted, archived or has no expiry date. */
export function useReminderOverview(row: CredentialRow | undefined): ReminderOverview | null {
  const context = useReminderContext();
  const expiryDate = row?.currentPeriod?.expiryDate;
  if (!expiryDate || row.isArchived) return null;
  return buildReminderOverview(row.credential.reminderSchedule, expiryDate, context);
}

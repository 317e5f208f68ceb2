import { listIdentifiers, redactIdentifiers } from '../credential/identifierMasking';
import { formatDate } from '../date/formatDate';
import { getPeriods, requireHolder } from '../record/accessors';
import type { Records } from '../record/types';
import { formatCount } from '../text/formatCount';
import { joinDetails } from '../text/joinDetails';
import type { ExpiringCredential } from './reminderIndex';
import type { LocalNotification } from './types';

type NotificationContent = Pick<LocalNotification, 'title' | 'body' | 'credentialId'>;

export const OPEN_APP_CONTENT: NotificationContent = {
  title: 'Open Lanyard to keep your reminders',
  body: 'More credentials expire soon. Opening the app schedules their reminders.',
  credentialId: null,
};

function selectEarlier(left: ExpiringCredential, right: ExpiringCredential): ExpiringCredential {
  if (left.expiryDay !== right.expiryDay) return left.expiryDay < right.expiryDay ? left : right;
  return left.credential.id < right.credential.id ? left : right;
}

/** `entries` is not empty and may repeat a credential. `deliveryDay` is an epoch day. */
export function describeCredentials(
  records: Records,
  entries: readonly ExpiringCredential[],
  deliveryDay: number,
): NotificationContent {
  const { credential, expiryDate, expiryDay } = entries.reduce(selectEarlier);
  const identifiers = listIdentifiers(credential, getPeriods(records, credential.id));
  const title = redactIdentifiers(credential.title, identifiers);
  const holder = requireHolder(records, credential.holderId);
  const holderName = redactIdentifiers(holder.name, identifiers);
  const date = formatDate(expiryDate);
  const isExpired = expiryDay < deliveryDay;

  const credentialCount = new Set(entries).size;
  if (credentialCount === 1) {
    const body = joinDetails(`${isExpired ? 'Expired' : 'Expires'} ${date}`, holderName);
    return { title, body, credentialId: credential.id };
  }
  const subject = formatCount(credentialCount, 'credential');
  return {
    title: `${subject} ${isExpired ? 'need attention' : 'expire soon'}`,
    body: `The first ${isExpired ? 'expired' : 'expires'} ${date}: ${joinDetails(title, holderName)}`,
    credentialId: null,
  };
}

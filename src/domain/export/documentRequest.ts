import type { CredentialRow } from '../credential/credentialRow';
import { CREDENTIAL_STATES } from '../credential/credentialState';
import { STATE_LABELS } from '../credential/labels';
import { formatDate } from '../date/formatDate';
import type { CalendarDate } from '../date/types';
import type { Holder } from '../record/types';
import { createExportRedactor } from './exportRedactor';

function describeNeed(row: CredentialRow, currentDate: CalendarDate): string {
  if (row.currentPeriod === null) return 'not on file';
  const { expiryDate } = row.currentPeriod;
  const isExpired = expiryDate !== null && expiryDate < currentDate;
  if (expiryDate === null || (row.state === 'missing' && !isExpired)) return 'copy needed';
  return `${isExpired ? 'expired' : 'expires'} ${formatDate(expiryDate)}`;
}

/** Lists the expired, missing and expiring credentials of `holder`, or returns null for none. */
export function buildDocumentRequest(
  holder: Holder,
  allRows: readonly CredentialRow[],
  currentDate: CalendarDate,
): string | null {
  const redact = createExportRedactor(allRows);
  const rows = allRows.filter((row) => row.holder.id === holder.id && !row.credential.archived);
  const sections = CREDENTIAL_STATES.filter((state) => state !== 'ready').flatMap((state) => {
    const lines = rows
      .filter((row) => row.state === state)
      .map(
        (row) => `- ${redact(row.credential.title, holder.id)} (${describeNeed(row, currentDate)})`,
      );
    return lines.length === 0 ? [] : [[STATE_LABELS[state], ...lines].join('\n')];
  });
  if (sections.length === 0) return null;
  return [
    `Hi ${redact(holder.name, holder.id)},`,
    'Please send a current copy of the following.',
    ...sections,
    'Thank you.',
  ].join('\n\n');
}

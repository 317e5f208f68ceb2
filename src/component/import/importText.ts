import {
  getRedactedTitle,
  maskIdentifier,
  redactIdentifiers,
} from '../../domain/credential/identifierMasking';
import { formatDate } from '../../domain/date/formatDate';
import { isDateText } from '../../domain/import/parseDateText';
import type { PlannedRow } from '../../domain/import/planImport';
import type { StoredCredential } from '../../domain/import/storedCredential';
import type { ColumnRole, ImportRow, Validity } from '../../domain/import/types';
import { getCurrentPeriod } from '../../domain/record/accessors';
import { formatCount } from '../../domain/text/formatCount';
import { joinDetails } from '../../domain/text/joinDetails';

const MAX_SAMPLE_LENGTH = 30;
const SHOWN_SAMPLE_COUNT = 3;

export const COLUMN_ROLE_LABELS: Record<ColumnRole, string> = {
  holder: 'Holder',
  title: 'Title',
  expiryDate: 'Expiry date',
  issueDate: 'Issue date',
  identifier: 'Number',
  issuer: 'Issuer',
  credential: 'Credential',
  ignored: 'Don’t import',
  firstName: 'First name',
  lastName: 'Last name',
  roleLabel: 'Role',
  category: 'Category',
  validityMonths: 'Valid for',
  state: 'Status',
  notes: 'Notes',
};

/** Masks each word that could be a number, since the column's role may not be known yet. */
function maskSample(cell: string): string {
  const text = isDateText(cell)
    ? cell
    : cell.replace(/[\w-]+/g, (word) => (/\d{3}/.test(word) ? maskIdentifier(word) : word));
  return text.length > MAX_SAMPLE_LENGTH ? `${text.slice(0, MAX_SAMPLE_LENGTH)}…` : text;
}

export function describeCells(cells: readonly string[], role?: ColumnRole): string {
  const shownCells = [...new Set(cells)].slice(0, SHOWN_SAMPLE_COUNT);
  return joinDetails(...shownCells.map(role === 'identifier' ? maskIdentifier : maskSample));
}

export function describeValidity(validity: Validity): string {
  if (typeof validity === 'number') return formatCount(validity, 'month');
  return validity === 'noExpiry' ? 'Does not expire' : 'Not known yet';
}

export function getRowTitle({ title, identifier }: ImportRow): string {
  return identifier === null ? title : redactIdentifiers(title, [identifier]);
}

function describeExpiry(isPlaceholder: boolean, expiryDate: string | null): string {
  if (expiryDate !== null) return `Expires ${formatDate(expiryDate)}`;
  return isPlaceholder ? 'Missing' : 'No expiry';
}

export function describeStoredCredential({ credential, periods }: StoredCredential): string {
  const period = getCurrentPeriod(periods);
  return joinDetails(
    credential.issuer,
    credential.identifier !== null && maskIdentifier(credential.identifier),
    describeExpiry(period === null, period?.expiryDate ?? null),
  );
}

export function describeRowDetails(row: ImportRow): string {
  const number = row.identifier === null ? null : maskIdentifier(row.identifier);
  const expiry = describeExpiry(row.isPlaceholder, row.dates.expiryDate);
  return `${joinDetails(row.holderName, row.issuer)}\n${joinDetails(number, expiry)}`;
}

/** Adds what the row was matched with, so that a wrong match can be seen before the import. */
export function describePlannedRow({ row, group, outcome }: PlannedRow): string {
  const details = describeRowDetails(row);
  const { target } = group;
  if (target === null) return details;
  const isSameTitle = target.titleKey === row.titleKey;
  if (outcome === 'unchanged' && isSameTitle) return details;
  const storedTitle = !isSameTitle && getRedactedTitle(target.credential, target.periods);
  return `${details}\nIn Lanyard: ${joinDetails(storedTitle, describeStoredCredential(target))}`;
}

import type { CredentialRow } from '../credential/credentialRow';
import type { CredentialState } from '../credential/credentialState';
import type { Category } from '../record/types';
import { cacheByText } from '../text/cacheByText';
import { normalizeText } from '../text/normalizeText';
import type { DateRange } from './timeline';

export interface QueueFilter {
  query: string;
  state: CredentialState | null;
  holderId: string | null;
  category: Category | null;
  expiryRange: DateRange | null;
  /** True lists only archived rows, false only active ones. */
  isArchived: boolean;
}

export const NO_FILTER: QueueFilter = {
  query: '',
  state: null,
  holderId: null,
  category: null,
  expiryRange: null,
  isArchived: false,
};

function isInRange(row: CredentialRow, range: DateRange): boolean {
  const expiryDate = row.currentPeriod?.expiryDate;
  return !!expiryDate && expiryDate >= range.startDate && expiryDate <= range.endDate;
}

function filterByTerm(rows: readonly CredentialRow[], term: string): CredentialRow[] {
  // Issuers and notes repeat, so each distinct text is normalized once.
  const containsTerm = cacheByText((text) => normalizeText(text).includes(term));
  return rows.filter(
    ({ titleKey, holderKey, credential: { issuer, notes } }) =>
      titleKey.includes(term) ||
      holderKey.includes(term) ||
      (issuer !== null && containsTerm(issuer)) ||
      (notes !== null && containsTerm(notes)),
  );
}

/** Each word of `filter.query` must occur in the title, holder name, issuer or notes. */
export function filterRows(
  rows: readonly CredentialRow[],
  filter: QueueFilter,
): readonly CredentialRow[] {
  const { state, holderId, category, expiryRange, isArchived } = filter;
  const matchingRows = rows.filter(
    (row) =>
      row.isArchived === isArchived &&
      (state === null || row.state === state) &&
      (holderId === null || row.holder.id === holderId) &&
      (category === null || row.credential.category === category) &&
      (expiryRange === null || isInRange(row, expiryRange)),
  );
  const terms = normalizeText(filter.query).split(' ').filter(Boolean);
  return terms.reduce(filterByTerm, matchingRows);
}

import type { CredentialRow } from '../credential/credentialRow';
import { getRedactedTitle } from '../credential/identifierMasking';
import type { Category } from '../record/types';
import { compareKeys, normalizeText } from '../text/normalizeText';
import { MAX_REQUIREMENT_COUNT } from './templateSchemas';

export interface CommonTitle {
  key: string;
  /** Redacted. */
  title: string;
  category: Category;
  credentialCount: number;
}

/** Uses the redacted title, so that the title of a group never shows an identifier. */
export function getTitleKey(row: CredentialRow): string {
  const title = getRedactedTitle(row.credential, row.periods);
  return title === row.credential.title ? row.titleKey : normalizeText(title);
}

/** The titles of the active `rows`, most frequent first, and no more than a template can hold. */
export function listCommonTitles(rows: readonly CredentialRow[]): CommonTitle[] {
  const groups = new Map<string, { key: string; firstRow: CredentialRow; count: number }>();
  for (const row of rows) {
    if (row.isArchived) continue;
    const key = getTitleKey(row);
    const group = groups.get(key);
    if (group) group.count += 1;
    else groups.set(key, { key, firstRow: row, count: 1 });
  }
  return [...groups.values()]
    .sort((left, right) => right.count - left.count || compareKeys(left.key, right.key))
    .slice(0, MAX_REQUIREMENT_COUNT)
    .map(({ key, firstRow, count }) => ({
      key,
      title: getRedactedTitle(firstRow.credential, firstRow.periods),
      category: firstRow.credential.category,
      credentialCount: count,
    }));
}

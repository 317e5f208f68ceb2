import { maskIdentifier } from '../credential/identifierMasking';
import type { RowGroup } from './groupRows';
import {
  getRowExpiryKey,
  listNumberKeys,
  PLACEHOLDER_EXPIRY_KEY,
  toNumberKey,
  type StoredCredential,
} from './storedCredential';

/** Bounds the work per row when one holder has thousands of credentials with one title. */
const MAX_TITLE_CANDIDATE_COUNT = 50;
const ANY_NUMBER = '*';

type Index = Map<string, StoredCredential[]>;

function addToIndex(index: Index, key: string, stored: StoredCredential): void {
  const entries = index.get(key);
  if (entries) entries.push(stored);
  else index.set(key, [stored]);
}

function listCandidates(index: Index, key: string): StoredCredential[] {
  return index.get(key)?.slice(-MAX_TITLE_CANDIDATE_COUNT) ?? [];
}

function getMask({ credential }: StoredCredential): string {
  return credential.identifier === null ? '' : maskIdentifier(credential.identifier);
}

/** Removes and returns the last entry under `key` that no group has claimed. */
function takeUnclaimed(
  index: Index,
  key: string,
  claimed: ReadonlySet<StoredCredential>,
): StoredCredential | null {
  const entries = index.get(key);
  let stored = entries?.pop();
  while (stored && claimed.has(stored)) stored = entries?.pop();
  return stored ?? null;
}

/** One rule of matching. It indexes `credentials` and returns the lookup. */
type MatchingRule = (
  credentials: readonly StoredCredential[],
  claimed: ReadonlySet<StoredCredential>,
) => (group: RowGroup) => StoredCredential | null;

/** A shortcut for `matchNumberAndTitle`, which spares most rows the cost of normalizing. */
const matchVerbatimNumberAndTitle: MatchingRule = (credentials) => {
  const index = new Map<string | null, StoredCredential>();
  credentials.forEach((stored) => index.set(stored.credential.identifier, stored));
  return ({ latestRow: { identifier, holderKey, titleKey } }) => {
    const stored = identifier === null ? undefined : index.get(identifier);
    return stored?.holderKey === holderKey && stored.titleKey === titleKey ? stored : null;
  };
};

/** Matches a claimed credential too: a file can list its current and earlier numbers. */
const matchNumberAndTitle: MatchingRule = (credentials) => {
  const index = new Map<string, StoredCredential>();
  credentials.forEach((stored) =>
    listNumberKeys(stored).forEach((numberKey, position) => {
      const key = `${stored.holderKey}\n${stored.titleKey}\n${numberKey}`;
      if (position === 0 || !index.has(key)) index.set(key, stored);
    }),
  );
  return ({ latestRow: { identifier, holderKey, titleKey } }) =>
    identifier === null
      ? null
      : (index.get(`${holderKey}\n${titleKey}\n${toNumberKey(identifier)}`) ?? null);
};

/** Leaves a row to the unfilled requirement of its title, because one policy can cover several. */
const matchNumber: MatchingRule = (credentials, claimed) => {
  const index: Index = new Map();
  const placeholderKeys = new Set<string>();
  credentials.forEach((stored) => {
    const { credential, holderKey, titleKey, expiryKey, isArchived } = stored;
    listNumberKeys(stored).forEach((key) => addToIndex(index, `${holderKey}\n${key}`, stored));
    const isUnfilled = credential.requirementKey !== null && expiryKey === PLACEHOLDER_EXPIRY_KEY;
    if (isUnfilled && !isArchived) placeholderKeys.add(`${holderKey}\n${titleKey}`);
  });
  return ({ latestRow: { identifier, holderKey, titleKey } }) =>
    identifier === null || placeholderKeys.has(`${holderKey}\n${titleKey}`)
      ? null
      : takeUnclaimed(index, `${holderKey}\n${toNumberKey(identifier)}`, claimed);
};

/** Recognizes a row without a number by its expiry, among several credentials of its title. */
const matchTitleAndExpiry: MatchingRule = (credentials, claimed) => {
  const index: Index = new Map();
  credentials.forEach((stored) => {
    if (claimed.has(stored)) return;
    const key = `${stored.holderKey}\n${stored.titleKey}\n${stored.expiryKey}`;
    const mask = getMask(stored);
    addToIndex(index, `${key}\n${mask}`, stored);
    if (mask !== '') addToIndex(index, `${key}\n${ANY_NUMBER}`, stored);
  });
  return ({ latestRow: row }) => {
    if (row.identifier !== null) return null;
    const key = `${row.holderKey}\n${row.titleKey}\n${getRowExpiryKey(row)}`;
    const masks = row.maskedIdentifier === null ? ['', ANY_NUMBER] : [row.maskedIdentifier, ''];
    const entries = masks.flatMap((mask) => listCandidates(index, `${key}\n${mask}`).reverse());
    const sameIssuer = entries.filter(({ issuerKey }) => issuerKey === row.issuerKey);
    const candidates =
      row.issuer === null && !row.isPlaceholder ? sameIssuer.concat(entries) : sameIssuer;
    // Rows that differ only by a masked number, which is never stored, can share a credential.
    return candidates.find((stored) => !claimed.has(stored)) ?? candidates[0] ?? null;
  };
};

/** False when a number or an issuer shows that the two are different credentials. */
function isCompatible({ latestRow: row }: RowGroup, stored: StoredCredential): boolean {
  if (row.issuerKey !== '' && stored.issuerKey !== '' && row.issuerKey !== stored.issuerKey) {
    return false;
  }
  if (stored.credential.identifier === null) return true;
  return row.identifier === null && (row.maskedIdentifier ?? getMask(stored)) === getMask(stored);
}

/** Returns null where several credentials fit, because renewing the wrong one would hide it. */
function selectByTitle(group: RowGroup, candidates: StoredCredential[]): StoredCredential | null {
  const compatible = candidates.filter((stored) => isCompatible(group, stored));
  const active = compatible.filter((stored) => !stored.isArchived);
  const rowExpiryKey = getRowExpiryKey(group.latestRow);
  const isUnambiguous =
    active.length <= 1 || active.every(({ expiryKey }) => expiryKey > rowExpiryKey);
  return (
    active.find((stored) => stored.expiryKey === rowExpiryKey) ??
    active.find((stored) => stored.expiryKey === PLACEHOLDER_EXPIRY_KEY) ??
    (isUnambiguous ? (active[0] ?? compatible[0]) : null) ??
    null
  );
}

/** True when `stored` has a later expiry than the row, or the row gives no more than a title. */
function isBehind({ latestRow: row }: RowGroup, stored: StoredCredential): boolean {
  const isBlank = row.isPlaceholder && row.identifier === null && row.issuer === null;
  return isBlank || stored.expiryKey > getRowExpiryKey(row);
}

/** Placeholders go last, which keeps them among the candidates of a long list. */
function indexUnclaimedByTitle(
  credentials: readonly StoredCredential[],
  claimed: ReadonlySet<StoredCredential>,
): Index {
  const index: Index = new Map();
  const unclaimed = credentials.filter((stored) => !claimed.has(stored));
  [
    ...unclaimed.filter(({ expiryKey }) => expiryKey !== PLACEHOLDER_EXPIRY_KEY),
    ...unclaimed.filter(({ expiryKey }) => expiryKey === PLACEHOLDER_EXPIRY_KEY),
  ].forEach((stored) => addToIndex(index, `${stored.holderKey}\n${stored.titleKey}`, stored));
  return index;
}

function createTitleRule(renewalTargets: ReadonlyMap<number, string> | undefined): MatchingRule {
  return (credentials, claimed) => {
    const index = indexUnclaimedByTitle(credentials, claimed);
    return (group) => {
      const row = group.latestRow;
      const key = `${row.holderKey}\n${row.titleKey}`;
      const entries = index.get(key);
      if (!entries) return null;
      const candidates = listCandidates(index, key).filter((item) => !claimed.has(item));
      const match = selectByTitle(group, candidates);
      if (match && isBehind(group, match)) return null;
      if (match) {
        entries.splice(entries.lastIndexOf(match), 1);
        return match;
      }
      const expiryKey = getRowExpiryKey(row);
      group.alternatives = candidates.filter(
        (item) => !item.isArchived && item.expiryKey < expiryKey,
      );
      const chosenId = renewalTargets?.get(row.id);
      return group.alternatives.find(({ credential }) => credential.id === chosenId) ?? null;
    };
  };
}

/**
 * Matches the rows that are behind a credential of their title. They change nothing, so they come
 * last and can share a credential. Otherwise they would push other rows to other matches.
 */
const matchLaterExpiry: MatchingRule = (credentials, claimed) => {
  const index = indexUnclaimedByTitle(credentials, claimed);
  return (group) => {
    const row = group.latestRow;
    const match = selectByTitle(group, listCandidates(index, `${row.holderKey}\n${row.titleKey}`));
    if (!match || !isBehind(group, match)) return null;
    group.alternatives = [];
    return match;
  };
};

/** The strongest rule first. */
export function listMatchingRules(
  renewalTargets: ReadonlyMap<number, string> | undefined,
): MatchingRule[] {
  return [
    matchVerbatimNumberAndTitle,
    matchNumberAndTitle,
    matchNumber,
    matchTitleAndExpiry,
    createTitleRule(renewalTargets),
    matchLaterExpiry,
  ];
}

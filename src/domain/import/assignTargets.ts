import { maskIdentifier } from '../credential/identifierMasking';
import type { ReportProgress } from '../task/mapChunks';
import type { RowGroup } from './groupRows';
import { forEachInChunks, scaleProgress } from './progress';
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

const matchNumber: MatchingRule = (credentials, claimed) => {
  const index: Index = new Map();
  credentials.forEach((stored) =>
    listNumberKeys(stored).forEach((key) =>
      addToIndex(index, `${stored.holderKey}\n${key}`, stored),
    ),
  );
  return ({ latestRow: { identifier, holderKey } }) =>
    identifier === null
      ? null
      : takeUnclaimed(index, `${holderKey}\n${toNumberKey(identifier)}`, claimed);
};

/** Recognizes a row without a number among several credentials of its title. */
const matchTitleAndDetails: MatchingRule = (credentials, claimed) => {
  const index: Index = new Map();
  credentials.forEach((stored) => {
    const key = `${stored.holderKey}\n${stored.titleKey}\n${stored.issuerKey}\n${stored.expiryKey}`;
    const mask = getMask(stored);
    addToIndex(index, `${key}\n${mask}`, stored);
    if (mask !== '') addToIndex(index, `${key}\n${ANY_NUMBER}`, stored);
  });
  return ({ latestRow: row }) => {
    if (row.identifier !== null) return null;
    const key = `${row.holderKey}\n${row.titleKey}\n${row.issuerKey}\n${getRowExpiryKey(row)}`;
    const take = (mask: string): StoredCredential | null =>
      takeUnclaimed(index, `${key}\n${mask}`, claimed);
    return row.maskedIdentifier === null
      ? (take('') ?? take(ANY_NUMBER))
      : (take(row.maskedIdentifier) ?? take(''));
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
  const isUnambiguous = active.length <= 1 || rowExpiryKey === PLACEHOLDER_EXPIRY_KEY;
  return (
    active.find((stored) => stored.expiryKey === rowExpiryKey) ??
    active.find((stored) => stored.expiryKey === PLACEHOLDER_EXPIRY_KEY) ??
    (isUnambiguous ? (active[0] ?? compatible[0]) : null) ??
    null
  );
}

function createTitleRule(renewalTargets: ReadonlyMap<number, string> | undefined): MatchingRule {
  return (credentials, claimed) => {
    const index: Index = new Map();
    const unclaimed = credentials.filter((stored) => !claimed.has(stored));
    const isPlaceholder = (stored: StoredCredential): boolean =>
      stored.expiryKey === PLACEHOLDER_EXPIRY_KEY;
    // Placeholders go last, which keeps them among the candidates of a long list.
    [
      ...unclaimed.filter((item) => !isPlaceholder(item)),
      ...unclaimed.filter(isPlaceholder),
    ].forEach((stored) => addToIndex(index, `${stored.holderKey}\n${stored.titleKey}`, stored));
    return (group) => {
      const row = group.latestRow;
      const entries = index.get(`${row.holderKey}\n${row.titleKey}`);
      if (!entries) return null;
      const candidates = entries
        .slice(-MAX_TITLE_CANDIDATE_COUNT)
        .filter((item) => !claimed.has(item));
      const match = selectByTitle(group, candidates);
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

/** Rows with a number or an issuer go first, because the others can match any credential. */
function orderByDetail(groups: readonly RowGroup[]): RowGroup[] {
  const tiers: RowGroup[][] = [[], [], [], []];
  groups.forEach((group) => {
    const { identifier, maskedIdentifier, issuer } = group.latestRow;
    const tierIndex =
      ((identifier ?? maskedIdentifier) === null ? 2 : 0) + (issuer === null ? 1 : 0);
    tiers[tierIndex]?.push(group);
  });
  return tiers.flat();
}

/**
 * Sets the `target` of each group. Each rule runs over the whole file before the next, so that a
 * weak match never takes a credential that another row matches exactly.
 */
export async function assignTargets(
  groups: readonly RowGroup[],
  storedCredentials: readonly StoredCredential[],
  renewalTargets: ReadonlyMap<number, string> | undefined,
  reportProgress: ReportProgress,
): Promise<void> {
  if (storedCredentials.length === 0) return;
  const rules = [
    matchVerbatimNumberAndTitle,
    matchNumberAndTitle,
    matchNumber,
    matchTitleAndDetails,
    createTitleRule(renewalTargets),
  ];
  const claimed = new Set<StoredCredential>();
  let openGroups = orderByDetail(groups);
  let credentials = storedCredentials;
  for (const [index, rule] of rules.entries()) {
    if (credentials.length === 0 || openGroups.length === 0) return;
    const findTarget = rule(credentials, claimed);
    const reportRuleProgress = scaleProgress(
      reportProgress,
      index / rules.length,
      (index + 1) / rules.length,
    );
    await forEachInChunks(openGroups, reportRuleProgress, (group) => {
      group.target = findTarget(group);
      if (group.target) claimed.add(group.target);
    });
    openGroups = openGroups.filter(({ target }) => target === null);
    const openHolderKeys = new Set(openGroups.map(({ latestRow }) => latestRow.holderKey));
    credentials = credentials.filter(({ holderKey }) => openHolderKeys.has(holderKey));
  }
}

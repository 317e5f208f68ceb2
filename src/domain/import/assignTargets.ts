import type { ReportProgress } from '../task/mapChunks';
import type { RowGroup } from './groupRows';
import { listMatchingRules } from './matchingRules';
import { forEachInChunks, scaleProgress } from './progress';
import type { StoredCredential } from './storedCredential';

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
  const rules = listMatchingRules(renewalTargets);
  const claimed = new Set<StoredCredential>();
  let openGroups = orderByDetail(groups);
  let credentials = storedCredentials;
  for (const [index, rule] of rules.entries()) {
    if (credentials.length === 0) return;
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
    if (openGroups.length === 0) return;
    const openHolderKeys = new Set(openGroups.map(({ latestRow }) => latestRow.holderKey));
    credentials = credentials.filter(({ holderKey }) => openHolderKeys.has(holderKey));
  }
}

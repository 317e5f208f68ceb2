import {
  findRequirement,
  getCurrentPeriod,
  getHolderTemplateVersion,
  getPeriods,
  requireHolder,
} from '../record/accessors';
import { hasNoUserData } from '../credential/requirementLinking';
import { MAX_DATE, toEpochDay } from '../date/calendarDate';
import { listEntries } from '../record/shardedCollection';
import type { Credential, Holder, Records, Requirement, TemplateVersion } from '../record/types';
import { cacheByText } from '../text/cacheByText';
import { compareKeys, normalizeText } from '../text/normalizeText';

export interface RequirementMatch {
  requirement: Requirement;
  credential: Credential;
  /** True when `credential` is a placeholder that the user has not edited. */
  isBlank: boolean;
}

/** What applying a template version does to one holder. The preview and the change both use it. */
export interface HolderPlan {
  holder: Holder;
  /** Already linked to their requirement. */
  retained: RequirementMatch[];
  /** Matched by title. Each takes the category of its requirement. */
  linked: RequirementMatch[];
  /** Each gets a placeholder. */
  added: Requirement[];
  unlinked: Omit<RequirementMatch, 'requirement'>[];
  /** Active, and neither linked before nor matched now. */
  unmatched: Credential[];
}

function isBlankPlaceholder(records: Records, holder: Holder, credential: Credential): boolean {
  if (!hasNoUserData(records, credential)) return false;
  const requirement = findRequirement(getHolderTemplateVersion(records, holder), credential);
  return credential.title === requirement?.title && credential.category === requirement.category;
}

/** Of several credentials with one title, the one that is valid longest meets the requirement. */
function findLongestValid(records: Records, candidates: Credential[]): Credential | undefined {
  function getLastValidDay(credential: Credential): number {
    const period = getCurrentPeriod(getPeriods(records, credential.id));
    return period ? toEpochDay(period.expiryDate ?? MAX_DATE) : Number.MIN_SAFE_INTEGER;
  }
  return candidates.sort(
    (left, right) =>
      getLastValidDay(right) - getLastValidDay(left) || compareKeys(left.id, right.id),
  )[0];
}

/** `current` keeps its link unless it is archived, or is a placeholder beside a dated credential. */
function selectCredential(
  records: Records,
  requirement: Requirement,
  current: Credential | undefined,
  sameTitled: Credential[],
): Credential | undefined {
  const hasPeriod = ({ id }: Credential): boolean => getPeriods(records, id).length > 0;
  const dated = sameTitled.filter(hasPeriod);
  if (current && !current.archived && (dated.length === 0 || hasPeriod(current))) return current;
  const candidates = dated.length > 0 ? dated : sameTitled;
  // An import guesses categories, so the category only decides among credentials with one title.
  const sameCategory = candidates.filter(({ category }) => category === requirement.category);
  return findLongestValid(records, sameCategory.length > 0 ? sameCategory : candidates) ?? current;
}

/** Returns one credential per requirement key, and prefers an active one. */
function indexLinkedCredentials(
  credentials: readonly Credential[],
  requirements: readonly Requirement[],
): Map<string | null, Credential> {
  const requiredKeys = new Set<string | null>(requirements.map((item) => item.requirementKey));
  const linkedByKey = new Map<string | null, Credential>();
  for (const credential of credentials) {
    const key = credential.requirementKey;
    if (requiredKeys.has(key) && linkedByKey.get(key)?.archived !== false) {
      linkedByKey.set(key, credential);
    }
  }
  return linkedByKey;
}

function planHolder(
  records: Records,
  { requirements }: TemplateVersion,
  holder: Holder,
  credentials: readonly Credential[],
  normalizeTitle: (title: string) => string,
): HolderPlan {
  const linkedByKey = indexLinkedCredentials(credentials, requirements);
  const candidatesByTitle = new Map<string, Credential[]>();
  for (const credential of credentials) {
    if (credential.archived || linkedByKey.get(credential.requirementKey) === credential) continue;
    const titleKey = normalizeTitle(credential.title);
    const candidates = candidatesByTitle.get(titleKey);
    if (candidates) candidates.push(credential);
    else candidatesByTitle.set(titleKey, [credential]);
  }

  const plan: HolderPlan = {
    holder,
    retained: [],
    linked: [],
    added: [],
    unlinked: [],
    unmatched: [],
  };
  const matchedIds = new Set<string>();
  for (const requirement of requirements) {
    const current = linkedByKey.get(requirement.requirementKey);
    const sameTitled = candidatesByTitle.get(normalizeTitle(requirement.title)) ?? [];
    const credential = selectCredential(records, requirement, current, sameTitled);
    if (credential) {
      const isBlank = isBlankPlaceholder(records, holder, credential);
      plan[credential === current ? 'retained' : 'linked'].push({
        requirement,
        credential,
        isBlank,
      });
      matchedIds.add(credential.id);
    } else {
      plan.added.push(requirement);
    }
  }
  for (const credential of credentials) {
    if (matchedIds.has(credential.id)) continue;
    if (credential.requirementKey !== null) {
      plan.unlinked.push({ credential, isBlank: isBlankPlaceholder(records, holder, credential) });
    } else if (!credential.archived) {
      plan.unmatched.push(credential);
    }
  }
  return plan;
}

/** Reads each credential once, whatever the number of `holderIds`. */
export function planTemplate(
  records: Records,
  version: TemplateVersion,
  holderIds: readonly string[],
): HolderPlan[] {
  const credentialsByHolder = new Map(holderIds.map((id): [string, Credential[]] => [id, []]));
  for (const credential of listEntries(records.credentials)) {
    credentialsByHolder.get(credential.holderId)?.push(credential);
  }
  const normalizeTitle = cacheByText(normalizeText);
  return [...credentialsByHolder].map(([holderId, credentials]) =>
    planHolder(records, version, requireHolder(records, holderId), credentials, normalizeTitle),
  );
}

export function countPlanEntries(
  plans: readonly HolderPlan[],
  name: Exclude<keyof HolderPlan, 'holder'>,
): number {
  return plans.reduce((count, plan) => count + plan[name].length, 0);
}

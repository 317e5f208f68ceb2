import { getRedactedTitle } from '../credential/identifierMasking';
import { getEvidence, getPeriods } from '../record/accessors';
import type { Credential, Records, TemplateVersion } from '../record/types';
import { formatCount } from '../text/formatCount';
import {
  countPlanEntries,
  planTemplate,
  type HolderPlan,
  type RequirementMatch,
} from './templatePlan';

export interface TitleCount {
  title: string;
  count: number;
}

/** The plans of many holders, grouped by title for the preview. */
export interface PlanSummary {
  added: TitleCount[];
  linked: TitleCount[];
  unlinked: TitleCount[];
  /** Credentials that no requirement matches, most frequent first. */
  unmatched: TitleCount[];
  /** The members of `linked` whose category differs from their requirement's. */
  otherCategoryCount: number;
  /** The members of `linked` that become Missing, because their requirement needs evidence. */
  missingEvidenceCount: number;
  retainedCount: number;
  unlinkedBlankCount: number;
  /** Holders who leave another template. */
  switchedHolderCount: number;
}

function countTitles(titles: readonly string[]): TitleCount[] {
  const counts = new Map<string, number>();
  for (const title of titles) counts.set(title, (counts.get(title) ?? 0) + 1);
  return [...counts].map(([title, count]) => ({ title, count }));
}

function countCredentialTitles(records: Records, credentials: Credential[]): TitleCount[] {
  return countTitles(
    credentials.map((credential) =>
      getRedactedTitle(credential, getPeriods(records, credential.id)),
    ),
  ).sort((left, right) => right.count - left.count);
}

function countOtherCategories(matches: readonly RequirementMatch[]): number {
  return matches.filter(
    ({ credential, requirement }) => credential.category !== requirement.category,
  ).length;
}

function lacksEvidence(records: Records, { requirement, credential }: RequirementMatch): boolean {
  return (
    requirement.evidenceRequired &&
    getPeriods(records, credential.id).length > 0 &&
    getEvidence(records, credential.id).length === 0
  );
}

export function summarizePlans(
  records: Records,
  templateId: string,
  plans: readonly HolderPlan[],
): PlanSummary {
  const linked = plans.flatMap((plan) => plan.linked);
  const unlinked = plans.flatMap((plan) => plan.unlinked);
  return {
    added: countTitles(plans.flatMap((plan) => plan.added.map(({ title }) => title))),
    linked: countTitles(linked.map(({ requirement }) => requirement.title)),
    unlinked: countCredentialTitles(
      records,
      unlinked.map(({ credential }) => credential),
    ),
    unmatched: countCredentialTitles(
      records,
      plans.flatMap((plan) => plan.unmatched),
    ),
    otherCategoryCount: countOtherCategories(linked),
    missingEvidenceCount: linked.filter((match) => lacksEvidence(records, match)).length,
    retainedCount: countPlanEntries(plans, 'retained'),
    unlinkedBlankCount: unlinked.filter(({ isBlank }) => isBlank).length,
    switchedHolderCount: plans.filter(
      ({ holder }) => holder.templateId !== null && holder.templateId !== templateId,
    ).length,
  };
}

/** Describes saving a holder with `version`. `holderId` is null for a new holder. */
export function describeTemplateChoice(
  records: Records,
  version: TemplateVersion | null,
  holderId: string | null,
): string {
  if (version === null) return 'Saving keeps every credential, but none will be required.';
  const [plan] = holderId === null ? [] : planTemplate(records, version, [holderId]);
  const addedCount = (plan?.added ?? version.requirements).length;
  const linkedCount = plan?.linked.length ?? 0;
  const unlinkedCount = plan?.unlinked.length ?? 0;
  const otherCategoryCount = countOtherCategories(plan?.linked ?? []);
  const effects = [
    addedCount > 0 && `adds ${formatCount(addedCount, 'missing credential')} to fill in`,
    linkedCount > 0 && `links ${linkedCount} already entered`,
  ].filter(Boolean);
  const sentences = [
    effects.length > 0 ? `Saving ${effects.join(' and ')}.` : 'Saving adds no credentials.',
    otherCategoryCount > 0 && `${otherCategoryCount} will take the template’s category.`,
    unlinkedCount > 0 &&
      `${formatCount(unlinkedCount, 'credential')} will be kept, but no longer required.`,
  ];
  return sentences.filter(Boolean).join(' ');
}

import { getRedactedTitle } from '../credential/identifierMasking';
import { getPeriods } from '../record/accessors';
import type { Records, TemplateVersion } from '../record/types';
import { formatCount } from '../text/formatCount';
import { countPlanEntries, planTemplate, type HolderPlan } from './templatePlan';

export interface TitleCount {
  title: string;
  count: number;
}

/** The plans of many holders, grouped by title for the preview. */
export interface PlanSummary {
  added: TitleCount[];
  linked: TitleCount[];
  unlinked: TitleCount[];
  categoryConflicts: TitleCount[];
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

export function summarizePlans(
  records: Records,
  templateId: string,
  plans: readonly HolderPlan[],
): PlanSummary {
  const unlinked = plans.flatMap((plan) => plan.unlinked);
  return {
    added: countTitles(plans.flatMap((plan) => plan.added.map(({ title }) => title))),
    linked: countTitles(
      plans.flatMap((plan) => plan.linked.map(({ requirement }) => requirement.title)),
    ),
    unlinked: countTitles(
      unlinked.map(({ credential }) =>
        getRedactedTitle(credential, getPeriods(records, credential.id)),
      ),
    ),
    categoryConflicts: countTitles(
      plans.flatMap((plan) => plan.categoryConflicts.map(({ title }) => title)),
    ),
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
  const effects = [
    addedCount > 0 && `adds ${formatCount(addedCount, 'missing credential')} to fill in`,
    linkedCount > 0 && `links ${linkedCount} already entered`,
  ].filter(Boolean);
  const sentences = [
    effects.length > 0 ? `Saving ${effects.join(' and ')}.` : 'Saving adds no credentials.',
    unlinkedCount > 0 &&
      `${formatCount(unlinkedCount, 'credential')} will be kept, but no longer required.`,
  ];
  return sentences.filter(Boolean).join(' ');
}

import { CATEGORY_LABELS } from '../credential/labels';
import type { Requirement, TemplateVersion } from '../record/types';
import { formatCount } from '../text/formatCount';
import { joinDetails } from '../text/joinDetails';

type VersionContent = Pick<TemplateVersion, 'name' | 'requirements'>;

export interface VersionChange {
  kind: 'added' | 'removed' | 'changed';
  text: string;
}

function describeValidity(validityMonths: number): string {
  return validityMonths % 12 === 0
    ? formatCount(validityMonths / 12, 'year')
    : formatCount(validityMonths, 'month');
}

/** Returns `Insurance · Needs evidence · 1 year`. */
export function describeRequirement(requirement: Omit<Requirement, 'requirementKey'>): string {
  const { category, evidenceRequired, validityMonths } = requirement;
  return joinDetails(
    CATEGORY_LABELS[category],
    evidenceRequired && 'Needs evidence',
    validityMonths !== null && describeValidity(validityMonths),
  );
}

function listRequirementChanges(previous: Requirement, next: Requirement): string[] {
  const { title, category, evidenceRequired, validityMonths } = next;
  const changes: string[] = [];
  if (previous.title !== title) changes.push(`Renamed “${previous.title}” to “${title}”`);
  if (previous.category !== category) {
    changes.push(`${title} is now under ${CATEGORY_LABELS[category]}`);
  }
  if (previous.evidenceRequired !== evidenceRequired) {
    changes.push(`${title} ${evidenceRequired ? 'now' : 'no longer'} needs evidence`);
  }
  if (previous.validityMonths !== validityMonths) {
    changes.push(
      validityMonths === null
        ? `${title} no longer has a usual term`
        : `${title} is now valid for ${describeValidity(validityMonths)}`,
    );
  }
  return changes;
}

function indexByKey({ requirements }: VersionContent): Map<string, Requirement> {
  return new Map(requirements.map((requirement) => [requirement.requirementKey, requirement]));
}

/** Returns an empty list exactly when the two versions have the same content. */
export function listVersionChanges(
  previous: VersionContent,
  next: VersionContent,
): VersionChange[] {
  const previousByKey = indexByKey(previous);
  const nextByKey = indexByKey(next);
  const changes: VersionChange[] = [];
  if (previous.name !== next.name) {
    changes.push({ kind: 'changed', text: `Renamed the template from “${previous.name}”` });
  }
  for (const [key, requirement] of nextByKey) {
    const earlier = previousByKey.get(key);
    if (!earlier) changes.push({ kind: 'added', text: `Added ${requirement.title}` });
    const texts = earlier ? listRequirementChanges(earlier, requirement) : [];
    for (const text of texts) changes.push({ kind: 'changed', text });
  }
  for (const [key, { title }] of previousByKey) {
    if (!nextByKey.has(key)) changes.push({ kind: 'removed', text: `Removed ${title}` });
  }
  const previousOrder = [...previousByKey.keys()].filter((key) => nextByKey.has(key));
  const nextOrder = [...nextByKey.keys()].filter((key) => previousByKey.has(key));
  if (previousOrder.some((key, index) => key !== nextOrder[index])) {
    changes.push({ kind: 'changed', text: 'Changed the order' });
  }
  return changes;
}

import { UserFacingError } from '../error/UserFacingError';
import type { RecordsDraft } from '../record/RecordsDraft';
import { listEntries } from '../record/shardedCollection';
import type { Records, Requirement, TemplateVersion } from '../record/types';
import { normalizeText } from '../text/normalizeText';
import { listVersionChanges } from './describeTemplate';
import { createTemplateSchema, type RequirementInput, type TemplateInput } from './templateSchemas';
import { getLatestVersion, requireTemplate } from './templateVersions';

/** Returns the names that the template with `templateId` may not take. */
export function listOtherTemplateNames(
  records: Pick<Records, 'templates'>,
  templateId: string | undefined,
): string[] {
  return listEntries(records.templates)
    .filter((template) => !template.deleted && template.id !== templateId)
    .map((template) => getLatestVersion(template).name);
}

/** A requirement that was removed and added again in one edit gets its earlier key back. */
function assignRequirementKeys(
  draft: RecordsDraft,
  inputs: readonly RequirementInput[],
  previousRequirements: readonly Requirement[],
): Requirement[] {
  const retainedKeys = new Set(inputs.map((input) => input.requirementKey));
  const removedKeysByTitle = new Map(
    previousRequirements
      .filter(({ requirementKey }) => !retainedKeys.has(requirementKey))
      .map(({ title, requirementKey }) => [normalizeText(title), requirementKey]),
  );
  return inputs.map((input) => ({
    ...input,
    requirementKey:
      input.requirementKey ??
      removedKeysByTitle.get(normalizeText(input.title)) ??
      draft.createId(),
  }));
}

function buildVersion(
  draft: RecordsDraft,
  templateId: string,
  input: TemplateInput,
  previous?: TemplateVersion,
): TemplateVersion {
  const schema = createTemplateSchema(listOtherTemplateNames(draft.records, templateId));
  const { error, value } = schema.validate(input);
  if (error) throw new UserFacingError(error.message);
  return {
    version: (previous?.version ?? 0) + 1,
    name: value.name,
    requirements: assignRequirementKeys(draft, value.requirements, previous?.requirements ?? []),
    createdAt: draft.now,
  };
}

/** Returns the new template's id. */
export function addTemplate(draft: RecordsDraft, input: TemplateInput): string {
  const id = draft.createId();
  draft.put('templates', id, { id, versions: [buildVersion(draft, id, input)], deleted: false });
  return id;
}

/** Returns the new version number, or null when `input` equals the latest version. */
export function addTemplateVersion(
  draft: RecordsDraft,
  templateId: string,
  input: TemplateInput,
): number | null {
  const template = requireTemplate(draft.records, templateId);
  const previous = getLatestVersion(template);
  const next = buildVersion(draft, templateId, input, previous);
  if (listVersionChanges(previous, next).length === 0) return null;
  draft.put('templates', templateId, { ...template, versions: [...template.versions, next] });
  return next.version;
}

export function markTemplateDeleted(draft: RecordsDraft, templateId: string): void {
  const template = requireTemplate(draft.records, templateId);
  draft.put('templates', templateId, { ...template, deleted: true });
}

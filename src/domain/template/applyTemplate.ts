import {
  addPlaceholder,
  patchCredential,
  removeCredentialRecords,
} from '../credential/credentialChanges';
import { patchHolder } from '../holder/holderChanges';
import { listHolderCredentials } from '../record/accessors';
import type { RecordsDraft } from '../record/RecordsDraft';
import type { Template } from '../record/types';
import { planTemplate, type HolderPlan } from './templatePlan';
import { getLatestVersion, requireTemplate } from './templateVersions';

/** Writes nothing for a holder that already matches the latest version of `template`. */
export function applyHolderPlan(draft: RecordsDraft, template: Template, plan: HolderPlan): void {
  const { holder } = plan;
  for (const { credential } of plan.unlinked) {
    patchCredential(draft, credential.id, { requirementKey: null });
  }
  for (const { credential, requirement } of plan.linked) {
    const { requirementKey, category } = requirement;
    patchCredential(draft, credential.id, { requirementKey, category });
  }
  // A blank placeholder follows its requirement. One that the user edited does not.
  for (const { credential, requirement, isBlank } of plan.retained) {
    const { title, category } = requirement;
    if (isBlank && (credential.title !== title || credential.category !== category)) {
      patchCredential(draft, credential.id, { title, category });
    }
  }
  for (const requirement of plan.added) addPlaceholder(draft, holder.id, requirement);

  const templateVersion = getLatestVersion(template).version;
  if (holder.templateId !== template.id || holder.templateVersion !== templateVersion) {
    patchHolder(draft, holder.id, { templateId: template.id, templateVersion });
  }
}

/** Deletes the placeholders that `plan` unlinks and that hold no data. */
export function removeBlankPlaceholders(draft: RecordsDraft, plan: HolderPlan): void {
  for (const { credential, isBlank } of plan.unlinked) {
    if (isBlank) removeCredentialRecords(draft, credential.id);
  }
}

/** Moves each of `holderIds` to the latest version of the template. It is idempotent. */
export function applyTemplate(
  draft: RecordsDraft,
  templateId: string,
  holderIds: readonly string[],
): void {
  const template = requireTemplate(draft.records, templateId);
  for (const plan of planTemplate(draft.records, getLatestVersion(template), holderIds)) {
    applyHolderPlan(draft, template, plan);
  }
}

/** Unlinks the holder's credentials and keeps all of them. */
export function removeTemplateFromHolder(draft: RecordsDraft, holderId: string): void {
  for (const { id, requirementKey } of listHolderCredentials(draft.records, holderId)) {
    if (requirementKey !== null) patchCredential(draft, id, { requirementKey: null });
  }
  patchHolder(draft, holderId, { templateId: null, templateVersion: null });
}

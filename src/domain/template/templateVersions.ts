import { UserFacingError } from '../error/UserFacingError';
import { getEntry } from '../record/shardedCollection';
import type { Holder, Records, Template, TemplateVersion } from '../record/types';

export function getLatestVersion(template: Template): TemplateVersion {
  const version = template.versions[template.versions.length - 1];
  if (!version) throw new Error(`The template with id=${template.id} has no version.`);
  return version;
}

/** Throws when the template was deleted while a screen was still showing it. */
export function requireTemplate(records: Pick<Records, 'templates'>, templateId: string): Template {
  const template = getEntry(records.templates, templateId);
  if (!template || template.deleted) throw new UserFacingError('This template no longer exists.');
  return template;
}

/** True when applying `template` again would move `holder` to a later version of it. */
export function isOnOlderVersion(holder: Holder, template: Template): boolean {
  return (
    holder.templateId === template.id &&
    holder.templateVersion !== template.versions.length &&
    !template.deleted
  );
}

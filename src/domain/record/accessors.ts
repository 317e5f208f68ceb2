import { UserFacingError } from '../error/UserFacingError';
import { getEntry, listEntries } from './shardedCollection';
import type {
  Credential,
  Evidence,
  Holder,
  Period,
  Records,
  Requirement,
  TemplateVersion,
} from './types';

const NO_ENTRIES: readonly never[] = [];

/** Throws when the holder was deleted while a screen was still showing it. */
export function requireHolder(records: Pick<Records, 'holders'>, holderId: string): Holder {
  const holder = getEntry(records.holders, holderId);
  if (!holder) throw new UserFacingError('This holder no longer exists.');
  return holder;
}

/** Throws when the credential was deleted while a screen was still showing it. */
export function requireCredential(
  records: Pick<Records, 'credentials'>,
  credentialId: string,
): Credential {
  const credential = getEntry(records.credentials, credentialId);
  if (!credential) throw new UserFacingError('This credential no longer exists.');
  return credential;
}

/** Scans every credential; group once instead of calling this per holder. */
export function listHolderCredentials(
  records: Pick<Records, 'credentials'>,
  holderId: string,
): Credential[] {
  return listEntries(records.credentials).filter((credential) => credential.holderId === holderId);
}

/** Oldest first. */
export function getPeriods(
  records: Pick<Records, 'periods'>,
  credentialId: string,
): readonly Period[] {
  return getEntry(records.periods, credentialId) ?? NO_ENTRIES;
}

/** Returns null for a placeholder. */
export function getCurrentPeriod(periods: readonly Period[]): Period | null {
  return periods[periods.length - 1] ?? null;
}

/** Every version of every group, oldest first. */
export function getEvidence(
  records: Pick<Records, 'evidence'>,
  credentialId: string,
): readonly Evidence[] {
  return getEntry(records.evidence, credentialId) ?? NO_ENTRIES;
}

/** Returns the template version that was last applied to `holder`. */
export function getHolderTemplateVersion(
  records: Pick<Records, 'templates'>,
  holder: Holder,
): TemplateVersion | null {
  if (holder.templateId === null || holder.templateVersion === null) return null;
  const template = getEntry(records.templates, holder.templateId);
  return template?.versions[holder.templateVersion - 1] ?? null;
}

export function findRequirement(
  templateVersion: TemplateVersion | null,
  credential: Credential,
): Requirement | null {
  if (templateVersion === null || credential.requirementKey === null) return null;
  const { requirements } = templateVersion;
  return requirements.find((item) => item.requirementKey === credential.requirementKey) ?? null;
}

import type { CalendarDate } from '../date/types';
import { UserFacingError } from '../error/UserFacingError';
import {
  findRequirement,
  getCurrentPeriod,
  getHolderTemplateVersion,
  getPeriods,
  requireCredential,
  requireHolder,
} from '../record/accessors';
import type { RecordsDraft } from '../record/RecordsDraft';
import { REMINDER_OFFSETS, type Credential, type Period, type Requirement } from '../record/types';

export const DEFAULT_FREE_OFFSET = 30;

export interface PeriodDates {
  issueDate: CalendarDate | null;
  expiryDate: CalendarDate | null;
}

type CredentialFields = Pick<
  Credential,
  'holderId' | 'title' | 'category' | 'issuer' | 'identifier' | 'notes'
>;

export interface CredentialInput extends CredentialFields {
  /** Null leaves the credential without a period, which makes it a Missing placeholder. */
  dates: PeriodDates | null;
}

export type RenewalInput = PeriodDates & Pick<Credential, 'issuer' | 'identifier'>;

function createPeriod(draft: RecordsDraft, { issueDate, expiryDate }: PeriodDates): Period {
  return {
    id: draft.createId(),
    issueDate,
    expiryDate,
    recordedAt: draft.now,
    supersededDetails: null,
    completedPlannerSteps: null,
  };
}

export function patchCredential(
  draft: RecordsDraft,
  credentialId: string,
  fields: Partial<Credential>,
): void {
  const credential = requireCredential(draft.records, credentialId);
  draft.put('credentials', credentialId, { ...credential, ...fields, updatedAt: draft.now });
}

/** Judges the reminders again from now: those whose time has passed count as skipped. */
export function restartReminderSchedule(draft: RecordsDraft, credentialId: string): void {
  const { reminderSchedule } = requireCredential(draft.records, credentialId);
  patchCredential(draft, credentialId, {
    reminderSchedule: { ...reminderSchedule, changedAtMinute: draft.localMinute },
  });
}

/** Returns the new credential's id. */
export function addCredential(
  draft: RecordsDraft,
  input: CredentialInput,
  requirementKey: string | null = null,
): string {
  const id = draft.createId();
  draft.put('credentials', id, {
    id,
    holderId: requireHolder(draft.records, input.holderId).id,
    title: input.title,
    category: input.category,
    issuer: input.issuer,
    identifier: input.identifier,
    revertedIdentifiers: null,
    notes: input.notes,
    requirementKey,
    archived: false,
    reminderSchedule: {
      enabledOffsets: REMINDER_OFFSETS,
      freeOffset: DEFAULT_FREE_OFFSET,
      freeOffsetChosenAt: null,
      time: null,
      retainedTimes: null,
      changedAtMinute: draft.localMinute,
    },
    createdAt: draft.now,
    updatedAt: draft.now,
  });
  if (input.dates) draft.put('periods', id, [createPeriod(draft, input.dates)]);
  return id;
}

/** Returns the new placeholder's id. */
export function addPlaceholder(
  draft: RecordsDraft,
  holderId: string,
  { title, category, requirementKey }: Requirement,
): string {
  const emptyFields = { issuer: null, identifier: null, notes: null, dates: null };
  return addCredential(draft, { holderId, title, category, ...emptyFields }, requirementKey);
}

/** Keeps a requirement visible as Missing when `credential` stops satisfying it. */
function addReplacementPlaceholder(draft: RecordsDraft, credential: Credential): void {
  const holder = requireHolder(draft.records, credential.holderId);
  const requirement = findRequirement(getHolderTemplateVersion(draft.records, holder), credential);
  if (requirement) addPlaceholder(draft, holder.id, requirement);
}

/** Corrects the current period in place, or creates it for a placeholder. */
export function setCurrentDates(
  draft: RecordsDraft,
  credentialId: string,
  dates: PeriodDates,
): void {
  const periods = getPeriods(draft.records, credentialId);
  const previous = getCurrentPeriod(periods);
  const { issueDate, expiryDate } = dates;
  const period = previous ? { ...previous, issueDate, expiryDate } : createPeriod(draft, dates);
  draft.put('periods', credentialId, [...periods.slice(0, -1), period]);
  if (previous?.expiryDate !== expiryDate) restartReminderSchedule(draft, credentialId);
}

export function updateCredential(
  draft: RecordsDraft,
  credentialId: string,
  { dates, ...fields }: CredentialInput,
): void {
  const credential = requireCredential(draft.records, credentialId);
  const isMoved = requireHolder(draft.records, fields.holderId).id !== credential.holderId;
  if (isMoved) addReplacementPlaceholder(draft, credential);
  const requirementKey = isMoved ? null : credential.requirementKey;
  patchCredential(draft, credentialId, { ...fields, requirementKey });
  if (dates) setCurrentDates(draft, credentialId, dates);
}

/** Appends a period. The earlier one keeps the issuer and identifier that it had. */
export function addRenewal(draft: RecordsDraft, credentialId: string, input: RenewalInput): void {
  const { issuer, identifier } = requireCredential(draft.records, credentialId);
  const earlierPeriods = getPeriods(draft.records, credentialId).map((period) =>
    period.supersededDetails ? period : { ...period, supersededDetails: { issuer, identifier } },
  );
  draft.put('periods', credentialId, [...earlierPeriods, createPeriod(draft, input)]);
  patchCredential(draft, credentialId, { issuer: input.issuer, identifier: input.identifier });
  restartReminderSchedule(draft, credentialId);
}

/** Makes the previous period current again, with its issuer and identifier. Evidence stays. */
export function removeLastRenewal(draft: RecordsDraft, credentialId: string): void {
  const earlierPeriods = getPeriods(draft.records, credentialId).slice(0, -1);
  const previous = getCurrentPeriod(earlierPeriods);
  if (!previous) throw new UserFacingError('There is no renewal to undo.');
  const restoredPeriod = { ...previous, supersededDetails: null };
  draft.put('periods', credentialId, [...earlierPeriods.slice(0, -1), restoredPeriod]);
  const { identifier, revertedIdentifiers } = requireCredential(draft.records, credentialId);
  const isReverted = identifier !== null && identifier !== previous.supersededDetails?.identifier;
  patchCredential(draft, credentialId, {
    ...previous.supersededDetails,
    revertedIdentifiers: isReverted
      ? [...(revertedIdentifiers ?? []), identifier]
      : revertedIdentifiers,
  });
  restartReminderSchedule(draft, credentialId);
}

export function setCredentialArchived(
  draft: RecordsDraft,
  credentialId: string,
  archived: boolean,
): void {
  patchCredential(draft, credentialId, { archived });
  if (!archived) restartReminderSchedule(draft, credentialId);
}

/** Removes the credential and everything keyed by it. The commit deletes its evidence files. */
export function removeCredentialRecords(draft: RecordsDraft, credentialId: string): void {
  for (const name of ['credentials', 'periods', 'evidence', 'plannerUnlocks'] as const) {
    draft.remove(name, credentialId);
  }
}

export function removeCredential(draft: RecordsDraft, credentialId: string): void {
  addReplacementPlaceholder(draft, requireCredential(draft.records, credentialId));
  removeCredentialRecords(draft, credentialId);
}

import type { CalendarDate, Instant, LocalMinute, TimeOfDay } from '../date/types';
import type { ShardedCollection } from './shardedCollection';

export const CATEGORIES = [
  'license',
  'certification',
  'insurance',
  'permit',
  'training',
  'other',
] as const;
export type Category = (typeof CATEGORIES)[number];

export const REMINDER_OFFSETS = [90, 30, 14, 7, 1] as const;
export type ReminderOffset = (typeof REMINDER_OFFSETS)[number];

export const PLANNER_STEP_KINDS = ['check', 'gather', 'followUp'] as const;
export type PlannerStepKind = (typeof PLANNER_STEP_KINDS)[number];

export const EVIDENCE_MIME_TYPES = [
  'application/pdf',
  'image/jpeg',
  'image/png',
  'image/heic',
] as const;
export type EvidenceMimeType = (typeof EVIDENCE_MIME_TYPES)[number];

export const EXPORT_TYPES = ['pdf', 'csv', 'calendar', 'evidencePackage'] as const;
export type ExportType = (typeof EXPORT_TYPES)[number];

export interface Holder {
  id: string;
  name: string;
  roleLabel: string | null;
  templateId: string | null;
  templateVersion: number | null;
  archived: boolean;
  createdAt: Instant;
}

/** The user's reminder choices. Reminders are computed from these and the current period. */
export interface ReminderSchedule {
  /** The offsets in use on Pro. */
  enabledOffsets: readonly ReminderOffset[];
  /** The single offset in use on the free tier. */
  freeOffset: ReminderOffset;
  /** When the user chose `freeOffset`; null while it is the default. */
  freeOffsetChosenAt: Instant | null;
  /** Overrides `Settings.reminderTime`. */
  time: TimeOfDay | null;
  /** Times of day by reminder date, for reminders that a change of the time must not move. */
  retainedTimes: Readonly<Record<CalendarDate, TimeOfDay>> | null;
  /**
   * When the expiry date or `freeOffset` last changed. It is a wall-clock time, as reminders are,
   * so a change of time zone cannot move it to the other side of one.
   */
  changedAtMinute: LocalMinute;
}

export interface Credential {
  id: string;
  holderId: string;
  title: string;
  category: Category;
  issuer: string | null;
  identifier: string | null;
  /** The identifiers of undone renewals. They stay masked in the evidence that remains. */
  revertedIdentifiers: readonly string[] | null;
  notes: string | null;
  /** Links to a requirement in the template version of the holder. */
  requirementKey: string | null;
  archived: boolean;
  reminderSchedule: ReminderSchedule;
  createdAt: Instant;
  updatedAt: Instant;
}

export interface Period {
  id: string;
  issueDate: CalendarDate | null;
  /** Null means that the credential does not expire. */
  expiryDate: CalendarDate | null;
  recordedAt: Instant;
  /** The credential's issuer and identifier when a renewal superseded this period. */
  supersededDetails: Pick<Credential, 'issuer' | 'identifier'> | null;
  /** The completion date of each finished planner step. */
  completedPlannerSteps: Partial<Record<PlannerStepKind, CalendarDate>> | null;
}

export interface EvidenceFile {
  /** A generated ASCII name inside the evidence directory. */
  relativePath: string;
  /** The name that the file had when it was picked. */
  fileName: string | null;
  mimeType: EvidenceMimeType;
  sizeBytes: number;
}

export interface Evidence {
  id: string;
  groupId: string;
  version: number;
  /** The highest version issued in the group. Exceeds `version` once a later one is deleted. */
  lastIssuedVersion: number;
  label: string | null;
  /** Null for metadata-only evidence. */
  file: EvidenceFile | null;
  reference: string | null;
  note: string | null;
  seenOn: CalendarDate | null;
  createdAt: Instant;
}

export interface Requirement {
  /** Stable across the versions of one template. */
  requirementKey: string;
  title: string;
  category: Category;
  evidenceRequired: boolean;
  validityMonths: number | null;
}

export interface TemplateVersion {
  version: number;
  name: string;
  requirements: readonly Requirement[];
  createdAt: Instant;
}

export interface Template {
  id: string;
  /** Oldest first; `versions[n - 1]` is version n. */
  versions: readonly TemplateVersion[];
  /** A deleted template is hidden but still resolves for its holders. */
  deleted: boolean;
}

export interface ExportRecord {
  id: string;
  type: ExportType;
  masked: boolean;
  /** Null when the export covered every active holder. */
  holderIds: readonly string[] | null;
  createdAt: Instant;
}

export interface PlannerUnlock {
  method: 'ad' | 'pro';
  unlockedAt: Instant;
}

export interface Settings {
  expiringWindowDays: number;
  reminderTime: TimeOfDay;
}

export interface Entitlement {
  isPro: boolean;
  /** The time of the last successful store reply. */
  lastEntitlementCheck: Instant | null;
  downgradedAt: Instant | null;
  /** The last downgrade or restore. The free tier's reminders are judged again from it. */
  reminderRestartMinute: LocalMinute | null;
}

export interface DeviceState {
  isAppLockEnabled: boolean;
  hasExplainedNotifications: boolean;
  isHibernationBannerDismissed: boolean;
  lastBackupAt: Instant | null;
  /** The first change to portable records since the last backup. */
  firstUnsavedChangeAt: Instant | null;
  backupSuggestionDismissedAt: Instant | null;
  /** True from a change to portable records until a snapshot of them is written. */
  isSnapshotStale: boolean;
}

/** The value that each sharded collection holds per key. */
export interface CollectionEntries {
  holders: Holder;
  credentials: Credential;
  /** Keyed by credential id, oldest first. The last is current; a placeholder has no entry. */
  periods: readonly Period[];
  /** Keyed by credential id, oldest first. */
  evidence: readonly Evidence[];
  templates: Template;
  exportRecords: ExportRecord;
  /** Keyed by credential id. */
  plannerUnlocks: PlannerUnlock;
  /** Paths relative to the documents directory, keyed by a generated id. */
  pendingFileDeletions: string;
}
export type CollectionName = keyof CollectionEntries;

/** The records that exist once per install. */
export interface Singletons {
  settings: Settings;
  entitlement: Entitlement;
  device: DeviceState;
}
export type SingletonName = keyof Singletons;

export type Collections = {
  readonly [Name in CollectionName]: ShardedCollection<CollectionEntries[Name]>;
};

/** Everything that Lanyard stores. */
export type Records = Collections & Readonly<Singletons>;

import { EMPTY_COLLECTION } from './shardedCollection';
import type { CollectionName, Records, SingletonName } from './types';

export const PORTABLE_COLLECTION_NAMES = [
  'holders',
  'credentials',
  'periods',
  'evidence',
  'templates',
  'exportRecords',
] as const satisfies CollectionName[];

export const COLLECTION_NAMES: readonly CollectionName[] = [
  ...PORTABLE_COLLECTION_NAMES,
  'plannerUnlocks',
  'pendingFileDeletions',
];

export const SINGLETON_NAMES: readonly SingletonName[] = ['settings', 'entitlement', 'device'];

/** The records that a snapshot or backup carries. The others belong to one install. */
export type PortableRecords = Pick<
  Records,
  (typeof PORTABLE_COLLECTION_NAMES)[number] | 'settings'
>;

export const EMPTY_RECORDS: Records = {
  holders: EMPTY_COLLECTION,
  credentials: EMPTY_COLLECTION,
  periods: EMPTY_COLLECTION,
  evidence: EMPTY_COLLECTION,
  templates: EMPTY_COLLECTION,
  exportRecords: EMPTY_COLLECTION,
  plannerUnlocks: EMPTY_COLLECTION,
  pendingFileDeletions: EMPTY_COLLECTION,
  settings: { expiringWindowDays: 30, reminderTime: '09:00' },
  entitlement: {
    isPro: false,
    lastEntitlementCheck: null,
    downgradedAt: null,
    reminderRestartMinute: null,
  },
  device: {
    isAppLockEnabled: false,
    hasExplainedNotifications: false,
    isHibernationBannerDismissed: false,
    lastBackupAt: null,
    firstUnsavedChangeAt: null,
    backupSuggestionDismissedAt: null,
    isSnapshotStale: false,
  },
};

/** Compares by reference, which suffices because records are immutable. */
export function hasPortableChange(previous: PortableRecords, next: PortableRecords): boolean {
  return (
    previous.settings !== next.settings ||
    PORTABLE_COLLECTION_NAMES.some((name) => previous[name] !== next[name])
  );
}

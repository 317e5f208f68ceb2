import { TierLimitError } from '../error/TierLimitError';
import { UserFacingError } from '../error/UserFacingError';
import { MAX_CREDENTIAL_COUNT } from '../record/limits';
import {
  countEntries,
  getEntry,
  getShard,
  listChangedShardIndexes,
  type ShardedCollection,
} from '../record/shardedCollection';
import type { Records } from '../record/types';
import { formatNumber } from '../text/formatCount';
import type { ProFeature } from './paywallReason';

export const FREE_HOLDER_LIMIT = 1;
export const FREE_CREDENTIAL_LIMIT = 10;

export function hasProFeatures(records: Pick<Records, 'entitlement'>): boolean {
  return records.entitlement.isPro;
}

export function assertFeatureAllowed(records: Records, feature: ProFeature): void {
  if (!hasProFeatures(records)) throw new TierLimitError(feature);
}

export function canAddHolder(records: Records): boolean {
  return hasProFeatures(records) || countEntries(records.holders) < FREE_HOLDER_LIMIT;
}

export function canUsePlanner(records: Records, credentialId: string): boolean {
  return hasProFeatures(records) || getEntry(records.plannerUnlocks, credentialId) !== undefined;
}

function growsPastLimit(
  previous: ShardedCollection<unknown>,
  next: ShardedCollection<unknown>,
  limit: number,
): boolean {
  const shardIndexes = listChangedShardIndexes(previous, next);
  const countInChangedShards = (collection: ShardedCollection<unknown>): number =>
    countEntries(shardIndexes.map((shardIndex) => getShard(collection, shardIndex)));
  return countInChangedShards(next) > countInChangedShards(previous) && countEntries(next) > limit;
}

/** Limits only what a change adds, so records above a limit stay editable after a downgrade. */
export function assertWithinLimits(previous: Records, next: Records): void {
  if (growsPastLimit(previous.credentials, next.credentials, MAX_CREDENTIAL_COUNT)) {
    throw new UserFacingError(
      `Lanyard holds up to ${formatNumber(MAX_CREDENTIAL_COUNT)} credentials. Delete some to add more.`,
    );
  }
  if (hasProFeatures(previous)) return;
  if (growsPastLimit(previous.holders, next.holders, FREE_HOLDER_LIMIT)) {
    throw new TierLimitError('holderLimit');
  }
  if (growsPastLimit(previous.credentials, next.credentials, FREE_CREDENTIAL_LIMIT)) {
    throw new TierLimitError('credentialLimit');
  }
}

import { toLocalMinute } from '../date/localTime';
import type { ClockReading, Instant, LocalMinute } from '../date/types';
import { PORTABLE_COLLECTION_NAMES, type PortableRecords } from './records';
import {
  getEntry,
  getShard,
  getShardIndex,
  listKeyedEntries,
  type ShardedCollection,
} from './shardedCollection';
import type {
  CollectionEntries,
  CollectionName,
  Records,
  SingletonName,
  Singletons,
} from './types';

/**
 * The next records, under construction. A shard is copied on its first write, so the base records
 * never change and a batch of any size copies each shard at most once.
 */
export class RecordsDraft {
  /** Reflects each write at once. Do not pass it to a memoized selector before the commit. */
  records: Records;
  readonly now: Instant;
  readonly localMinute: LocalMinute;
  readonly createId: () => string;
  private readonly copiedShards = new Set<object>();

  constructor(baseRecords: Records, time: ClockReading, createId: () => string) {
    this.records = baseRecords;
    this.now = time.now;
    this.localMinute = toLocalMinute(time.now, () => time.utcOffsetMinutes);
    this.createId = createId;
  }

  put<Name extends CollectionName>(name: Name, key: string, entry: CollectionEntries[Name]): void {
    this.getWritableShard(name, key)[key] = entry;
  }

  remove(name: CollectionName, key: string): void {
    if (getEntry<unknown>(this.records[name], key) === undefined) return;
    delete this.getWritableShard(name, key)[key];
  }

  /** Merges `fields` into a singleton record. */
  update<Name extends SingletonName>(name: Name, fields: Partial<Singletons[Name]>): void {
    this.records = { ...this.records, [name]: { ...this.records[name], ...fields } };
  }

  /** Also removes the planner unlocks of credentials that `source` does not have. */
  replacePortableRecords(source: PortableRecords): void {
    const collections = PORTABLE_COLLECTION_NAMES.map((name) => [name, source[name]]);
    this.records = {
      ...this.records,
      ...Object.fromEntries(collections),
      settings: source.settings,
    };
    for (const [credentialId] of listKeyedEntries(this.records.plannerUnlocks)) {
      if (!getEntry(source.credentials, credentialId)) this.remove('plannerUnlocks', credentialId);
    }
  }

  private getWritableShard(name: CollectionName, key: string): Record<string, unknown> {
    const collection: ShardedCollection<unknown> = this.records[name];
    const shardIndex = getShardIndex(key);
    const shard = getShard(collection, shardIndex);
    if (this.copiedShards.has(shard)) return shard;

    const shardCopy = { ...shard };
    const collectionCopy = [...collection];
    collectionCopy[shardIndex] = shardCopy;
    this.copiedShards.add(shardCopy);
    this.records = { ...this.records, [name]: collectionCopy };
    return shardCopy;
  }
}

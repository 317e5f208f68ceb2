const SHARD_INDEX_BITS = 6;
const SHARD_COUNT = 2 ** SHARD_INDEX_BITS;

export type Shard<Entry> = Readonly<Record<string, Entry>>;

/** `SHARD_COUNT` shards. Storage has one value per shard, so a change rewrites only its shard. */
export type ShardedCollection<Entry> = readonly Shard<Entry>[];

const EMPTY_SHARD: Shard<never> = Object.freeze({});
export const EMPTY_COLLECTION: ShardedCollection<never> = Array.from(
  { length: SHARD_COUNT },
  () => EMPTY_SHARD,
);

/** Fibonacci hash of the last four characters of `key`. It is part of the storage format. */
export function getShardIndex(key: string): number {
  let hash = 0;
  for (let index = Math.max(0, key.length - 4); index < key.length; index++) {
    hash = Math.imul(hash ^ key.charCodeAt(index), 0x9e3779b1);
  }
  return hash >>> (32 - SHARD_INDEX_BITS);
}

export function getShard<Entry>(collection: ShardedCollection<Entry>, index: number): Shard<Entry> {
  return collection[index] ?? EMPTY_SHARD;
}

export function getEntry<Entry>(
  collection: ShardedCollection<Entry>,
  key: string,
): Entry | undefined {
  return getShard(collection, getShardIndex(key))[key];
}

export function listEntries<Entry>(collection: ShardedCollection<Entry>): Entry[] {
  return collection.flatMap((shard) => Object.values(shard));
}

export function listKeyedEntries<Entry>(collection: ShardedCollection<Entry>): [string, Entry][] {
  return collection.flatMap((shard) => Object.entries(shard));
}

export function countEntries(collection: ShardedCollection<unknown>): number {
  return collection.reduce((count, shard) => count + Object.keys(shard).length, 0);
}

export function isEmpty(collection: ShardedCollection<unknown>): boolean {
  return collection.every((shard) => Object.keys(shard).length === 0);
}

export function listChangedShardIndexes(
  previous: ShardedCollection<unknown>,
  next: ShardedCollection<unknown>,
): number[] {
  return previous === next ? [] : [...next.keys()].filter((i) => previous[i] !== next[i]);
}

export function createCollection<Entry>(
  keyedEntries: Iterable<readonly [string, Entry]>,
): ShardedCollection<Entry> {
  const shards: Record<string, Entry>[] = [];
  for (const [key, entry] of keyedEntries) {
    (shards[getShardIndex(key)] ??= {})[key] = entry;
  }
  return EMPTY_COLLECTION.map((emptyShard, index) => shards[index] ?? emptyShard);
}

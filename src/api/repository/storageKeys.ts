import { COLLECTION_NAMES, SINGLETON_NAMES } from '../../domain/record/records';
import { EMPTY_COLLECTION } from '../../domain/record/shardedCollection';
import type { CollectionName } from '../../domain/record/types';

export const SCHEMA_VERSION = 1;
export const SCHEMA_VERSION_KEY = 'schemaVersion';

export function getShardKey(name: CollectionName, shardIndex: number): string {
  return `${name}/${shardIndex}`;
}

export const RECORD_KEYS: readonly string[] = [
  ...SINGLETON_NAMES,
  ...COLLECTION_NAMES.flatMap((name) => EMPTY_COLLECTION.map((_, i) => getShardKey(name, i))),
];

import { COLLECTION_NAMES, EMPTY_RECORDS, SINGLETON_NAMES } from '../../domain/record/records';
import { EMPTY_COLLECTION } from '../../domain/record/shardedCollection';
import type { Records } from '../../domain/record/types';
import type { KeyValueStore } from '../KeyValueStore';
import { assertRecordStructure } from './assertRecordStructure';
import { getShardKey, RECORD_KEYS, SCHEMA_VERSION, SCHEMA_VERSION_KEY } from './storageKeys';

type LoadResult =
  | { status: 'loaded'; records: Records }
  | { status: 'absent' }
  | { status: 'newerSchema' }
  | { status: 'unreadable'; cause: unknown };

type StoredValues = Record<string, string | null>;

function parseObject(values: StoredValues, key: string, defaultValue: object): object {
  const text = values[key] ?? null;
  if (text === null) return defaultValue;
  const value: unknown = JSON.parse(text);
  if (typeof value !== 'object' || value === null || Array.isArray(value)) {
    throw new Error(`The value of key=${key} is not an object.`);
  }
  return value;
}

function parseRecords(values: StoredValues): Records {
  const singletons = SINGLETON_NAMES.map((name) => [
    name,
    parseObject(values, name, EMPTY_RECORDS[name]),
  ]);
  const collections = COLLECTION_NAMES.map((name) => [
    name,
    EMPTY_COLLECTION.map((emptyShard, i) => parseObject(values, getShardKey(name, i), emptyShard)),
  ]);
  const records: Records = Object.fromEntries([...singletons, ...collections]);
  assertRecordStructure(records);
  return records;
}

/** Never writes and never rejects: a store that cannot be read is a result, not an empty store. */
export async function loadRecords(keyValueStore: KeyValueStore): Promise<LoadResult> {
  try {
    const values = await keyValueStore.getMany([SCHEMA_VERSION_KEY, ...RECORD_KEYS]);
    if (Object.values(values).every((value) => value === null)) return { status: 'absent' };

    const schemaVersion = Number(values[SCHEMA_VERSION_KEY]);
    if (schemaVersion > SCHEMA_VERSION) return { status: 'newerSchema' };
    if (schemaVersion !== SCHEMA_VERSION) {
      throw new Error(`Unknown schemaVersion=${values[SCHEMA_VERSION_KEY]}.`);
    }
    return { status: 'loaded', records: parseRecords(values) };
  } catch (cause) {
    return { status: 'unreadable', cause };
  }
}

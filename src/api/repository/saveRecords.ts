import { strToU8 } from 'fflate';
import { UserFacingError } from '../../domain/error/UserFacingError';
import { COLLECTION_NAMES, SINGLETON_NAMES } from '../../domain/record/records';
import { listChangedShardIndexes } from '../../domain/record/shardedCollection';
import type { Records } from '../../domain/record/types';
import { BYTES_PER_MEGABYTE, formatByteCount } from '../../domain/text/formatByteCount';
import type { KeyValueStore } from '../KeyValueStore';
import { getShardKey, SCHEMA_VERSION, SCHEMA_VERSION_KEY } from './storageKeys';

/** Android cannot read back a value above about 2 MB. */
export const MAX_VALUE_BYTE_COUNT = 1.5 * BYTES_PER_MEGABYTE;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

function serializeValue(value: unknown): string {
  const text = JSON.stringify(value);
  const mayExceedLimit = text.length * MAX_UTF8_BYTES_PER_CODE_UNIT > MAX_VALUE_BYTE_COUNT;
  if (mayExceedLimit && strToU8(text).length > MAX_VALUE_BYTE_COUNT) {
    throw new UserFacingError(
      `This is more than Lanyard can store (${formatByteCount(MAX_VALUE_BYTE_COUNT)} per block of records). Shorten some notes or delete old credentials.`,
    );
  }
  return text;
}

/**
 * Writes what differs between `previous` and `next` in one transaction. With a null `previous`,
 * the stored values are unknown and every key is overwritten.
 */
export async function saveRecords(
  keyValueStore: KeyValueStore,
  previous: Records | null,
  next: Records,
): Promise<void> {
  const entries: Record<string, string> = { [SCHEMA_VERSION_KEY]: String(SCHEMA_VERSION) };
  for (const name of SINGLETON_NAMES) {
    if (previous?.[name] !== next[name]) entries[name] = serializeValue(next[name]);
  }
  for (const name of COLLECTION_NAMES) {
    for (const shardIndex of listChangedShardIndexes(previous?.[name] ?? [], next[name])) {
      entries[getShardKey(name, shardIndex)] = serializeValue(next[name][shardIndex]);
    }
  }
  await keyValueStore.setMany(entries);
}

import type { SingletonName, Singletons } from '../../domain/record/types';
import type { FileStore } from '../FileStore';
import type { KeyValueStore } from '../KeyValueStore';
import { getRecoveryDirectory } from './snapshotFiles';
import { RECORD_KEYS, SCHEMA_VERSION_KEY } from './storageKeys';

type RawValues = ReadonlyMap<string, string>;

const KEYS_PER_FILE = 16;

/** Reads key by key, because one unreadable value fails a whole batch. */
export async function readRawValues(keyValueStore: KeyValueStore): Promise<RawValues> {
  const rawValues = new Map<string, string>();
  for (const key of [SCHEMA_VERSION_KEY, ...RECORD_KEYS]) {
    const values = await keyValueStore.getMany([key]).catch(() => null);
    const value = values?.[key] ?? null;
    if (value !== null) rawValues.set(key, value);
  }
  return rawValues;
}

/** Writes `store-<uniqueId>-<n>.json` files, each an object of keys and their unparsed text. */
export async function saveRawValues(
  fileStore: FileStore,
  rawValues: RawValues,
  uniqueId: string,
): Promise<void> {
  const directory = getRecoveryDirectory(fileStore);
  const entries = [...rawValues];
  await fileStore.createDirectory(directory);
  for (let index = 0; index < entries.length; index += KEYS_PER_FILE) {
    await fileStore.writeText(
      `${directory}/store-${uniqueId}-${index / KEYS_PER_FILE + 1}.json`,
      JSON.stringify(Object.fromEntries(entries.slice(index, index + KEYS_PER_FILE))),
    );
  }
}

/** Returns the stored fields of a singleton record, or none if its value is damaged. */
export function readSingleton<Name extends SingletonName>(
  rawValues: RawValues,
  name: Name,
): Partial<Singletons[Name]> {
  try {
    return JSON.parse(rawValues.get(name) ?? '{}') ?? {};
  } catch {
    return {};
  }
}

import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import type { KeyValueStore } from '../src/api/KeyValueStore';
import { DiskFullError } from '../src/domain/error/DiskFullError';

/** The size of Android's SQLite cursor window. */
const MAX_READABLE_BYTE_COUNT = 2 * 1024 * 1024;
const MAX_BYTES_PER_CODE_UNIT = 3;

export interface FakeKeyValueStore extends KeyValueStore {
  values: Map<string, string>;
  shouldFailReads: boolean;
  shouldFailWrites: boolean;
  isFull: boolean;
}

interface FakeKeyValueStoreOptions {
  initialValues?: Iterable<readonly [string, string]>;
  /** Runs before `entries` are stored. If it throws or rejects, the write fails. */
  onWrite?: (entries: Record<string, string>) => void | Promise<void>;
}

function isReadable(value: string): boolean {
  return (
    value.length * MAX_BYTES_PER_CODE_UNIT <= MAX_READABLE_BYTE_COUNT ||
    utf8fromStringLoose(value).length <= MAX_READABLE_BYTE_COUNT
  );
}

export function createFakeKeyValueStore(options: FakeKeyValueStoreOptions = {}): FakeKeyValueStore {
  const store: FakeKeyValueStore = {
    values: new Map(options.initialValues),
    shouldFailReads: false,
    shouldFailWrites: false,
    isFull: false,

    async getMany(keys) {
      if (store.shouldFailReads) throw new Error('Read failed (shouldFailReads=true).');
      const entries: Record<string, string | null> = {};
      for (const key of keys) {
        const value = store.values.get(key) ?? null;
        if (value !== null && !isReadable(value)) {
          throw new Error(`The value exceeds ${MAX_READABLE_BYTE_COUNT} bytes (key=${key}).`);
        }
        entries[key] = value;
      }
      return entries;
    },

    async setMany(entries) {
      if (store.isFull) throw new DiskFullError();
      if (store.shouldFailWrites) throw new Error('Write failed (shouldFailWrites=true).');
      await options.onWrite?.(entries);
      Object.entries(entries).forEach(([key, value]) => store.values.set(key, value));
    },
  };
  return store;
}

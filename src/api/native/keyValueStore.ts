import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { DiskFullError } from '../../domain/error/DiskFullError';
import type { KeyValueStore } from '../KeyValueStore';
import { isDiskFullError } from './nativeError';

const DATABASE_NAME = 'lanyard';
/** SQLite accepts 999 parameters per query before Android 12. */
const MAX_KEYS_PER_READ = 900;

export function createKeyValueStore(): KeyValueStore {
  // The package's default export is its legacy store, whose batch write is not atomic on iOS.
  const storage = createAsyncStorage(DATABASE_NAME);
  return {
    async getMany(keys) {
      const entries: Record<string, string | null> = {};
      for (let index = 0; index < keys.length; index += MAX_KEYS_PER_READ) {
        const batchKeys = keys.slice(index, index + MAX_KEYS_PER_READ);
        const values = await storage.getMany(batchKeys);
        for (const key of batchKeys) entries[key] = values[key] ?? null;
      }
      return entries;
    },

    async setMany(entries) {
      try {
        await storage.setMany(entries);
      } catch (error) {
        throw isDiskFullError(error) ? new DiskFullError({ cause: error }) : error;
      }
    },
  };
}

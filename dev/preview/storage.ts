import { createStore, del, entries, set, setMany } from 'idb-keyval';
import { createFakeFileStore, type FakeFileStore } from '../fileStore.fake';
import { createFakeKeyValueStore, type FakeKeyValueStore } from '../keyValueStore.fake';

interface PreviewStorage {
  fileStore: FakeFileStore;
  keyValueStore: FakeKeyValueStore;
}

export function createMemoryStorage(): PreviewStorage {
  return { fileStore: createFakeFileStore(), keyValueStore: createFakeKeyValueStore() };
}

/** Loads the fakes from IndexedDB and writes each change back, except in the cache directory. */
export async function loadPersistentStorage(): Promise<PreviewStorage> {
  const fileDatabase = createStore('lanyard-preview-files', 'files');
  const valueDatabase = createStore('lanyard-preview-values', 'values');
  let lastFileWrite = Promise.resolve();

  const fileStore = createFakeFileStore({
    initialFiles: await entries<string, Uint8Array>(fileDatabase),
    onChange(path, bytes) {
      if (path.startsWith(fileStore.cacheDirectory)) return;
      lastFileWrite = bytes ? set(path, bytes, fileDatabase) : del(path, fileDatabase);
    },
  });

  const keyValueStore = createFakeKeyValueStore({
    initialValues: await entries<string, string>(valueDatabase),
    async onWrite(values) {
      // A record must not be stored before the file that it refers to.
      await lastFileWrite;
      await setMany(Object.entries(values), valueDatabase);
    },
  });

  return { fileStore, keyValueStore };
}

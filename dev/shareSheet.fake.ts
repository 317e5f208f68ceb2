import type { ShareSheet } from '../src/api/ShareSheet';
import { readExportedFile, type ExportedFile } from './filePicker.fake';
import type { FakeFileStore } from './fileStore.fake';

export interface FakeShareSheet extends ShareSheet {
  readonly sharedFiles: ExportedFile[];
  readonly sharedTexts: string[];
  /** While set, both calls reject with it. */
  error: Error | null;
}

export function createFakeShareSheet(fileStore: FakeFileStore): FakeShareSheet {
  const shareSheet: FakeShareSheet = {
    sharedFiles: [],
    sharedTexts: [],
    error: null,

    async shareFile(path, mimeType) {
      if (shareSheet.error) throw shareSheet.error;
      if (!path.startsWith(`${fileStore.cacheDirectory}/`)) {
        throw new Error(`The file is outside the cache directory (path=${path}).`);
      }
      shareSheet.sharedFiles.push(await readExportedFile(fileStore, path, mimeType));
    },

    async shareText(text) {
      if (shareSheet.error) throw shareSheet.error;
      shareSheet.sharedTexts.push(text);
    },
  };
  return shareSheet;
}
